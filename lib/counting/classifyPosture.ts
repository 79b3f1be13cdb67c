import type { Side } from '@/lib/pose/types';

import {
  getElbowDrop,
  getOtherSide,
  subtractArm,
  type ArmFeatures,
  type Arms,
} from './armFeatures';
import type { BodySample } from './bodySample';
import {
  ARM_TRAVEL_MARGIN,
  CHAMBER_HEIGHT_MARGIN,
  CHAMBER_HEIGHT_RANGE,
  CHAMBER_OFFSET_MARGIN,
  EXTENSION_THRESHOLD,
  LOWERED_WRIST_HEIGHT,
  MAX_ELBOW_DROP,
  MAX_HEIGHT_ABOVE_TEMPLATE,
  MAX_PUNCH_OFFSET,
  MAX_STOPPED_WRIST_SPEED,
  MAX_TYPICAL_DISTANCE,
  MIN_ARM_TRAVEL,
  MIN_HIGH_PUNCH_REACH,
} from './constants';
import { estimateExtensions, getChambers, type Templates } from './templates';

type Posture =
  /** A wrist that must be visible is below `MIN_LANDMARK_CONFIDENCE`. */
  | { kind: 'hidden' }
  /** A lowered, raised or outstretched arm, which is not part of the drill. */
  | { kind: 'otherMovement' }
  /** Neither fist is clearly out. */
  | { kind: 'transition' }
  | { kind: 'extended'; side: Side; extension: number };

function hasLoweredWrist({ arms, isWristVisible }: BodySample, chambers: Arms): boolean {
  const isLowered = (side: Side): boolean =>
    isWristVisible[side] &&
    arms[side].wristHeight <
      Math.min(LOWERED_WRIST_HEIGHT, chambers[side].wristHeight - CHAMBER_HEIGHT_MARGIN);
  return isLowered('L') || isLowered('R');
}

/** Crossed arms and two-handed stretches also differ between the sides, but chamber neither fist. */
function isOutsideChamberZone(arm: ArmFeatures, chamber: ArmFeatures): boolean {
  const maxHeight = Math.max(CHAMBER_HEIGHT_RANGE.max, chamber.wristHeight + CHAMBER_HEIGHT_MARGIN);
  const maxOffset = Math.max(MAX_PUNCH_OFFSET, chamber.wristOffset + CHAMBER_OFFSET_MARGIN);
  return arm.wristHeight > maxHeight || arm.wristOffset > maxOffset;
}

function isOutsidePunchZone(arm: ArmFeatures, template: ArmFeatures): boolean {
  const isWide = Math.max(arm.wristOffset, arm.elbowOffset) > MAX_PUNCH_OFFSET;
  const isRaised =
    arm.wristHeight > template.wristHeight + MAX_HEIGHT_ABOVE_TEMPLATE &&
    arm.reach < MIN_HIGH_PUNCH_REACH;
  return isWide || isRaised;
}

/**
 * How unlike this user's punches the arms are: the shape of the punching arm, and how far the other
 * wrist has sunk below its chamber. The height of the fist is left out, as the target may vary.
 */
function getDistanceFromTemplate(arms: Arms, template: Arms, side: Side): number {
  const otherSide = getOtherSide(side);
  const chamberDrop = Math.max(0, template[otherSide].wristHeight - arms[otherSide].wristHeight);
  const arm = { ...arms[side], wristHeight: template[side].wristHeight };
  return Math.hypot(...subtractArm(arm, template[side]), chamberDrop);
}

function getArmTravel(arm: ArmFeatures, chamber: ArmFeatures): number {
  const elbowRise = arm.elbowHeight - chamber.elbowHeight;
  const inwardTravel = chamber.wristOffset - arm.wristOffset;
  return elbowRise + inwardTravel;
}

/** The difference between the arms also changes in a curl, a swing, or when only the other moves. */
function isPunchingArm(arm: ArmFeatures, template: ArmFeatures, chamber: ArmFeatures): boolean {
  const minTravel = Math.min(MIN_ARM_TRAVEL, getArmTravel(template, chamber) - ARM_TRAVEL_MARGIN);
  return getArmTravel(arm, chamber) >= minTravel && getElbowDrop(arm) <= MAX_ELBOW_DROP;
}

/** A block or a brow wipe passes through the punch zone, whereas a punch ends there. */
function isPunchComplete({ arms, wristSpeed }: BodySample, template: Arms, side: Side): boolean {
  const isTypical = getDistanceFromTemplate(arms, template, side) <= MAX_TYPICAL_DISTANCE;
  return isTypical || wristSpeed <= MAX_STOPPED_WRIST_SPEED;
}

export function classifyPosture(sample: BodySample, templates: Templates): Posture {
  const extensions = estimateExtensions(templates, sample.arms);
  const side = extensions.R > extensions.L ? 'R' : 'L';
  const extension = extensions[side];
  const isExtended = extension > EXTENSION_THRESHOLD;

  // The body often hides a chambered wrist, so it is exempt while the other arm is visibly out.
  const { isWristVisible } = sample;
  const isTracked = isExtended ? isWristVisible[side] : isWristVisible.L && isWristVisible.R;
  if (!isTracked) return { kind: 'hidden' };

  const chambers = getChambers(templates);
  if (hasLoweredWrist(sample, chambers)) return { kind: 'otherMovement' };
  if (!isExtended) return { kind: 'transition' };

  const arm = sample.arms[side];
  const template = templates[side];
  if (isOutsidePunchZone(arm, template[side])) return { kind: 'otherMovement' };

  const otherSide = getOtherSide(side);
  const otherArm = sample.arms[otherSide];
  if (isWristVisible[otherSide] && isOutsideChamberZone(otherArm, chambers[otherSide])) {
    return { kind: 'otherMovement' };
  }

  const isPunch =
    isPunchingArm(arm, template[side], chambers[side]) && isPunchComplete(sample, template, side);
  return isPunch ? { kind: 'extended', side, extension } : { kind: 'transition' };
}
