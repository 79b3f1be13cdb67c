import {
  MIN_SUBJECT_SEPARATION,
  MIN_TRUSTED_PROMINENCE,
  MIN_WRIST_TRAVEL,
  PROBE_INTERVAL_MS,
  PROMINENCE_SWITCH_RATIO,
  ROI_SMOOTHING_MS,
} from './constants';
import type { Detection, Pose, Roi, Size } from './types';

// A worklet captures the functions that it calls when it is defined, so callees come first.

type Lock = Detection & {
  timeMs: number;
  /** When the subject last behaved like the user or survived a probe, and its pose then. */
  confirmedAtMs: number;
  confirmedPose: Pose;
};

/**
 * The model follows whatever its ROI holds, including a coat stand or a passer-by. A lock that has
 * not behaved like the user for a while is therefore probed: one frame searches the whole picture,
 * and a more prominent subject takes the lock.
 */
export type RoiTracking = { lock: Lock | null; searchCount: number };

export function createRoiTracking(): RoiTracking {
  'worklet';
  return { lock: null, searchCount: 0 };
}

function isProbeDue(lock: Lock): boolean {
  'worklet';
  return lock.timeMs - lock.confirmedAtMs >= PROBE_INTERVAL_MS;
}

/** The subject's size over the frame width, reduced by its distance from the vertical midline. */
function getProminence(roi: Roi, frameSize: Size): number {
  'worklet';
  return (roi.size / frameSize.width) * (1 - Math.abs(roi.centerX / frameSize.width - 0.5));
}

function getWristTravel(from: Pose, to: Pose): number {
  'worklet';
  return Math.max(
    Math.abs(to.left.wrist.y - from.left.wrist.y),
    Math.abs(to.right.wrist.y - from.right.wrist.y),
  );
}

function createLock(detection: Detection, timeMs: number): Lock {
  'worklet';
  return { ...detection, timeMs, confirmedAtMs: timeMs, confirmedPose: detection.pose };
}

function followSubject(lock: Lock, detection: Detection, frameSize: Size, timeMs: number): Lock {
  'worklet';
  const weight = 1 - Math.exp(-Math.abs(timeMs - lock.timeMs) / ROI_SMOOTHING_MS);
  const { pose } = detection;
  const roi = {
    centerX: lock.roi.centerX + weight * (detection.roi.centerX - lock.roi.centerX),
    centerY: lock.roi.centerY + weight * (detection.roi.centerY - lock.roi.centerY),
    size: lock.roi.size + weight * (detection.roi.size - lock.roi.size),
  };
  const isConfirmed =
    getWristTravel(lock.confirmedPose, pose) >= MIN_WRIST_TRAVEL * roi.size &&
    getProminence(roi, frameSize) >= MIN_TRUSTED_PROMINENCE;
  return isConfirmed ? createLock({ pose, roi }, timeMs) : { ...lock, pose, roi, timeMs };
}

function isBetterSubject(candidate: Roi, current: Roi, frameSize: Size): boolean {
  'worklet';
  const separation = Math.hypot(
    candidate.centerX - current.centerX,
    candidate.centerY - current.centerY,
  );
  return (
    separation >= MIN_SUBJECT_SEPARATION * Math.min(candidate.size, current.size) &&
    getProminence(candidate, frameSize) >=
      PROMINENCE_SWITCH_RATIO * getProminence(current, frameSize)
  );
}

/** Searches alternate between the whole frame, letterboxed, and its centre square. */
export function getNextRoi({ lock, searchCount }: RoiTracking, { width, height }: Size): Roi {
  'worklet';
  if (lock && !isProbeDue(lock)) return lock.roi;
  const size = searchCount % 2 === 0 ? Math.max(width, height) : Math.min(width, height);
  return { centerX: width / 2, centerY: height / 2, size };
}

/** Applies what the model found in the ROI that `getNextRoi` chose. */
export function updateRoiTracking(
  { lock, searchCount }: RoiTracking,
  detection: Detection | null,
  frameSize: Size,
  timeMs: number,
): RoiTracking {
  'worklet';
  if (!lock) {
    return { lock: detection && createLock(detection, timeMs), searchCount: searchCount + 1 };
  }
  if (isProbeDue(lock)) {
    const shouldSwitch = detection && isBetterSubject(detection.roi, lock.roi, frameSize);
    return {
      lock: createLock(shouldSwitch ? detection : lock, timeMs),
      searchCount: searchCount + 1,
    };
  }
  return { lock: detection && followSubject(lock, detection, frameSize, timeMs), searchCount };
}
