import type { Landmark, PoseFrame, SideLandmarks } from '@/lib/pose/types';

/**
 * Each row is one frame: `timeMs`, `width` and `height`, then, if it holds a person,
 * `worldShoulderWidth` and the left and right landmarks in the order of `encodeSide`.
 */
type RecordingRow = number[];

const VALUES_PER_LANDMARK = 4;
const VALUES_PER_SIDE = 4 * VALUES_PER_LANDMARK;

function roundToDigits(value: number, digitCount: number): number {
  return Number(value.toFixed(digitCount));
}

function encodeSide({ shoulder, elbow, wrist, hip }: SideLandmarks): number[] {
  return [shoulder, elbow, wrist, hip].flatMap(({ x, y, depth, confidence }) => [
    roundToDigits(x, 1),
    roundToDigits(y, 1),
    roundToDigits(depth, 3),
    roundToDigits(confidence, 2),
  ]);
}

function decodeSide(values: number[]): SideLandmarks {
  const decodeLandmark = (index: number): Landmark => {
    const [x = 0, y = 0, depth = 0, confidence = 0] = values.slice(index * VALUES_PER_LANDMARK);
    return { x, y, depth, confidence };
  };
  return {
    shoulder: decodeLandmark(0),
    elbow: decodeLandmark(1),
    wrist: decodeLandmark(2),
    hip: decodeLandmark(3),
  };
}

export function encodeFrame({ timeMs, width, height, pose }: PoseFrame): RecordingRow {
  if (!pose) return [timeMs, width, height];
  const landmarkValues = [...encodeSide(pose.left), ...encodeSide(pose.right)];
  return [timeMs, width, height, roundToDigits(pose.worldShoulderWidth, 3), ...landmarkValues];
}

export function decodeFrame(row: RecordingRow): PoseFrame {
  const [timeMs = 0, width = 0, height = 0, worldShoulderWidth, ...values] = row;
  if (worldShoulderWidth === undefined) return { timeMs, width, height, pose: null };
  const left = decodeSide(values);
  const right = decodeSide(values.slice(VALUES_PER_SIDE));
  return { timeMs, width, height, pose: { left, right, worldShoulderWidth } };
}
