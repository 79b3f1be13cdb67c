/** `npm run evaluate -- [options] <corpus directory>...` scores the counter on labelled clips. */
import { runCommand } from './commandLine';
import { countPunches } from './countPunches';
import { formatReport } from './evaluation/formatReport';
import { parseEvaluateArguments } from './evaluation/parseEvaluateArguments';
import { readCorpus } from './evaluation/readCorpus';
import { scoreClip } from './evaluation/scoreClip';
import { findViolations, summarizeScores } from './evaluation/summarizeScores';
import { loadPoseFrames } from './pose/loadPoseFrames';

runCommand(async () => {
  const { directories, groups, sampling, workerCount, thresholds } = parseEvaluateArguments(
    process.argv.slice(2),
  );
  const allClips = directories.flatMap(readCorpus);
  const unknownGroup = groups.find((group) => !allClips.some((clip) => clip.group === group));
  if (unknownGroup) throw new Error(`No clip belongs to the group "${unknownGroup}".`);
  const clips = allClips.filter((clip) => groups.length === 0 || groups.includes(clip.group));

  const videoPaths = clips.map((clip) => clip.videoPath);
  const framesByClip = await loadPoseFrames(videoPaths, sampling, workerCount);
  const scoredClips = clips.map((clip, index) => ({
    clip,
    score: scoreClip(clip, countPunches(framesByClip[index]!)),
  }));
  console.log(formatReport(scoredClips));

  const summary = summarizeScores(scoredClips.map(({ score }) => score));
  const violations = findViolations(summary, thresholds);
  if (violations.length > 0) throw new Error(violations.join('\n'));
});
