import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import type { DetectedPunch } from './job';
import type { Sample } from './motion';

const STANDARD_GRAVITY = 9.80665;

/** A label marks full extension, and the detector reports on the way there. */
const LABEL_TOLERANCE_MS = 300;

const imuFileSchema = z.object({
  id: z.string(),
  sampleRateHz: z.number().positive(),
  wrist: z.string(),
  expectedPunchCount: z.int(),
  punches: z.array(z.object({ timeMs: z.number(), side: z.string() })).default([]),
  /** ax, ay, az in m/s², then gx, gy, gz in rad/s if there is a gyroscope. x is the forearm. */
  samples: z.array(z.array(z.number()).min(3)),
});

export type ImuRecording = Omit<z.infer<typeof imuFileSchema>, 'samples'> & { samples: Sample[] };

function readImuRecording(file: string): ImuRecording {
  const recording = imuFileSchema.parse(JSON.parse(fs.readFileSync(file, 'utf8')));
  const samples = recording.samples.map((row, index): Sample => [
    Math.round((index * 1000) / recording.sampleRateHz),
    Math.hypot(...row.slice(0, 3)) / STANDARD_GRAVITY,
    row[3] ?? 0,
  ]);
  return { ...recording, samples };
}

export function readImuRecordings(directory: string): ImuRecording[] {
  const fileNames = fs.readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  if (fileNames.length === 0) throw new Error(`No .json recording in ${directory}`);
  return fileNames.sort().map((fileName) => readImuRecording(path.join(directory, fileName)));
}

/** Counts the labels that have a detection near in time, with the phase that their side implies. */
export function countMatchedLabels(recording: ImuRecording, detected: DetectedPunch[]): number {
  return recording.punches.filter((label) => {
    const expectedPhase = label.side === recording.wrist ? 'extend' : 'retract';
    return detected.some(
      ({ timeMs, phase }) =>
        phase === expectedPhase && Math.abs(timeMs - label.timeMs) <= LABEL_TOLERANCE_MS,
    );
  }).length;
}
