import type { Point } from '@/lib/counting/poseGeometry';
import type { Landmark, Pose, PoseFrame, Side } from '@/lib/pose/types';

export type SkeletonGeometry = {
  /** An SVG path of the trunk and both arms, in frame pixels. */
  bonePath: string;
  wrists: Record<Side, Point>;
};

/** Landmarks are never mirrored, but the front camera's preview is. */
export function getSkeletonGeometry(
  pose: Pose,
  frameWidth: PoseFrame['width'],
  isMirrored: boolean,
): SkeletonGeometry {
  const { left, right } = pose;
  const getPoint = ({ x, y }: Landmark): Point => ({ x: isMirrored ? frameWidth - x : x, y });
  const getPolyline = (landmarks: Landmark[]): string =>
    `M${landmarks
      .map(getPoint)
      .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)
      .join('L')}`;

  return {
    bonePath: [
      `${getPolyline([left.shoulder, right.shoulder, right.hip, left.hip])}Z`,
      getPolyline([left.shoulder, left.elbow, left.wrist]),
      getPolyline([right.shoulder, right.elbow, right.wrist]),
    ].join(''),
    wrists: { L: getPoint(left.wrist), R: getPoint(right.wrist) },
  };
}
