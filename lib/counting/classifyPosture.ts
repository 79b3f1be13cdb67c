import type { Side } from '@/lib/pose/types';

import { subtractArm, type ArmFeatures } from './armFeatures';
import type { BodySample } from './bodySample';
import {
  EXTENSION_THRESHOLD,
  LOWERED_MARGIN,
  LOWERED_WRIST_HEIGHT,
  MAX_HEIGHT_ABOVE_TEMPLATE,
  MAX_PUNCH_OFFSET,
  MAX_STOPPED_WRIST_SPEED,
  MAX_TYPICAL_DISTANCE,
  ZERO_POSE_MIN_REACH,
} from './constants';
import { estimateExtensions, type Templates } from './templates';

export type Posture =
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

/** `chamberHeight` is the height of the right wrist in the zero pose. */
export function classifyPosture(
  sample: BodySample,
  templates: Templates,
  chamberHeight: number,
): Posture {
  const extensions = estimateExtensions(templates, sample.arms);
  const side = extensions.R > extensions.L ? 'R' : 'L';
  const extension = extensions[side];
  const isExtended = extension > EXTENSION_THRESHOLD;

  // The body often hides a chambered wrist, so it is exempt while the other arm is visibly out.
  const { isWristVisible } = sample;
  const isTracked = isExtended ? isWristVisible[side] : isWristVisible.L && isWristVisible.R;
  if (!isTracked) return { kind: 'hidden' };

  if (hasLoweredWrist(sample, chamberHeight)) return { kind: 'otherMovement' };
  if (!isExtended) return { kind: 'transition' };

  const arm = sample.arms[side];
  const template = templates[side][side];
  if (isOutsidePunchZone(arm, template)) return { kind: 'otherMovement' };

  // A block, a curl or a brow wipe passes through the punch zone, whereas a punch ends there.
  const isTypical = Math.hypot(...subtractArm(arm, template)) <= MAX_TYPICAL_DISTANCE;
  const hasStopped = sample.wristSpeed[side] <= MAX_STOPPED_WRIST_SPEED;
  return isTypical || hasStopped ? { kind: 'extended', side, extension } : { kind: 'transition' };
}
