import { clampValue } from '@/lib/clampValue';
import type { Pose, Side, SideLandmarks } from '@/lib/pose/types';

import { MAX_HEIGHT_DIFFERENCE, OFFSET_WEIGHT, REACH_WEIGHT } from './constants';
import { getShoulderCenter } from './poseGeometry';

/** Heights are above the shoulders and offsets are outward from the midline, in trunk lengths. */
export type ArmFeatures = {
  wristHeight: number;
  elbowHeight: number;
  wristOffset: number;
  elbowOffset: number;
  /** How far the wrist is in front of its shoulder, in shoulder widths. */
  reach: number;
};

export type Arms = Record<Side, ArmFeatures>;

export function getOtherSide(side: Side): Side {
  return side === 'L' ? 'R' : 'L';
}

export function measureArms(pose: Pose, trunkLength: number): Arms {
  const center = getShoulderCenter(pose);
  const measureArm = ({ shoulder, elbow, wrist }: SideLandmarks, outward: number): ArmFeatures => ({
    wristHeight: (center.y - wrist.y) / trunkLength,
    elbowHeight: (center.y - elbow.y) / trunkLength,
    wristOffset: (outward * (wrist.x - center.x)) / trunkLength,
    elbowOffset: (outward * (elbow.x - center.x)) / trunkLength,
    reach: (shoulder.depth - wrist.depth) / pose.worldShoulderWidth,
  });
  // In an unmirrored frame, the left arm of a person who faces the camera is on the right.
  return { L: measureArm(pose.left, 1), R: measureArm(pose.right, -1) };
}

export function createArms(getValue: (side: Side, name: keyof ArmFeatures) => number): Arms {
  const createArm = (side: Side): ArmFeatures => ({
    wristHeight: getValue(side, 'wristHeight'),
    elbowHeight: getValue(side, 'elbowHeight'),
    wristOffset: getValue(side, 'wristOffset'),
    elbowOffset: getValue(side, 'elbowOffset'),
    reach: getValue(side, 'reach'),
  });
  return { L: createArm('L'), R: createArm('R') };
}

export function interpolateArms(from: Arms, to: Arms, weight: number): Arms {
  return createArms(
    (side, name) => from[side][name] + weight * (to[side][name] - from[side][name]),
  );
}

/** How far the elbow hangs below the middle of the line from shoulder to wrist. */
export function getElbowDrop({ wristHeight, elbowHeight }: ArmFeatures): number {
  return wristHeight / 2 - elbowHeight;
}

/** `first` minus `second`, as a vector whose components are weighted by their reliability. */
export function subtractArm(first: ArmFeatures, second: ArmFeatures): number[] {
  const clampHeight = (height: number): number =>
    clampValue(height, -MAX_HEIGHT_DIFFERENCE, MAX_HEIGHT_DIFFERENCE);
  return [
    clampHeight(first.wristHeight - second.wristHeight),
    clampHeight(first.elbowHeight - second.elbowHeight),
    OFFSET_WEIGHT * (first.wristOffset - second.wristOffset),
    OFFSET_WEIGHT * (first.elbowOffset - second.elbowOffset),
    REACH_WEIGHT * (first.reach - second.reach),
  ];
}
