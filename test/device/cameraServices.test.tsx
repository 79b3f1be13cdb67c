import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { VisionCamera } from 'react-native-vision-camera';

import { createEmitter } from '@/lib/createEmitter';
import { subscribeToCalls } from '@/services/device/callObserver';
import { createCameraServices } from '@/services/device/camera/createCameraServices';

import { createFrame, createNativeRecorder } from './cameraFixtures';

jest.mock('@mediapipe/pose/pose_landmark_full.tflite', () => 1);
jest.mock('@/services/device/callObserver', () => ({ subscribeToCalls: jest.fn() }));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///model' }) }) },
}));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('react-native-vision-camera-worklets', () => ({
  createWorkletRuntimeForThread: () => ({}),
}));
jest.mock('react-native-worklets', () => ({
  scheduleOnRuntime: (_, worklet, ...args) => worklet(...args),
  scheduleOnRN: (callback, ...args) => callback(...args),
}));
jest.mock('react-native-vision-camera', () => {
  const previewOutput = { name: 'preview' };
  return {
    CommonResolutions: { HD_16_9: { width: 720, height: 1280 } },
    NativePreviewView: 'NativePreviewView',
    usePreviewOutput: () => previewOutput,
    getDefaultCameraDevice: async (position) => (position === 'back' ? {} : undefined),
    VisionCamera: {},
  };
});

let nativeCalls;
let sessions;
let deliverFrame;
let model;
let nativeRecorder;
let phoneCalls;
let clockMs;
let services;
let poseFrames;
let handlers;

function createNativeSession() {
  const errors = createEmitter();
  const interruptions = createEmitter();
  const session = {
    errors,
    interruptions,
    async configure([connection]) {
      session.connection ??= connection;
    },
    start: async () => nativeCalls.push(`start ${session.connection.input}`),
    stop: async () => {},
    dispose: () => nativeCalls.push(`dispose ${session.connection.input}`),
    addOnErrorListener: (listener) => ({ remove: errors.subscribe(listener) }),
    addOnInterruptionStartedListener: (listener) => ({ remove: interruptions.subscribe(listener) }),
  };
  sessions.push(session);
  return session;
}

beforeEach(() => {
  nativeCalls = [];
  sessions = [];
  poseFrames = [];
  clockMs = 500;
  handlers = { onError: jest.fn(), onInterrupted: jest.fn() };
  nativeRecorder = createNativeRecorder();
  phoneCalls = createEmitter();
  model = {
    inputs: [{ dataType: 'float32', shape: [1, 256, 256, 3] }],
    runSync: jest.fn(() => [new Float32Array([0]).buffer]),
  };
  jest.spyOn(performance, 'now').mockReturnValue(0);
  loadTensorflowModel.mockReset().mockResolvedValue(model);
  subscribeToCalls.mockImplementation(phoneCalls.subscribe);
  Object.assign(VisionCamera, {
    createCameraSession: async () => createNativeSession(),
    createOrientationManager: () => ({ currentOrientation: 'up' }),
    createVideoOutput: () => ({ name: 'video', createRecorder: async () => nativeRecorder }),
    createFrameOutput: () => ({
      name: 'frame',
      setOnFrameCallback: (callback) => (deliverFrame = callback),
    }),
  });
  services = createCameraServices({ getMonotonicMs: () => clockMs });
  services.poseSource.subscribe((frame) => poseFrames.push(frame));
});

afterEach(() => jest.restoreAllMocks());

function createPreview(props) {
  return <services.camera.Preview facing="front" isActive {...handlers} {...props} />;
}

async function startCamera() {
  await services.poseSource.loadModel();
  render(createPreview());
  await act(async () => {});
}

async function updatePreview(props) {
  screen.rerender(createPreview(props));
  await act(async () => {});
}

describe('camera session', () => {
  test('only the preview is mirrored', async () => {
    await startCamera();

    const modes = sessions[0].connection.outputs.map((item) => [item.output.name, item.mirrorMode]);
    expect(Object.fromEntries(modes)).toEqual({ preview: 'auto', frame: 'off', video: 'off' });
  });

  test('a change of camera releases one session before it starts the next', async () => {
    await startCamera();

    await updatePreview({ facing: 'rear' });

    expect(nativeCalls).toEqual(['start front', 'dispose front', 'start back']);
  });

  test('new handlers are used without restarting the camera', async () => {
    await startCamera();
    const onError = jest.fn();

    await updatePreview({ onError });
    sessions[0].errors.emit(new Error('Camera disconnected'));

    expect(onError).toHaveBeenCalledWith(new Error('Camera disconnected'));
    expect(nativeCalls).toEqual(['start front']);
  });

  test('a preview that is removed at once never starts the camera', async () => {
    render(createPreview()).unmount();
    await act(async () => {});

    expect(nativeCalls).toEqual([]);
  });

  test('a camera that fails to open reports its error', async () => {
    VisionCamera.createCameraSession = () => Promise.reject(new Error('No camera'));

    await startCamera();

    expect(handlers.onError).toHaveBeenCalledWith(new Error('No camera'));
  });

  test('losing the camera to another app is an interruption', async () => {
    await startCamera();

    sessions[0].interruptions.emit('video-device-in-use-by-another-client');

    expect(handlers.onInterrupted).toHaveBeenCalledTimes(1);
  });

  test('a call banner is an interruption', async () => {
    await startCamera();

    phoneCalls.emit();

    expect(handlers.onInterrupted).toHaveBeenCalledTimes(1);
  });

  test('the camera stays open until its clip is written', async () => {
    await startCamera();
    await services.clipRecorder.startRecording('file:///clip.mp4', 8000);
    await updatePreview({ isActive: false });

    nativeCalls.push('clip written');
    await act(async () => nativeRecorder.reportFinished());

    expect(nativeCalls).toEqual(['start front', 'clip written', 'dispose front']);
  });

  test('the picture covers a square parent in the shape of a frame', async () => {
    await startCamera();

    const layout = { width: 360, height: 360 };
    fireEvent(screen.getByTestId('camera-preview'), 'layout', { nativeEvent: { layout } });

    const nativeView = screen.UNSAFE_getByType('NativePreviewView');
    expect(nativeView.props.style).toEqual({ width: 360, height: 640 });
  });
});

describe('pose source', () => {
  test('frames carry their capture time on the app clock', async () => {
    await startCamera();

    deliverFrame(createFrame({ timestamp: 70 }));
    clockMs = 900;
    deliverFrame(createFrame({ timestamp: 70.25 }));

    expect(poseFrames.map((frame) => frame.timeMs)).toEqual([500, 750]);
  });

  test('inference time is not part of the capture time', async () => {
    await startCamera();
    performance.now.mockReturnValueOnce(0).mockReturnValueOnce(40);

    deliverFrame(createFrame());

    expect(poseFrames[0].timeMs).toBe(460);
  });

  test('every frame reuses one input tensor', async () => {
    await startCamera();

    deliverFrame(createFrame());
    deliverFrame(createFrame());

    const [[[firstInput]], [[secondInput]]] = model.runSync.mock.calls;
    expect(secondInput).toBe(firstInput);
  });

  test('a frame that arrives after the camera is off is dropped', async () => {
    await startCamera();
    await updatePreview({ isActive: false });

    deliverFrame(createFrame());

    expect(poseFrames).toEqual([]);
  });

  test('a repeating frame error is reported once', async () => {
    await startCamera();

    deliverFrame(createFrame({ pixelFormat: 'unknown' }));
    deliverFrame(createFrame({ pixelFormat: 'unknown' }));

    expect(handlers.onError).toHaveBeenCalledTimes(1);
  });

  test.each(['rgb-bgra-8-bit', 'unknown'])('a frame in format %s is disposed', async (format) => {
    await startCamera();
    const frame = createFrame({ pixelFormat: format });

    deliverFrame(frame);

    expect(frame.dispose).toHaveBeenCalledTimes(1);
  });

  test('the model loads once', async () => {
    await Promise.all([services.poseSource.loadModel(), services.poseSource.loadModel()]);

    expect(loadTensorflowModel).toHaveBeenCalledTimes(1);
  });

  test('a failed model load can be retried', async () => {
    loadTensorflowModel.mockRejectedValueOnce(new Error('Out of memory'));

    await expect(services.poseSource.loadModel()).rejects.toThrow('Out of memory');
    await expect(services.poseSource.loadModel()).resolves.toBeUndefined();
  });

  test('a model with another input shape is refused', async () => {
    model.inputs[0].shape = [1, 192, 192, 3];

    await expect(services.poseSource.loadModel()).rejects.toThrow('float32[1,192,192,3]');
  });
});

describe('camera access', () => {
  test.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('the status %s reads as %s', (status, expectedPermission) => {
    VisionCamera.cameraPermissionStatus = status;

    expect(services.camera.getPermission()).toBe(expectedPermission);
  });

  test('a missing camera is not offered', async () => {
    expect(await services.camera.getAvailableFacings()).toEqual(['rear']);
  });
});
