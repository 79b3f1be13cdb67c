import { readFileSync } from 'node:fs';

import { decodeFrame, encodeFrame } from '@/dev/recordings/recordingFormat';
import { countPunches } from '@/scripts/countPunches';
import { readCorpus } from '@/scripts/evaluation/readCorpus';
import { scoreClip } from '@/scripts/evaluation/scoreClip';

const clips = readCorpus(`${__dirname}/../corpus/rendered`);

function readRows(recordingId: string): number[][] {
  return JSON.parse(readFileSync(`${__dirname}/../../dev/recordings/${recordingId}.json`, 'utf8'));
}

test.each([
  ['steady', 'woman_gi_rate2_baseline'],
  ['fast', 'man_polo_rate5_horse'],
  ['rest', 'man_gi_rate2_rest'],
  ['coveredLens', 'man_polo_covered'],
  ['long', 'man_polo_long_drift'],
  ['tooFar', 'man_gi_too_far'],
])('the landmarks of the recording "%s" give the labels of %s', (recordingId, clipId) => {
  const frames = readRows(recordingId).map(decodeFrame);
  const score = scoreClip(
    clips.find(({ id }) => id === clipId)!,
    countPunches(frames),
  );
  expect(score).toMatchObject({ missed: [], extra: [], hasArmingError: false });
});

test('a recorded row survives decoding and encoding', () => {
  const rows = readRows('coveredLens');
  expect(JSON.stringify(rows.map(decodeFrame).map(encodeFrame))).toBe(JSON.stringify(rows));
});
