import { createClipRecorder } from '@/services/device/camera/clipRecorder';

import { createNativeRecorder } from './cameraFixtures';

const FILE_URI = 'file:///data/My%20Files/clips/a.mp4';
const MAX_DURATION_MS = 8000;

let nativeRecorder;
let videoOutput;
let clipRecorder;

beforeEach(() => {
  jest.useFakeTimers({ now: 1000 });
  nativeRecorder = createNativeRecorder();
  videoOutput = { createRecorder: jest.fn(async () => nativeRecorder) };
  clipRecorder = createClipRecorder(videoOutput, { getMonotonicMs: () => Date.now() });
});

afterEach(() => jest.useRealTimers());

function startRecording() {
  return clipRecorder.startRecording(FILE_URI, MAX_DURATION_MS);
}

test('the recorder receives a decoded path and a limit in seconds', async () => {
  await startRecording();

  expect(videoOutput.createRecorder).toHaveBeenCalledWith({
    filePath: '/data/My Files/clips/a.mp4',
    maxDuration: 8,
  });
});

test('the duration ends at the stop request and excludes writing the file', async () => {
  const recording = await startRecording();

  jest.advanceTimersByTime(3000);
  recording.stop();
  jest.advanceTimersByTime(400);
  nativeRecorder.reportFinished();

  await expect(recording.finished).resolves.toEqual({ durationMs: 3000 });
});

test('a recording that reaches its limit reports the limit as its duration', async () => {
  const recording = await startRecording();

  jest.advanceTimersByTime(8300);
  nativeRecorder.reportFinished();

  await expect(recording.finished).resolves.toEqual({ durationMs: MAX_DURATION_MS });
});

test('a stop request that Android rejects at the limit keeps the clip', async () => {
  const recording = await startRecording();
  nativeRecorder.stopRecording.mockRejectedValue(new Error('Not currently recording!'));

  jest.advanceTimersByTime(MAX_DURATION_MS);
  recording.stop();
  nativeRecorder.reportFinished();

  await expect(recording.finished).resolves.toEqual({ durationMs: MAX_DURATION_MS });
});

test('repeated stop requests reach the recorder once', async () => {
  const recording = await startRecording();

  recording.stop();
  recording.stop();

  expect(nativeRecorder.stopRecording).toHaveBeenCalledTimes(1);
});

test('a stop request after the end does not reach the shared video output', async () => {
  const recording = await startRecording();
  nativeRecorder.reportFinished();
  await recording.finished;

  recording.stop();

  expect(nativeRecorder.stopRecording).not.toHaveBeenCalled();
});

test('a recorder error rejects the recording', async () => {
  const recording = await startRecording();

  nativeRecorder.reportError(new Error('Disk full'));

  await expect(recording.finished).rejects.toThrow('Disk full');
});

test('a recorder that never finishes times out', async () => {
  const recording = await startRecording();

  recording.stop();
  jest.runAllTimers();

  await expect(recording.finished).rejects.toThrow('did not finish');
});

test('a recorder that never starts times out and is cancelled', async () => {
  nativeRecorder.startRecording.mockReturnValue(new Promise(() => {}));

  const outcome = startRecording().catch((error) => error.message);
  await jest.runAllTimersAsync();

  expect(await outcome).toContain('did not start');
  expect(nativeRecorder.cancelRecording).toHaveBeenCalled();
});

test('finishRecording stops a recording that is still starting', async () => {
  nativeRecorder.stopRecording.mockImplementation(async () => nativeRecorder.reportFinished());
  const start = startRecording();

  await clipRecorder.finishRecording();

  await expect((await start).finished).resolves.toEqual({ durationMs: 0 });
});
