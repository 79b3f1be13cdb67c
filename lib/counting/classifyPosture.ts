import type { Side } from '@/lib/pose/types';

import { getElbowDrop, subtractArm, type ArmFeatures, type Arms } from './armFeatures';
import type { BodySample } from './bodySample';
import {
  EXTENSION_THRESHOLD,
  LOWERED_MARGIN,
  LOWERED_WRIST_HEIGHT,
  MAX_ELBOW_DROP,
  MAX_HEIGHT_ABOVE_TEMPLATE,
  MAX_PUNCH_OFFSET,
  MAX_STOPPED_WRIST_SPEED,
  MAX_TYPICAL_DISTANCE,
  MIN_ARM_TRAVEL,
  ZERO_POSE_MIN_REACH,
} from './constants';
import { estimateExtensions, type Templates } from './templates';

type Posture =
  /** A wrist is hidden, and the other arm is not out in its place. */
  | { kind: 'hidden' }
  /** A lowered, raised or outstretched arm, which is not part of the drill. */
  | { kind: 'otherMovement' }
  /** Neither fist is clearly out. */
  | { kind: 'transition' }
  | { kind: 'extended'; side: Side; extension: number };

function hasLoweredWrist(sample: BodySample, chamberHeight: number): boolean {
  const loweredHeight = Math.min(LOWERED_WRIST_HEIGHT, chamberHeight - LOWERED_MARGIN);
  const isLowered = (side: Side): boolean =>
    sample.isWristVisible[side] && sample.arms[side].wristHeight < loweredHeight;
  return isLowered('L') || isLowered('R');
}

function isOutsidePunchZone(arm: ArmFeatures, template: ArmFeatures): boolean {
  const isWide = Math.max(arm.wristOffset, arm.elbowOffset) > MAX_PUNCH_OFFSET;
  const isRaised =
    arm.wristHeight > template.wristHeight + MAX_HEIGHT_ABOVE_TEMPLATE &&
    arm.reach < ZERO_POSE_MIN_REACH;
  return isWide || isRaised;
}

/**
 * How unlike this user's punches the arms are: the shape of the punching arm, and how far the other
 * wrist has sunk below its chamber. The height of the fist is left out, as the target may vary.
 */
function getDistanceFromTemplate(arms: Arms, template: Arms, side: Side): number {
  const otherSide = side === 'L' ? 'R' : 'L';
  const chamberDrop = Math.max(0, template[otherSide].wristHeight - arms[otherSide].wristHeight);
  const arm = { ...arms[side], wristHeight: template[side].wristHeight };
  return Math.hypot(...subtractArm(arm, template[side]), chamberDrop);
}

/** The difference between the arms also changes in a curl, a swing, or when only the other moves. */
function isPunchingArm(arm: ArmFeatures, chamber: ArmFeatures): boolean {
  const elbowRise = arm.elbowHeight - chamber.elbowHeight;
  const inwardTravel = chamber.wristOffset - arm.wristOffset;
  return elbowRise + inwardTravel >= MIN_ARM_TRAVEL && getElbowDrop(arm) <= MAX_ELBOW_DROP;
}

/** A block or a brow wipe passes through the punch zone, whereas a punch ends there. */
function isPunchComplete({ arms, wristSpeed }: BodySample, template: Arms, side: Side): boolean {
  const isTypical = getDistanceFromTemplate(arms, template, side) <= MAX_TYPICAL_DISTANCE;
  return isTypical || wristSpeed <= MAX_STOPPED_WRIST_SPEED;
}

/** `chamber` is the right arm of the zero pose. */
export function classifyPosture(
  sample: BodySample,
  templates: Templates,
  chamber: ArmFeatures,
): Posture {
  const extensions = estimateExtensions(templates, sample.arms);
  const side = extensions.R > extensions.L ? 'R' : 'L';
  const extension = extensions[side];
  const isExtended = extension > EXTENSION_THRESHOLD;

  // The body often hides a chambered wrist, so it is exempt while the other arm is visibly out.
  const { isWristVisible } = sample;
  const isTracked = isExtended ? isWristVisible[side] : isWristVisible.L && isWristVisible.R;
  if (!isTracked) return { kind: 'hidden' };

  if (hasLoweredWrist(sample, chamber.wristHeight)) return { kind: 'otherMovement' };
  if (!isExtended) return { kind: 'transition' };

  const arm = sample.arms[side];
  const template = templates[side];
  if (isOutsidePunchZone(arm, template[side])) return { kind: 'otherMovement' };
  const isPunch = isPunchingArm(arm, chamber) && isPunchComplete(sample, template, side);
  return isPunch ? { kind: 'extended', side, extension } : { kind: 'transition' };
}
