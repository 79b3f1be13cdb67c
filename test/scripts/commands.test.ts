import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { parseEvaluateArguments } from '@/scripts/evaluation/parseEvaluateArguments';
import { readCorpus } from '@/scripts/evaluation/readCorpus';

const CORPUS_DIRECTORY = path.join(__dirname, '..', 'corpus', 'rendered');

/** Runs the command as npm does when it is typed in the corpus directory, with no ffmpeg in PATH. */
function runCount(videoName: string) {
  const scriptPath = path.join(__dirname, '..', '..', 'scripts', 'count.ts');
  return spawnSync(process.execPath, ['--import', 'tsx', scriptPath, '--json', videoName], {
    encoding: 'utf8',
    env: { ...process.env, PATH: '', INIT_CWD: CORPUS_DIRECTORY },
  });
}

describe('count', () => {
  test('names a missing video in one line, relative to the directory of the user', () => {
    expect(runCount('千本 missing.mp4')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: `No such video file: ${path.join(CORPUS_DIRECTORY, '千本 missing.mp4')}\n`,
    });
  });

  test('asks for ffmpeg in one line when it is missing', () => {
    expect(runCount('empty_room.mp4')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: 'Cannot run ffmpeg. Install ffmpeg 5.1 or later and add it to PATH.\n',
    });
  });
});

describe('evaluate', () => {
  test('reads the sampling options', () => {
    const { sampling } = parseEvaluateArguments([
      '--fps',
      '15',
      '--drop-rate',
      '0.2',
      '--seed',
      '7',
      'corpus',
    ]);
    expect(sampling).toEqual({ maxFramesPerSecond: 15, dropRate: 0.2, seed: 7 });
  });

  test('names an option whose value is out of range', () => {
    expect(() => parseEvaluateArguments(['--drop-rate', '20', 'corpus'])).toThrow('--drop-rate');
  });

  test('prints the usage without a directory', () => {
    expect(() => parseEvaluateArguments([])).toThrow('Usage:');
  });

  test('refuses a directory without a manifest', () => {
    expect(() => readCorpus(__dirname)).toThrow(`No manifest.json in ${__dirname}`);
  });
});
