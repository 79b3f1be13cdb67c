import type { Landmark, Pose, PoseFrame, Side, SideLandmarks } from '@/lib/pose/types';

/** Heights above the shoulders and offsets from the midline in trunk lengths; reach in shoulder widths. */
export type ArmShape = {
  wristHeight: number;
  wristOffset: number;
  elbowHeight: number;
  elbowOffset: number;
  reach: number;
  /** Confidence of the wrist landmark. */
  confidence: number;
};

function defineArm(wrist: [number, number], elbow: [number, number], reach: number): ArmShape {
  const [wristHeight, wristOffset] = wrist;
  const [elbowHeight, elbowOffset] = elbow;
  return { wristHeight, wristOffset, elbowHeight, elbowOffset, reach, confidence: 0.95 };
}

export const ARM_SHAPES = {
  extended: defineArm([-0.06, 0.09], [-0.08, 0.31], 1.35),
  chambered: defineArm([-0.62, 0.38], [-0.36, 0.34], 0.45),
  hanging: defineArm([-1, 0.55], [-0.52, 0.45], 0.15),
  curled: defineArm([-0.05, 0.54], [-0.5, 0.42], 1),
  atBrow: defineArm([0.42, 0.1], [0.15, 0.7], 0.5),
  risingBlock: defineArm([0.85, 0], [0.54, 0.46], 0.45),
  middleBlock: defineArm([0, 0.3], [-0.42, 0.3], 1),
  downwardBlock: defineArm([-0.82, 0.42], [-0.44, 0.38], 0.95),
  sideways: defineArm([0, 1.3], [0, 0.8], 0.2),
};

export type PoseSequenceOptions = {
  /** The first frame comes one frame interval after this time. Default 0. */
  startMs?: number;
  /** Default 30. */
  framesPerSecond?: number;
  /** Midpoint of the shoulders in a 360×640 frame. Default (180, 240). */
  position?: { x: number; y: number };
  /** Shoulder width over frame width. Default 0.18; setup accepts 0.12 to 0.3. */
  scale?: number;
};

const FRAME_SIZE = { width: 360, height: 640 };
const SHOULDER_WIDTH_PER_TRUNK_LENGTH = 0.6;
const WORLD_SHOULDER_WIDTH = 0.34;
const PUNCH_TRAVEL_MS = 130;
const SLOW_TRAVEL_MS = 300;

function interpolateArm(from: ArmShape, to: ArmShape, weight: number): ArmShape {
  const names = Object.keys(from) as (keyof ArmShape)[];
  const entries = names.map((name) => [name, from[name] + weight * (to[name] - from[name])]);
  return Object.fromEntries(entries) as ArmShape;
}

/**
 * A synthetic person in front of the camera. Each method returns the frames of one movement, and
 * continues from the time and the posture in which the previous one ended:
 *
 *     const person = createPoseSequence({ startMs: clock.getMonotonicMs() });
 *     const frames = [...person.holdZeroPose(), ...person.punch('R'), ...person.punch('L')];
 */
export function createPoseSequence(options: PoseSequenceOptions = {}) {
  const frameIntervalMs = 1000 / (options.framesPerSecond ?? 30);
  let timeMs = options.startMs ?? 0;
  let position = options.position ?? { x: 180, y: 240 };
  let scale = options.scale ?? 0.18;
  let arms = { L: ARM_SHAPES.hanging, R: ARM_SHAPES.hanging };
  let lastSide: Side = 'L';

  function createSide(arm: ArmShape, outward: number): SideLandmarks {
    const trunkLength = (scale * FRAME_SIZE.width) / SHOULDER_WIDTH_PER_TRUNK_LENGTH;
    const createLandmark = (height: number, offset: number, reach = 0): Landmark => ({
      x: position.x + outward * offset * trunkLength,
      y: position.y - height * trunkLength,
      depth: -reach * WORLD_SHOULDER_WIDTH,
      confidence: 0.99,
    });
    return {
      shoulder: createLandmark(0, SHOULDER_WIDTH_PER_TRUNK_LENGTH / 2),
      elbow: createLandmark(arm.elbowHeight, arm.elbowOffset, arm.reach / 2),
      wrist: {
        ...createLandmark(arm.wristHeight, arm.wristOffset, arm.reach),
        confidence: arm.confidence,
      },
      hip: createLandmark(-1, 0.18),
    };
  }

  function createPose(): Pose {
    const worldShoulderWidth = WORLD_SHOULDER_WIDTH;
    return { left: createSide(arms.L, 1), right: createSide(arms.R, -1), worldShoulderWidth };
  }

  function createFrames(durationMs: number, getPose: (elapsedMs: number) => Pose | null) {
    const frameCount = Math.max(1, Math.round(durationMs / frameIntervalMs));
    return Array.from({ length: frameCount }, (_, index): PoseFrame => {
      timeMs += frameIntervalMs;
      return { timeMs, ...FRAME_SIZE, pose: getPose((index + 1) * frameIntervalMs) };
    });
  }

  /** Moves the arms to the given shapes within `travelMs`, and holds them until `durationMs`. */
  function moveArms(
    left: ArmShape,
    right: ArmShape,
    durationMs: number,
    travelMs = SLOW_TRAVEL_MS,
  ) {
    const from = arms;
    return createFrames(durationMs, (elapsedMs) => {
      const weight = Math.min(1, elapsedMs / travelMs);
      arms = { L: interpolateArm(from.L, left, weight), R: interpolateArm(from.R, right, weight) };
      return createPose();
    });
  }

  function extendArm(side: Side, durationMs: number, travelMs: number) {
    const { extended, chambered } = ARM_SHAPES;
    lastSide = side;
    return side === 'L'
      ? moveArms(extended, chambered, durationMs, travelMs)
      : moveArms(chambered, extended, durationMs, travelMs);
  }

  /** One punch. If that fist is already out, it returns to the waist first: a same-side repeat. */
  function punch(side: Side, durationMs = 400) {
    const { chambered } = ARM_SHAPES;
    const isRepeat = side === lastSide;
    const retraction = isRepeat ? moveArms(chambered, chambered, 200, PUNCH_TRAVEL_MS) : [];
    return [...retraction, ...extendArm(side, durationMs, PUNCH_TRAVEL_MS)];
  }

  /** Both arms hang. After arming, the default duration is long enough to be a rest. */
  function stand(durationMs = 1500) {
    return moveArms(ARM_SHAPES.hanging, ARM_SHAPES.hanging, durationMs);
  }

  return {
    moveArms,
    punch,
    stand,
    rest: stand,
    /** Left fist out and right fist at the waist. The default duration arms the counter. */
    holdZeroPose: (durationMs = 1500) => extendArm('L', durationMs, SLOW_TRAVEL_MS),
    /** Puts one fist out slowly, as after a rest, a pause or a tracking gap. */
    raiseFist: (side: Side, durationMs = 600) => extendArm(side, durationMs, SLOW_TRAVEL_MS),
    /** `count` alternating punches, beginning with the fist that is at the waist. */
    punchAlternately: (count: number, intervalMs = 400) =>
      Array.from({ length: count }, () => punch(lastSide === 'L' ? 'R' : 'L', intervalMs)).flat(),
    /** Keeps the current posture. */
    hold: (durationMs: number) => createFrames(durationMs, createPose),
    /** Frames without a person. */
    leaveView: (durationMs: number) => createFrames(durationMs, () => null),
    /** Lets time pass without any frame. */
    skipTime(durationMs: number) {
      timeMs += durationMs;
    },
    /** Changes the position or scale of the following frames. */
    relocate(placement: Pick<PoseSequenceOptions, 'position' | 'scale'>) {
      position = placement.position ?? position;
      scale = placement.scale ?? scale;
    },
    /** The time of the last frame. */
    getTimeMs: () => timeMs,
  };
}
