/** Side of the model's square RGB input, in pixels. */
export const INPUT_SIZE = 256;
export const INPUT_CHANNEL_COUNT = 3;

/** Below this probability, the model's landmarks and their visibility mean nothing. */
export const MIN_POSE_PRESENCE = 0.5;

/** Side of the next ROI over the distance between the model's two alignment landmarks. */
export const ROI_SIZE_PER_RADIUS = 2.5;
export const ROI_SMOOTHING_MS = 100;

/** A doubtful lock spends one frame on a search of the whole picture at this interval. */
export const PROBE_INTERVAL_MS = 1000;
/** Wrist travel, as a fraction of the ROI side, that shows the subject is moving its arms. */
export const MIN_WRIST_TRAVEL = 0.04;
/** A subject less prominent than this is too small or too far aside to be trusted as the user. */
export const MIN_TRUSTED_PROMINENCE = 0.7;
/** Distance between ROI centres, as a fraction of the smaller side, that separates two subjects. */
export const MIN_SUBJECT_SEPARATION = 0.12;
/** A probe's subject replaces the tracked one when it is this many times as prominent. */
export const PROMINENCE_SWITCH_RATIO = 1.15;
