/** Exports the iOS and Android release bundles to a temporary directory and checks them. */
import { readFileSync } from 'node:fs';

import { runCommand } from '../commandLine';
import { reportResults } from './reportResults';
import { withTemporaryDirectory } from '../withTemporaryDirectory';
import { type ExportedBundle, exportBundles, readExportedBundle } from './exportedBundle';
import { runFrameWorklet, SYNTHETIC_FRAME_COUNT } from './runFrameWorklet';

const PLATFORMS = ['ios', 'android'];
const MODEL_PATH = require.resolve('@mediapipe/pose/pose_landmark_full.tflite');
const FORBIDDEN_SOURCE = /^\/(dev|test|scripts|node_modules\/(expo-router|react-native-web))\//;

function checkBundle(bundle: ExportedBundle): Record<string, boolean> {
  const { sources } = bundle.sourceMap;
  const model = readFileSync(MODEL_PATH);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  forbiddenSources.forEach((source) => console.error(`Unexpected source: ${source}`));
  const poseFrames = runFrameWorklet(bundle);
  return {
    'starts from index.ts': sources.includes('/index.ts'),
    'includes the pose model': bundle.assetPaths.some((file) => readFileSync(file).equals(model)),
    'has no development, test or browser source': forbiddenSources.length === 0,
    'the frame worklet calls only worklets and emits poses':
      poseFrames.length === SYNTHETIC_FRAME_COUNT && poseFrames.some(({ pose }) => pose),
  };
}

runCommand(async () => {
  withTemporaryDirectory((outputDirectory) => {
    exportBundles(outputDirectory);
    for (const platform of PLATFORMS) {
      reportResults(platform, checkBundle(readExportedBundle(outputDirectory, platform)));
    }
  });
});
