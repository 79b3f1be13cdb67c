import { INPUT_SIZE, MIN_POSE_PRESENCE, ROI_SIZE_PER_RADIUS } from './constants';
import type { Detection, Landmark, Roi, SideLandmarks } from './types';

// A worklet captures the functions that it calls when it is defined, so callees come first.

const LANDMARK_COUNT = 39;
/** x, y and z in input pixels, visibility logit, presence logit. */
const VALUES_PER_LANDMARK = 5;
/** x, y and z in metres. */
const VALUES_PER_WORLD_LANDMARK = 3;
const HEATMAP_SIZE = 64;
const HEATMAP_WINDOW_RADIUS = 3;
const MIN_HEATMAP_PEAK = 0.5;

const LEFT_INDICES = { shoulder: 11, elbow: 13, wrist: 15, hip: 23 };
const RIGHT_INDICES = { shoulder: 12, elbow: 14, wrist: 16, hip: 24 };
const ROI_CENTER_INDEX = 33;
const ROI_EDGE_INDEX = 34;

type Point = { x: number; y: number };
type ModelOutputs = { landmarks: Float32Array; world: Float32Array; heatmap: Float32Array };

function computeSigmoid(logit: number): number {
  'worklet';
  return 1 / (1 + Math.exp(-logit));
}

/** Runtimes order the outputs differently, and each output has a length of its own. */
function selectOutput(buffers: readonly ArrayBuffer[], length: number): Float32Array {
  'worklet';
  const byteLength = length * Float32Array.BYTES_PER_ELEMENT;
  const buffer = buffers.find((candidate) => candidate.byteLength === byteLength);
  if (!buffer) throw new Error(`The pose model has no float32 output of length ${length}.`);
  return new Float32Array(buffer);
}

/** Moves `point`, in 0..1 of the ROI, to the centroid of the heatmap cells around it. */
function refinePoint(heatmap: Float32Array, index: number, point: Point): Point {
  'worklet';
  const centerColumn = Math.floor(point.x * HEATMAP_SIZE);
  const centerRow = Math.floor(point.y * HEATMAP_SIZE);
  const firstColumn = Math.max(0, centerColumn - HEATMAP_WINDOW_RADIUS);
  const lastColumn = Math.min(HEATMAP_SIZE - 1, centerColumn + HEATMAP_WINDOW_RADIUS);
  const firstRow = Math.max(0, centerRow - HEATMAP_WINDOW_RADIUS);
  const lastRow = Math.min(HEATMAP_SIZE - 1, centerRow + HEATMAP_WINDOW_RADIUS);
  let peak = 0;
  let weightSum = 0;
  let columnSum = 0;
  let rowSum = 0;
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const cellIndex = row * HEATMAP_SIZE + column;
      const weight = computeSigmoid(heatmap[cellIndex * LANDMARK_COUNT + index]!);
      if (weight > peak) peak = weight;
      weightSum += weight;
      columnSum += column * weight;
      rowSum += row * weight;
    }
  }
  if (peak < MIN_HEATMAP_PEAK) return point;
  return { x: columnSum / weightSum / HEATMAP_SIZE, y: rowSum / weightSum / HEATMAP_SIZE };
}

function decodeLandmark(outputs: ModelOutputs, index: number, roi: Roi): Landmark {
  'worklet';
  const offset = index * VALUES_PER_LANDMARK;
  const { x, y } = refinePoint(outputs.heatmap, index, {
    x: outputs.landmarks[offset]! / INPUT_SIZE,
    y: outputs.landmarks[offset + 1]! / INPUT_SIZE,
  });
  return {
    x: roi.centerX + (x - 0.5) * roi.size,
    y: roi.centerY + (y - 0.5) * roi.size,
    depth: outputs.world[index * VALUES_PER_WORLD_LANDMARK + 2]!,
    confidence: computeSigmoid(outputs.landmarks[offset + 3]!),
  };
}

function decodeSide(outputs: ModelOutputs, indices: typeof LEFT_INDICES, roi: Roi): SideLandmarks {
  'worklet';
  return {
    shoulder: decodeLandmark(outputs, indices.shoulder, roi),
    elbow: decodeLandmark(outputs, indices.elbow, roi),
    wrist: decodeLandmark(outputs, indices.wrist, roi),
    hip: decodeLandmark(outputs, indices.hip, roi),
  };
}

function decodeWorldShoulderWidth(world: Float32Array): number {
  'worklet';
  const left = LEFT_INDICES.shoulder * VALUES_PER_WORLD_LANDMARK;
  const right = RIGHT_INDICES.shoulder * VALUES_PER_WORLD_LANDMARK;
  return Math.hypot(
    world[left]! - world[right]!,
    world[left + 1]! - world[right + 1]!,
    world[left + 2]! - world[right + 2]!,
  );
}

/** Reads BlazePose's outputs for an input cropped from `roi`. Null means that it holds no person. */
export function decodeDetection(buffers: readonly ArrayBuffer[], roi: Roi): Detection | null {
  'worklet';
  const isPresent = selectOutput(buffers, 1)[0]! >= MIN_POSE_PRESENCE;
  if (!isPresent) return null;

  const outputs = {
    landmarks: selectOutput(buffers, LANDMARK_COUNT * VALUES_PER_LANDMARK),
    world: selectOutput(buffers, LANDMARK_COUNT * VALUES_PER_WORLD_LANDMARK),
    heatmap: selectOutput(buffers, HEATMAP_SIZE * HEATMAP_SIZE * LANDMARK_COUNT),
  };
  const center = decodeLandmark(outputs, ROI_CENTER_INDEX, roi);
  const edge = decodeLandmark(outputs, ROI_EDGE_INDEX, roi);
  const size = ROI_SIZE_PER_RADIUS * Math.hypot(edge.x - center.x, edge.y - center.y);
  if (!Number.isFinite(size) || size === 0) return null;

  return {
    pose: {
      left: decodeSide(outputs, LEFT_INDICES, roi),
      right: decodeSide(outputs, RIGHT_INDICES, roi),
      worldShoulderWidth: decodeWorldShoulderWidth(outputs.world),
    },
    roi: { centerX: center.x, centerY: center.y, size },
  };
}
