import modelAssetId from '@mediapipe/pose/pose_landmark_full.tflite';
import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';

import { INPUT_CHANNEL_COUNT, INPUT_SIZE } from '@/lib/pose/constants';

const EXPECTED_INPUT = `float32[1,${INPUT_SIZE},${INPUT_SIZE},${INPUT_CHANNEL_COUNT}]`;

export async function loadPoseModel(): Promise<TfliteModel> {
  // fast-tflite cannot open an Android resource, so expo-asset copies the model to a file.
  const { localUri } = await Asset.fromModule(modelAssetId).downloadAsync();
  if (!localUri) throw new Error('The pose model asset has no localUri.');

  // No delegates: fast-tflite does not fall back to the CPU when one fails.
  const model = await loadTensorflowModel({ url: localUri }, []);

  // runSync silently ignores an input of the wrong size.
  const input = model.inputs.map(({ dataType, shape }) => `${dataType}[${shape}]`).join();
  if (input !== EXPECTED_INPUT) {
    throw new Error(`The pose model's input is ${input}; expected ${EXPECTED_INPUT}.`);
  }
  return model;
}
