import { parse } from 'expo-linking';

/** Each setting's values; the first is the default. A URL sets them as in `?camera=denied`. */
export const SCENARIO_OPTIONS = {
  history: ['stored', 'firstLaunch', 'empty', 'months', 'tenYears', 'fiveDigits', 'allTitles'],
  recording: ['steady', 'fast', 'rest', 'coveredLens', 'long', 'tooFar'],
  camera: ['working', 'undetermined', 'denied', 'missing', 'failing'],
  model: ['working', 'slow', 'failing'],
  storage: ['working', 'slow', 'unreadable', 'corrupt', 'unwritable'],
  clips: ['working', 'lowStorage', 'failingRecorder', 'missingFile', 'damagedFile'],
  watch: ['absent', 'linked'],
  picker: ['shown', 'hidden'],
} as const;

export type ScenarioKey = keyof typeof SCENARIO_OPTIONS;
export type Scenario = { [Key in ScenarioKey]: (typeof SCENARIO_OPTIONS)[Key][number] };

export const SCENARIO_KEYS = Object.keys(SCENARIO_OPTIONS) as ScenarioKey[];

export function parseScenario(url: string | null): Scenario {
  const query = (url && parse(url).queryParams) || {};
  const entries = SCENARIO_KEYS.map((key) => {
    const options: readonly string[] = SCENARIO_OPTIONS[key];
    return [key, options.find((option) => option === query[key]) ?? options[0]];
  });
  return Object.fromEntries(entries) as Scenario;
}

/** Only this scenario uses the browser's storage. The others never read or change what it holds. */
export function isPersistentScenario({ history, storage }: Scenario): boolean {
  return history === 'stored' && storage === 'working';
}
