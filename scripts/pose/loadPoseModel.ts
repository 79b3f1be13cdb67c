import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import { INPUT_CHANNEL_COUNT, INPUT_SIZE } from '@/lib/pose/constants';

export type RunInference = (input: ArrayBuffer) => Promise<ArrayBuffer[]>;

export const POSE_MODEL_PATH = require.resolve('@mediapipe/pose/pose_landmark_full.tflite');

/** The build without relaxed SIMD, whose results are the same on every processor and Node release. */
const WASM_LOADER_PATH = require.resolve('@litertjs/core/wasm/litert_wasm_compat_internal.js');
const INPUT_SHAPE = [1, INPUT_SIZE, INPUT_SIZE, INPUT_CHANNEL_COUNT];

/** LiteRT.js targets browsers: it loads its Emscripten script through a web worker's globals. */
function defineWorkerGlobals(): void {
  const importScripts = (scriptPath: string): void => {
    const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
    const runScript = compileFunction(source, ['require', '__dirname']);
    Object.assign(globalThis, { ModuleFactory: runScript(require, path.dirname(scriptPath)) });
  };
  // Emscripten's start-up log would otherwise mix with the output of the command.
  const Module = { print: () => {}, printErr: () => {} };
  Object.assign(globalThis, { self: globalThis, importScripts, Module });
}

/** `loadLiteRt` always looks for WebGPU, which Node lacks, and warns with a stack trace. */
async function loadLiteRtSilently(): Promise<void> {
  const { warn } = console;
  console.warn = () => {};
  try {
    await loadLiteRt(WASM_LOADER_PATH);
  } finally {
    console.warn = warn;
  }
}

/** Loads the model that the app ships. LiteRT allows one call for each process. */
export async function loadPoseModel(): Promise<RunInference> {
  defineWorkerGlobals();
  await loadLiteRtSilently();
  const model = await loadAndCompile(readFileSync(POSE_MODEL_PATH), { accelerator: 'wasm' });

  return async (input) => {
    const inputTensor = new Tensor(new Float32Array(input), INPUT_SHAPE);
    const outputTensors = await model.run([inputTensor]);
    const outputs = outputTensors.map((tensor) => tensor.toTypedArray().buffer as ArrayBuffer);
    [inputTensor, ...outputTensors].forEach((tensor) => tensor.delete());
    return outputs;
  };
}
