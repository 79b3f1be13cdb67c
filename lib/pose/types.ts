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

/** One camera frame as it lies in memory, at four bytes a pixel. */
export type PixelBuffer = {
  pixels: ArrayBuffer;
  /** Size of the buffer in pixels, before rotation. */
  width: number;
  height: number;
  /** A multiple of 4, and at least `4 * width`. */
  bytesPerRow: number;
  channelOrder: 'RGBA' | 'BGRA';
  /** The clockwise rotation that makes the buffer upright. */
  rotationDegrees: 0 | 90 | 180 | 270;
  /** True when the picture is flipped left to right once it is upright. */
  isMirrored: boolean;
};

export type Size = { width: number; height: number };

/** A square region of interest, in pixels of the upright, unmirrored frame. */
export type Roi = { centerX: number; centerY: number; size: number };

/** What the model found in one ROI. */
export type Detection = {
  pose: Pose;
  /** The ROI that frames this subject as the model expects. */
  roi: Roi;
};
