/** The person's own left or right. */
export type Side = 'L' | 'R';

export type Landmark = {
  /** Pixels from the left edge of the upright, unmirrored frame. */
  x: number;
  /** Pixels from the top edge of the upright frame. */
  y: number;
  /** Metres from the hips along the camera axis; smaller is nearer to the camera. */
  depth: number;
  /** Probability that the landmark is visible, 0 to 1. */
  confidence: number;
};

export type SideLandmarks = {
  shoulder: Landmark;
  elbow: Landmark;
  wrist: Landmark;
  hip: Landmark;
};

export type Pose = {
  left: SideLandmarks;
  right: SideLandmarks;
  /** Metres; the scale of `Landmark.depth`. */
  worldShoulderWidth: number;
};

export type PoseFrame = {
  /** Capture time on a monotonic clock. */
  timeMs: number;
  /** Size of the upright frame in pixels. */
  width: number;
  height: number;
  /** Null when the frame holds no person. */
  pose: Pose | null;
};
