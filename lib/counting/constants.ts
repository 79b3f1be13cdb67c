/**
 * Lengths are in trunk lengths (mid-shoulder to mid-hip) unless a comment says otherwise. Unlike the
 * shoulder width, that length stays the same while the trunk turns.
 */

// Tracking

export const MIN_LANDMARK_CONFIDENCE = 0.5;
export const TRACKING_TIMEOUT_MS = 200;
/** Shoulder width over frame width that setup accepts. */
export const SETUP_WIDTH_RANGE = { min: 0.12, max: 0.3 };
/** The same ratio during a session. Beyond it, the user has walked away or up to the phone. */
export const SESSION_WIDTH_RANGE = { min: 0.08, max: 0.38 };
/** A larger movement of the shoulders between two frames is another person or a model error. */
export const MAX_SHOULDER_JUMP = 0.6;

// Measurement

export const FEATURE_SMOOTHING_MS = 20;
export const TRUNK_SMOOTHING_MS = 300;
/** Offsets and, above all, the model's depth are noisier than heights. */
export const OFFSET_WEIGHT = 0.7;
export const REACH_WEIGHT = 0.24;
/** Limits the height difference between the arms, so high punches do not hide later low ones. */
export const MAX_HEIGHT_DIFFERENCE = 0.36;

// Zero pose

export const ZERO_POSE_HOLD_MS = 1000;
/** Forward reach of the left wrist, in shoulder widths. A raised arm has less. */
export const ZERO_POSE_MIN_REACH = 0.75;
/** Up to `maxHeight`, where it is not a rising block, this lead over the right wrist is enough. */
export const ZERO_POSE_REACH_LEAD = { min: 0.6, maxHeight: 0.2 };
/** Distance of the elbow below the middle of a straight arm. A middle block has more. */
export const ZERO_POSE_MAX_ELBOW_DROP = 0.33;
/** The left wrist of a downward block is lower. */
export const ZERO_POSE_MIN_FIST_HEIGHT = -0.7;
/** From the hip to the ribs. */
export const CHAMBER_HEIGHT_RANGE = { min: -0.92, max: -0.2 };
/** How much higher, more central and more forward the left arm is than the right, in sum. */
export const ZERO_POSE_MIN_ASYMMETRY = 0.25;

// Punches

/** Extension of a straight arm, in shoulder widths. The two wrists' extensions sum to it. */
export const FULL_EXTENSION = 1.3;
/** One wrist passes this value as the other passes the retraction threshold of 0.45. */
export const EXTENSION_THRESHOLD = 0.85;
export const MIN_PUNCH_INTERVAL_MS = 150;
/** Rise of the elbow plus inward travel of the fist, from the chamber. A curl or a swing has none. */
export const MIN_ARM_TRAVEL = 0.025;
/** Travel within this margin of the template's is also enough, as low punches have little. */
export const ARM_TRAVEL_MARGIN = 0.2;
/** An arm this near to its template counts at once. Any other must first stop moving. */
export const MAX_TYPICAL_DISTANCE = 0.27;
/** Vertical speed of a wrist that has stopped, in trunk lengths a second. */
export const MAX_STOPPED_WRIST_SPEED = 1;
/** The fraction by which a template moves towards each punch. */
export const ADAPTATION_RATE = 0.35;
/** Adaptation stops before the two templates are so close that noise could cross between them. */
export const MIN_TEMPLATE_SEPARATION = 0.45;

// Other movements

/** As `ZERO_POSE_MAX_ELBOW_DROP`, but a tired or casual punch may stay partly bent. */
export const MAX_ELBOW_DROP = 0.4;
/** A punching wrist or elbow is never further than this from the midline. */
export const MAX_PUNCH_OFFSET = 0.62;
/** A wrist this far above its template is blocking or wiping, unless it reaches forward. */
export const MAX_HEIGHT_ABOVE_TEMPLATE = 0.6;
/** The forward reach, in shoulder widths, that exempts a wrist from that limit. */
export const MIN_HIGH_PUNCH_REACH = 0.85;
/** A wrist is lowered below this height, unless it is within `CHAMBER_HEIGHT_MARGIN`. */
export const LOWERED_WRIST_HEIGHT = -0.82;
/** A wrist this near to the height of the user's own chamber is never too low or too high. */
export const CHAMBER_HEIGHT_MARGIN = 0.15;
/** A wrist beyond `MAX_PUNCH_OFFSET`, and this far outside the user's chamber, is not chambered. */
export const CHAMBER_OFFSET_MARGIN = 0.35;
/** A rest begins after this long in a pose that is not part of the drill. */
export const OTHER_MOVEMENT_TIMEOUT_MS = 400;
/** A rest also begins after this long with no fist out, as with both hands on the hips. */
export const NO_EXTENSION_TIMEOUT_MS = 3000;
/** After this long with only one fist seen, the user is holding it out or the other is not recognised. */
export const NO_ALTERNATION_TIMEOUT_MS = 10_000;
export const IDLE_TIMEOUT_MS = 5 * 60 * 1000;

// Watch

export const MAX_BRIDGED_GAP_MS = 3000;
/** Reports of the same side from the watch and the camera within this time are one punch. */
export const SAME_PUNCH_WINDOW_MS = 300;
/** A watch punch that is older than this on arrival is dropped. */
export const MAX_WATCH_DELAY_MS = 10_000;
