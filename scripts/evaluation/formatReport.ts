import { formatPunch } from '../countPunches';
import type { CorpusClip } from './readCorpus';
import type { ClipScore } from './scoreClip';
import { summarizeScores } from './summarizeScores';

type ScoredClip = { clip: CorpusClip; score: ClipScore };

const COLUMN_TITLES = [
  'Clips',
  'Punches',
  'Matched',
  'Extra',
  'Arming errors',
  'Median ms',
  'P95 ms',
];

function formatRow(title: string, cells: (string | number | null)[]): string {
  const paddedCells = cells.map((cell, index) =>
    String(cell ?? '-').padStart(COLUMN_TITLES[index]!.length),
  );
  return [title.padEnd(10), ...paddedCells].join('  ');
}

function formatSummaryRow(title: string, scoredClips: ScoredClip[]): string {
  const summary = summarizeScores(scoredClips.map(({ score }) => score));
  return formatRow(title, [
    scoredClips.length,
    summary.labelCount,
    summary.matchedCount,
    summary.extraCount,
    summary.armingErrorCount,
    summary.medianLatencyMs,
    summary.p95LatencyMs,
  ]);
}

function formatErrors({ clip, score }: ScoredClip): string[] {
  return [
    ...(score.hasArmingError ? [clip.expectsArming ? 'did not arm' : 'must not arm'] : []),
    ...score.missed.map((punch) => `missed ${formatPunch(punch)}`),
    ...score.extra.map((punch) => `extra ${formatPunch(punch)}`),
  ].map((error) => `${clip.id}: ${error}`);
}

/** Every error, then a table with one row for each group. Latency is from full extension. */
export function formatReport(scoredClips: ScoredClip[]): string {
  const groups = [...new Set(scoredClips.map(({ clip }) => clip.group))].sort();
  return [
    ...scoredClips.flatMap(formatErrors),
    formatRow('Group', COLUMN_TITLES),
    ...groups.map((group) =>
      formatSummaryRow(
        group,
        scoredClips.filter(({ clip }) => clip.group === group),
      ),
    ),
    formatSummaryRow('Total', scoredClips),
  ].join('\n');
}
