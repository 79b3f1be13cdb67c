import { getMedian } from '@/lib/getMedian';
import type { PoseFrame } from '@/lib/pose/types';

import { createArms, type Arms } from './armFeatures';
import { createBodySample, type BodySample } from './bodySample';
import { SETUP_WIDTH_RANGE, TRACKING_TIMEOUT_MS, ZERO_POSE_HOLD_MS } from './constants';
import { getMeasurablePose, getShoulderWidth } from './poseGeometry';
import type { SetupChecklist } from './types';
import { isZeroPose } from './zeroPose';

type HeldSample = BodySample & { shoulderWidth: number };

export type Calibration = {
  checklist: SetupChecklist;
  /** The frames of the current hold of the zero pose. */
  heldSamples: HeldSample[];
};

/** What a completed hold says about the user. */
export type UserProfile = {
  zeroPose: Arms;
  shoulderWidthPerTrunkLength: number;
  lastSample: BodySample;
};

export const EMPTY_CALIBRATION: Calibration = {
  checklist: {
    areShouldersVisible: false,
    areWristsVisible: false,
    distance: 'unknown',
    holdProgress: 0,
  },
  heldSamples: [],
};

function classifyDistance(widthRatio: number): SetupChecklist['distance'] {
  if (widthRatio > SETUP_WIDTH_RANGE.max) return 'tooClose';
  return widthRatio >= SETUP_WIDTH_RANGE.min ? 'ok' : 'tooFar';
}

function createCalibration(
  checklist: Omit<SetupChecklist, 'holdProgress'>,
  heldSamples: HeldSample[],
): Calibration {
  const heldMs = (heldSamples.at(-1)?.timeMs ?? 0) - (heldSamples[0]?.timeMs ?? 0);
  const holdProgress = Math.min(1, heldMs / ZERO_POSE_HOLD_MS);
  return { checklist: { ...checklist, holdProgress }, heldSamples };
}

/** A hold survives frames that fail a check for as long as tracking survives missing ones. */
export function updateCalibration(calibration: Calibration, frame: PoseFrame): Calibration {
  const lastHeldMs = calibration.heldSamples.at(-1)?.timeMs ?? -Infinity;
  const heldSamples =
    frame.timeMs - lastHeldMs <= TRACKING_TIMEOUT_MS ? calibration.heldSamples : [];
  const pose = getMeasurablePose(frame);
  if (!pose) return createCalibration(EMPTY_CALIBRATION.checklist, heldSamples);

  const shoulderWidth = getShoulderWidth(pose);
  const sample = createBodySample(pose, frame.timeMs, heldSamples.at(-1) ?? null);
  const isInZeroPose = isZeroPose(sample.arms);
  // The body often hides the chambered wrist.
  const areWristsVisible = sample.isWristVisible.L && (sample.isWristVisible.R || isInZeroPose);
  const distance = classifyDistance(shoulderWidth / frame.width);
  const isHeld = isInZeroPose && areWristsVisible && distance === 'ok';
  return createCalibration(
    { areShouldersVisible: true, areWristsVisible, distance },
    isHeld ? [...heldSamples, { ...sample, shoulderWidth }] : heldSamples,
  );
}

/** Null until the zero pose has been held for long enough. */
export function getUserProfile({ checklist, heldSamples }: Calibration): UserProfile | null {
  if (checklist.holdProgress < 1) return null;
  return {
    zeroPose: createArms((side, name) =>
      getMedian(heldSamples.map(({ arms }) => arms[side][name])),
    ),
    shoulderWidthPerTrunkLength: getMedian(
      heldSamples.map((sample) => sample.shoulderWidth / sample.trunkLength),
    ),
    lastSample: heldSamples.at(-1)!,
  };
}
