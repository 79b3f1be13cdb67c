import fs from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../commandLine';
import type { Step } from './job';
import { synthesizeSamples, type SyntheticMotion } from './motion';

/** Every scenario starts at 00:15 on 2 January in Tokyo, when the UTC date is still 1 January. */
export const SCENARIO_CLOCK = {
  startTimeMs: Date.parse('2027-01-01T15:15:00.250Z'),
  timeZone: 'Asia/Tokyo',
};

type DetectorVector = { name: string; motion: SyntheticMotion; expectedPhases: string[] };

type VectorStep = Step & { message?: object; motion?: SyntheticMotion };

/** Only the properties that `expected` names are compared. */
type ScenarioVector = { name: string; steps: VectorStep[]; expected: Record<string, unknown> };

function readVectorFile<Vector>(fileName: string): Vector[] {
  const file = path.join(REPOSITORY_DIRECTORY, 'test/watch/vectors', fileName);
  return JSON.parse(fs.readFileSync(file, 'utf8'));
}

export function readDetectorVectors(): DetectorVector[] {
  return readVectorFile('detector.json');
}

export function readScenarioVectors(): ScenarioVector[] {
  return ['standalone.json', 'phoneSession.json'].flatMap(readVectorFile<ScenarioVector>);
}

/** Turns a vector's `message` into the text, and its `motion` into the samples, that runners take. */
export function expandStep({ message, motion, ...step }: VectorStep): Step {
  if (message) return { ...step, text: JSON.stringify(message) };
  if (motion) return { ...step, samples: synthesizeSamples(motion) };
  return step;
}
