// Usage: npm run test:watch [-- <directory of IMU recordings>]
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { decodeWatchMessage } from '@/lib/watch/messages';

import { resolveArgumentPath, runCommand } from '../commandLine';
import { countMatchedLabels, readImuRecordings, type ImuRecording } from './imuRecordings';
import type { DetectedPunch, Job, JobResult } from './job';
import { synthesizeSamples } from './motion';
import { lintKotlinSources, parseSwiftSources, runKotlinCore, runSwiftCore } from './toolchains';
import { expandStep, readDetectorVectors, readScenarioVectors, SCENARIO_CLOCK } from './vectors';

/** Recordings whose count must be exact. The count of every other one is only reported. */
const REQUIRED_RECORDING_PATTERN = /^derived_|^negative_(applewatch_|pixelwatch_walk)/;

const detectorVectors = readDetectorVectors();
const scenarioVectors = readScenarioVectors();

function defineVectorTests({ recordings, scenarios }: JobResult): void {
  detectorVectors.forEach(({ name, expectedPhases }, index) =>
    test(name, () => {
      const phases = recordings[index]?.map(({ phase }) => phase);
      assert.deepEqual(phases, expectedPhases);
    }),
  );

  scenarioVectors.forEach(({ name, expected }, index) =>
    test(name, () => {
      const result = scenarios[index];
      const messages = result?.messages.map((text) => JSON.parse(text));
      const actual: Record<string, unknown> = { ...result, messages };
      const comparedEntries = Object.keys(expected).map((key) => [key, actual[key]]);
      assert.deepEqual(Object.fromEntries(comparedEntries), expected);
    }),
  );

  test("the phone's schema accepts every message that was sent", () => {
    const texts = scenarios.flatMap(({ messages }) => messages);
    assert.deepEqual(
      texts.map(decodeWatchMessage),
      texts.map((text) => JSON.parse(text)),
    );
  });
}

function defineRecordingTest(recording: ImuRecording, detected: DetectedPunch[]): void {
  const { id, expectedPunchCount } = recording;
  if (!REQUIRED_RECORDING_PATTERN.test(id)) return;
  test(`${id} gives ${expectedPunchCount} punches, each on the labelled side`, () => {
    assert.equal(detected.length, expectedPunchCount);
    assert.equal(countMatchedLabels(recording, detected), expectedPunchCount);
  });
}

runCommand(async () => {
  const imuDirectory = process.argv[2];
  const imuRecordings = imuDirectory ? readImuRecordings(resolveArgumentPath(imuDirectory)) : [];
  const job: Job = {
    ...SCENARIO_CLOCK,
    recordings: [
      ...detectorVectors.map(({ motion }) => synthesizeSamples(motion)),
      ...imuRecordings.map(({ samples }) => samples),
    ],
    scenarios: scenarioVectors.map(({ steps }) => steps.map(expandStep)),
  };
  const swiftResult = runSwiftCore(job);
  const kotlinResult = runKotlinCore(job);

  describe('Swift core', () => defineVectorTests(swiftResult));
  describe('Kotlin core', () => defineVectorTests(kotlinResult));
  test('both detectors give the same events for every recording', () =>
    assert.deepEqual(swiftResult.recordings, kotlinResult.recordings));
  test('the Swift of the watchOS app and of every module parses', parseSwiftSources);
  test('the Kotlin of the Wear OS app and of every module passes ktlint', lintKotlinSources);

  const reportRows = imuRecordings.map((recording, index) => {
    const detected = swiftResult.recordings[detectorVectors.length + index] ?? [];
    defineRecordingTest(recording, detected);
    return { id: recording.id, expected: recording.expectedPunchCount, detected: detected.length };
  });
  if (reportRows.length > 0) console.table(reportRows);
});
