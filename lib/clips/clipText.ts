import type { Clip } from '@/lib/history/types';
import type { Localization } from '@/lib/localization/createLocalization';

const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;

function getPartOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

export function getDefaultClipName(clip: Clip, { t }: Localization): string {
  return t(`clips.defaultName.${getPartOfDay(new Date(clip.createdAt).getHours())}`);
}

export function getClipName(clip: Clip, localization: Localization): string {
  return clip.label || getDefaultClipName(clip, localization);
}

export function formatClipTime(clip: Clip, { formatDate }: Localization): string {
  const createdAt = new Date(clip.createdAt);
  return `${formatDate(createdAt, 'medium')} · ${formatDate(createdAt, 'time')}`;
}

/** Tells clips of the same name apart for a screen reader. */
export function describeClip(clip: Clip, localization: Localization): string {
  return `${getClipName(clip, localization)}, ${formatClipTime(clip, localization)}`;
}

/** One decimal place, so that the text keeps its width. English and Japanese both use a point. */
export function formatSeconds(durationMs: number, { t }: Localization): string {
  return t('clips.seconds', { seconds: (durationMs / 1000).toFixed(1) });
}

export function formatOffset(offsetMs: number, localization: Localization): string {
  const magnitude = formatSeconds(Math.abs(offsetMs), localization);
  if (offsetMs === 0) return magnitude;
  return `${offsetMs > 0 ? '+' : '−'}${magnitude}`;
}

/** Decimal units, as both systems' storage settings use. */
export function formatByteCount(byteCount: number, { t }: Localization): string {
  const roundToTenths = (value: number): number => Math.round(value * 10) / 10;
  return byteCount < BYTES_PER_GIGABYTE
    ? t('clips.megabytes', { size: roundToTenths(byteCount / BYTES_PER_MEGABYTE) })
    : t('clips.gigabytes', { size: roundToTenths(byteCount / BYTES_PER_GIGABYTE) });
}
