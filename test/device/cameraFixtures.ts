/** A black, upright 2×2 VisionCamera frame. */
export function createFrame(overrides = {}) {
  return {
    width: 2,
    height: 2,
    bytesPerRow: 8,
    pixelFormat: 'rgb-rgba-8-bit',
    orientation: 'up',
    isMirrored: false,
    timestamp: 0,
    getPlanes: () => [],
    getPixelBuffer: () => new ArrayBuffer(16),
    dispose: jest.fn(),
    ...overrides,
  };
}

/** A VisionCamera recorder. The test calls `reportFinished` or `reportError` for the native side. */
export function createNativeRecorder() {
  const recorder = {
    startRecording: jest.fn(async (onFinished, onError) => {
      recorder.reportFinished = onFinished;
      recorder.reportError = onError;
    }),
    stopRecording: jest.fn(async () => {}),
    cancelRecording: jest.fn(async () => {}),
  };
  return recorder;
}
