import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { z } from 'zod';

import { resolveArgumentPath } from '../commandLine';
import type { Thresholds } from './summarizeScores';
import { EVERY_FRAME, type FrameSampling } from '../pose/frameSampling';

type EvaluateOptions = {
  directories: string[];
  /** Empty selects every group. */
  groups: string[];
  sampling: FrameSampling;
  workerCount: number;
  thresholds: Thresholds;
};

const USAGE = `Usage: npm run evaluate -- [options] <corpus directory>...
  --group <name>             Score only this group; repeatable
  --fps <rate>               Lower the frame rate before inference
  --drop-rate <0..1>         Drop frames at random before inference
  --seed <integer>           Seed of the dropped frames (default 1)
  --jobs <count>             Parallel processes (default: one for each core)
Thresholds, each of which makes the exit code 1 when it is not met:
  --min-matched-percent <percent>
  --max-missed <count>
  --max-extra <count>
  --max-arming-errors <count>
  --max-median-latency <ms>
  --max-p95-latency <ms>`;

const numberSchema = z.coerce.number();
const countSchema = numberSchema.int().nonnegative().optional();
const numericOptionsSchema = z.object({
  fps: numberSchema.positive().optional(),
  'drop-rate': numberSchema.min(0).lt(1).default(EVERY_FRAME.dropRate),
  seed: numberSchema.int().default(EVERY_FRAME.seed),
  jobs: numberSchema.int().positive().default(availableParallelism()),
  'min-matched-percent': numberSchema.min(0).max(100).optional(),
  'max-missed': countSchema,
  'max-extra': countSchema,
  'max-arming-errors': countSchema,
  'max-median-latency': numberSchema.optional(),
  'max-p95-latency': numberSchema.optional(),
});

export function parseEvaluateArguments(args: string[]): EvaluateOptions {
  const numericOptions = Object.fromEntries(
    Object.keys(numericOptionsSchema.shape).map((name) => [name, { type: 'string' } as const]),
  );
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      ...numericOptions,
      group: { type: 'string', multiple: true },
      help: { type: 'boolean' },
    },
  });
  if (values.help || positionals.length === 0) throw new Error(USAGE);

  const { data, error } = numericOptionsSchema.safeParse(values);
  if (error) {
    const lines = error.issues.map((issue) => `--${issue.path.join()}: ${issue.message}`);
    throw new Error(lines.join('\n'));
  }
  return {
    directories: positionals.map(resolveArgumentPath),
    groups: values.group ?? [],
    sampling: {
      maxFramesPerSecond: data.fps ?? null,
      dropRate: data['drop-rate'],
      seed: data.seed,
    },
    workerCount: data.jobs,
    thresholds: {
      minMatchedPercent: data['min-matched-percent'],
      maxMissed: data['max-missed'],
      maxExtra: data['max-extra'],
      maxArmingErrors: data['max-arming-errors'],
      maxMedianLatencyMs: data['max-median-latency'],
      maxP95LatencyMs: data['max-p95-latency'],
    },
  };
}
