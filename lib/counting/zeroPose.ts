import { getElbowDrop, type Arms } from './armFeatures';
import {
  CHAMBER_HEIGHT_RANGE,
  MAX_PUNCH_OFFSET,
  OFFSET_WEIGHT,
  REACH_WEIGHT,
  ZERO_POSE_MAX_ELBOW_DROP,
  ZERO_POSE_MIN_ASYMMETRY,
  ZERO_POSE_MIN_FIST_HEIGHT,
  ZERO_POSE_MIN_REACH,
  ZERO_POSE_REACH_LEAD,
} from './constants';

/** True for a straight left arm that points at the camera and a right fist at the waist. */
export function isZeroPose({ L: left, R: right }: Arms): boolean {
  // In a poor picture, the model can place both wrists too far back.
  const leadsRightWrist =
    left.reach - right.reach >= ZERO_POSE_REACH_LEAD.min &&
    left.wristHeight <= ZERO_POSE_REACH_LEAD.maxHeight;
  const isLeftExtended =
    (left.reach >= ZERO_POSE_MIN_REACH || leadsRightWrist) &&
    left.wristHeight >= ZERO_POSE_MIN_FIST_HEIGHT &&
    getElbowDrop(left) <= ZERO_POSE_MAX_ELBOW_DROP &&
    Math.abs(left.wristOffset) <= MAX_PUNCH_OFFSET;
  const isRightChambered =
    right.wristHeight >= CHAMBER_HEIGHT_RANGE.min && right.wristHeight <= CHAMBER_HEIGHT_RANGE.max;
  const asymmetry =
    left.wristHeight -
    right.wristHeight +
    (left.elbowHeight - right.elbowHeight) +
    OFFSET_WEIGHT * (right.wristOffset - left.wristOffset) +
    REACH_WEIGHT * (left.reach - right.reach);
  return isLeftExtended && isRightChambered && asymmetry >= ZERO_POSE_MIN_ASYMMETRY;
}
