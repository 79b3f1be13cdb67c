import type { Landmark, Pose, PoseFrame } from '@/lib/pose/types';

import { MIN_LANDMARK_CONFIDENCE } from './constants';

export type Point = { x: number; y: number };

const JOINTS = ['shoulder', 'elbow', 'wrist', 'hip'] as const;

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getShoulderCenter({ left, right }: Pose): Point {
  return getMidpoint(left.shoulder, right.shoulder);
}

export function getShoulderWidth({ left, right }: Pose): number {
  return getDistance(left.shoulder, right.shoulder);
}

export function getTrunkLength(pose: Pose): number {
  return getDistance(getShoulderCenter(pose), getMidpoint(pose.left.hip, pose.right.hip));
}

export function isVisible(landmark: Landmark): boolean {
  return landmark.confidence >= MIN_LANDMARK_CONFIDENCE;
}

function isFiniteLandmark(landmark: Landmark | undefined): boolean {
  return !!landmark && Number.isFinite(landmark.x + landmark.y + landmark.depth);
}

/** The frame's pose, if it is complete and finite and both of its shoulders are visible. */
export function getMeasurablePose({ pose }: PoseFrame): Pose | null {
  const isMeasurable =
    pose &&
    JOINTS.every((joint) => isFiniteLandmark(pose.left?.[joint])) &&
    JOINTS.every((joint) => isFiniteLandmark(pose.right?.[joint])) &&
    isVisible(pose.left.shoulder) &&
    isVisible(pose.right.shoulder) &&
    pose.worldShoulderWidth > 0 &&
    getTrunkLength(pose) > 0;
  return isMeasurable ? pose : null;
}
