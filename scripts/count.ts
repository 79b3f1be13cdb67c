/** `npm run count -- [--json] <video>` counts the punches in a video as the app would. */
import { parseArgs } from 'node:util';

import { resolveArgumentPath, runCommand } from './commandLine';
import { countPunches, formatPunch, formatSeconds, type CountResult } from './countPunches';
import { extractPoseFrames } from './pose/extractPoseFrames';
import { EVERY_FRAME } from './pose/frameSampling';
import { loadPoseModel } from './pose/loadPoseModel';

const USAGE = 'Usage: npm run count -- [--json] <video>';

function formatSummary({ armedAtMs, punches }: CountResult): string {
  if (armedAtMs === null) {
    return [
      'Punches: 0',
      'Counting never started. It needs the zero pose (left fist out, right fist at the waist)',
      'held for 1 s, with the shoulders spanning 12 to 30% of the width of an unmirrored video.',
    ].join('\n');
  }
  return [
    `Zero pose held at ${formatSeconds(armedAtMs)}`,
    ...punches.map((punch, index) => `${String(index + 1).padStart(5)}  ${formatPunch(punch)}`),
    `Punches: ${punches.length}`,
  ].join('\n');
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean' }, help: { type: 'boolean' } },
  });
  if (values.help || positionals.length !== 1) throw new Error(USAGE);

  const videoPath = resolveArgumentPath(positionals[0]!);
  const frames = await extractPoseFrames(videoPath, EVERY_FRAME, await loadPoseModel());
  const result = countPunches(frames);
  console.log(values.json ? JSON.stringify(result) : formatSummary(result));
});
