import { createPoseTracker, decodeModelOutputs, prepareModelInput } from '@/lib/pose/processFrame';
import type { PixelBuffer } from '@/lib/pose/types';

const LEFT_WRIST_INDEX = 15;

function createBlankBuffer(width = 256, height = 512): PixelBuffer {
  const layout = { channelOrder: 'RGBA', rotationDegrees: 0, isMirrored: false } as const;
  const pixels = new ArrayBuffer(width * height * 4);
  return { pixels, width, height, bytesPerRow: width * 4, ...layout };
}

/** A person who fills the ROI exactly, so that it stays the letterboxed frame: 2 pixels an input pixel. */
function createOutputs(presence = 1) {
  const landmarks = new Float32Array(39 * 5);
  landmarks.set([128, 128], 33 * 5);
  landmarks.set([128, 128 - 256 / 2.5], 34 * 5);
  landmarks.set([160, 80, 0, 0], LEFT_WRIST_INDEX * 5);
  const world = new Float32Array(39 * 3);
  world.set([0.25, 0, 0, -0.25, 0, 0], 11 * 3);
  world.set([0, 0, -0.5], LEFT_WRIST_INDEX * 3);
  const heatmap = new Float32Array(64 * 64 * 39).fill(-20);
  return { presence: Float32Array.of(presence), landmarks, world, heatmap };
}

/** Returns a function that processes one frame for which the model gives `outputs`. */
function createFrameProcessor() {
  const tracker = createPoseTracker();
  let timeMs = 0;
  return (outputs: Record<string, Float32Array<ArrayBuffer>>, buffer = createBlankBuffer()) => {
    prepareModelInput(tracker, buffer);
    const buffers = Object.values(outputs).map((output) => output.buffer);
    return decodeModelOutputs(tracker, buffers, (timeMs += 33));
  };
}

function createLockedFrameProcessor() {
  const processFrame = createFrameProcessor();
  processFrame(createOutputs());
  return processFrame;
}

test('maps a landmark from the input to the frame, with its depth and confidence', () => {
  const { pose } = createLockedFrameProcessor()(createOutputs());
  expect(pose?.left.wrist).toEqual({
    x: expect.closeTo(192),
    y: expect.closeTo(160),
    depth: -0.5,
    confidence: 0.5,
  });
});

test('measures the shoulder width in metres', () => {
  expect(createLockedFrameProcessor()(createOutputs()).pose?.worldShoulderWidth).toBe(0.5);
});

test('moves a landmark to a nearby heatmap peak', () => {
  const outputs = createOutputs();
  outputs.heatmap[(21 * 64 + 42) * 39 + LEFT_WRIST_INDEX] = 5;
  const { pose } = createLockedFrameProcessor()(outputs);
  expect(pose?.left.wrist).toMatchObject({ x: expect.closeTo(208), y: expect.closeTo(168) });
});

test('selects the outputs by length, whatever their order', () => {
  const reversed = Object.fromEntries(Object.entries(createOutputs()).reverse());
  expect(createLockedFrameProcessor()(reversed)).toEqual(
    createLockedFrameProcessor()(createOutputs()),
  );
});

test('names the length of a missing output', () => {
  const { presence, landmarks, world } = createOutputs();
  expect(() => createFrameProcessor()({ presence, landmarks, world })).toThrow('length 159744');
});

test('reports no person when presence is low', () => {
  expect(createLockedFrameProcessor()(createOutputs(0.4)).pose).toBeNull();
});

test('reports no person when the landmarks are not finite', () => {
  const outputs = createOutputs();
  outputs.landmarks.fill(NaN);
  expect(createLockedFrameProcessor()(outputs).pose).toBeNull();
});

test('does not report a person from the search alone', () => {
  expect(createFrameProcessor()(createOutputs()).pose).toBeNull();
});

test('searches again when the frame size changes', () => {
  const frame = createLockedFrameProcessor()(createOutputs(), createBlankBuffer(512, 256));
  expect(frame).toMatchObject({ width: 512, height: 256, pose: null });
});

test('reuses one input tensor for every frame', () => {
  const tracker = createPoseTracker();
  const firstInput = prepareModelInput(tracker, createBlankBuffer());
  expect(prepareModelInput(tracker, createBlankBuffer())).toBe(firstInput);
});
