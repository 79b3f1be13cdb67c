import type { Pose, Side } from '@/lib/pose/types';

import { interpolateArms, measureArms, type Arms } from './armFeatures';
import { FEATURE_SMOOTHING_MS, TRUNK_SMOOTHING_MS } from './constants';
import { getShoulderCenter, getTrunkLength, isVisible, type Point } from './poseGeometry';

/** The smoothed measurements of one frame. */
export type BodySample = {
  timeMs: number;
  /** In pixels. */
  shoulderCenter: Point;
  trunkLength: number;
  arms: Arms;
  /** Vertical speed of the faster visible wrist, in trunk lengths a second; infinite at first. */
  wristSpeed: number;
  isWristVisible: Record<Side, boolean>;
};

/** Smooths against `previous` by the elapsed time, so that the frame rate does not matter. */
export function createBodySample(
  pose: Pose,
  timeMs: number,
  previous: BodySample | null,
): BodySample {
  const observed = {
    timeMs,
    shoulderCenter: getShoulderCenter(pose),
    isWristVisible: { L: isVisible(pose.left.wrist), R: isVisible(pose.right.wrist) },
  };
  const rawTrunkLength = getTrunkLength(pose);
  if (!previous) {
    return {
      ...observed,
      trunkLength: rawTrunkLength,
      arms: measureArms(pose, rawTrunkLength),
      wristSpeed: Infinity,
    };
  }

  const elapsedMs = timeMs - previous.timeMs;
  const getWeight = (smoothingMs: number): number => 1 - Math.exp(-elapsedMs / smoothingMs);
  const trunkLength =
    previous.trunkLength + getWeight(TRUNK_SMOOTHING_MS) * (rawTrunkLength - previous.trunkLength);
  const rawArms = measureArms(pose, trunkLength);
  const arms = interpolateArms(previous.arms, rawArms, getWeight(FEATURE_SMOOTHING_MS));
  const getWristSpeed = (side: Side): number =>
    observed.isWristVisible[side]
      ? (Math.abs(arms[side].wristHeight - previous.arms[side].wristHeight) * 1000) / elapsedMs
      : 0;
  return {
    ...observed,
    trunkLength,
    arms,
    wristSpeed: Math.max(getWristSpeed('L'), getWristSpeed('R')),
  };
}
