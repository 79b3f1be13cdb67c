import type { PoseFrame, Side } from '@/lib/pose/types';

import type { Arms } from './armFeatures';
import { createBodySample, type BodySample } from './bodySample';
import type { UserProfile } from './calibration';
import { classifyPosture } from './classifyPosture';
import {
  MAX_SHOULDER_JUMP,
  NO_EXTENSION_TIMEOUT_MS,
  OTHER_MOVEMENT_TIMEOUT_MS,
  SESSION_WIDTH_RANGE,
  TRACKING_TIMEOUT_MS,
} from './constants';
import { getDistance, getMeasurablePose } from './poseGeometry';
import { adaptTemplate, createTemplates, type Templates } from './templates';

type Peak = { side: Side; extension: number; arms: Arms };

/** Follows the user's arms from frame to frame, and says which fist is out. */
export type PunchDetector = {
  profile: UserProfile;
  templates: Templates;
  /** The last valid frame. */
  lastSample: BodySample;
  /** The furthest extension of the fist that was out last. */
  peak: Peak | null;
  lastExtendedMs: number;
  otherMovementStartMs: number | null;
};

export type Observation = {
  detector: PunchDetector;
  /** Null when neither fist is clearly out. */
  extendedSide: Side | null;
  isResting: boolean;
};

export function createPunchDetector(profile: UserProfile): PunchDetector {
  return {
    profile,
    templates: createTemplates(profile.zeroPose),
    lastSample: profile.lastSample,
    peak: null,
    lastExtendedMs: profile.lastSample.timeMs,
    otherMovementStartMs: null,
  };
}

/** Null unless the frame shows the same person as the previous one, at a workable distance. */
function sampleUser({ profile, lastSample }: PunchDetector, frame: PoseFrame): BodySample | null {
  const pose = getMeasurablePose(frame);
  if (!pose) return null;

  const isContinuous = frame.timeMs - lastSample.timeMs <= TRACKING_TIMEOUT_MS;
  const sample = createBodySample(pose, frame.timeMs, isContinuous ? lastSample : null);
  const jump = getDistance(sample.shoulderCenter, lastSample.shoulderCenter) / sample.trunkLength;
  if (isContinuous && jump > MAX_SHOULDER_JUMP) return null;

  const widthRatio = (profile.shoulderWidthPerTrunkLength * sample.trunkLength) / frame.width;
  const isInRange = widthRatio >= SESSION_WIDTH_RANGE.min && widthRatio <= SESSION_WIDTH_RANGE.max;
  return isInRange ? sample : null;
}

/** A peak is final, and adapts its template, once the other fist is out. */
function trackPeak(
  { templates, peak }: PunchDetector,
  current: Peak,
): Pick<PunchDetector, 'templates' | 'peak'> {
  if (peak && peak.side !== current.side) {
    return { templates: adaptTemplate(templates, peak.side, peak.arms), peak: current };
  }
  return { templates, peak: peak && peak.extension > current.extension ? peak : current };
}

/** Returns null for a frame that is not valid for counting. */
export function observeFrame(detector: PunchDetector, frame: PoseFrame): Observation | null {
  const sample = sampleUser(detector, frame);
  if (!sample) return null;
  const posture = classifyPosture(sample, detector.templates);
  if (posture.kind === 'hidden') return null;

  const { timeMs, arms } = sample;
  if (posture.kind === 'extended') {
    const { side, extension } = posture;
    return {
      detector: {
        ...detector,
        ...trackPeak(detector, { side, extension, arms }),
        lastSample: sample,
        lastExtendedMs: timeMs,
        otherMovementStartMs: null,
      },
      extendedSide: side,
      isResting: false,
    };
  }

  // Only a fist that is out ends another movement, since marching lowers each wrist only briefly.
  const isOtherMovement = posture.kind === 'otherMovement';
  const otherMovementStartMs = detector.otherMovementStartMs ?? (isOtherMovement ? timeMs : null);
  const isResting =
    (isOtherMovement && timeMs - (otherMovementStartMs ?? timeMs) >= OTHER_MOVEMENT_TIMEOUT_MS) ||
    timeMs - detector.lastExtendedMs >= NO_EXTENSION_TIMEOUT_MS;
  return {
    detector: { ...detector, lastSample: sample, otherMovementStartMs },
    extendedSide: null,
    isResting,
  };
}
