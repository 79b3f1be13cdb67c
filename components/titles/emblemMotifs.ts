import type { TitleId } from '@/constants/titles';

/** Coordinates are relative to the emblem's centre. Everything beyond radius 42 is clipped. */
type MotifLayer = {
  path: string;
  /** Strokes `path`; without it `path` is filled by the even-odd rule. */
  strokeWidth?: number;
  /** Draws one copy of `path` for each SVG transform. */
  transforms?: string[];
};

const MIRRORED = ['scale(1 1)', 'scale(-1 1)'];

function getRotations(copyCount: number, prefix = ''): string[] {
  return Array.from({ length: copyCount }, (_, index) =>
    `${prefix} rotate(${(360 * index) / copyCount})`.trim(),
  );
}

function getCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Staggered rows of the seigaiha wave pattern, whose scales have radius 20. */
const WAVE_TRANSFORMS = [6, 16, 26, 36, 46, 56].flatMap((y, rowIndex) =>
  (rowIndex % 2 === 0 ? [-20, 20] : [-40, 0, 40]).map((x) => `translate(${x} ${y})`),
);

const STAR = 'M0-6Q1-1 6 0Q1 1 0 6Q-1 1-6 0Q-1-1 0-6Z';

export const EMBLEM_MOTIFS: Record<TitleId, MotifLayer[]> = {
  dewdrop: [
    {
      path: 'M0-33C4-21 17-11 17 2A17 17 0 0 1-17 2C-17-11-4-21 0-33ZM-11.5 0C-12.5 8-7 14 1 13.6C-5 11-9.5 7-11.5 0Z',
    },
    { path: 'M1.5 35C22 35 37 16 33-10C30 11 19 23 1.5 26Z', transforms: MIRRORED },
    { path: getCirclePath(25, -19, 3), transforms: MIRRORED },
  ],
  stream: [
    {
      path: 'M-33 3C-26-5-18-8-9-6C2-3.5 14 6 33-3C26 5 18 8 9 6C-2 3.5-14-6-33 3Z',
      transforms: ['translate(0 -16) scale(.9 1)', 'scale(1.1 1)', 'translate(0 16) scale(.9 1)'],
    },
    {
      path: getCirclePath(11, -25, 3.4) + getCirclePath(19.5, -24.5, 2),
      transforms: getRotations(2),
    },
  ],
  rapids: [
    {
      path: 'M-13-17C-13-28-4-36.5 8-35.1A36 36 0 0 1 34 12C35-4 26-21 11-24A13 13 0 1 1-13-17Z',
      transforms: getRotations(3),
    },
  ],
  waterfall: [
    {
      path: 'M-44-14H-27Q-15-14-15-2V14M-40-22H-25Q-6-22-6-3V9M-34-30H-23Q3-30 3-4V9M-26-38H-21Q12-38 12-5V13',
      strokeWidth: 4.5,
    },
    {
      path: 'M-36 27A9 9 0 0 1-20 24A9 9 0 0 1-10 19.5A10 10 0 0 1 8 19.5A9 9 0 0 1 18 24A9 9 0 0 1 35 27V44H-36Z',
    },
    {
      path:
        getCirclePath(23, 10, 3) +
        getCirclePath(29, 1, 2.2) +
        getCirclePath(21, -1, 1.6) +
        getCirclePath(-26, 11, 2.6) +
        getCirclePath(-31, 3, 1.8),
    },
  ],
  river: [
    { path: 'M-36-14L-17-30L-8-22L4-35L22-20L27-23L38-14Z' },
    { path: 'M-2-11C-22-5-20 1-12 6C-4 11-22 17-40 22L-32 32C-10 23 5 12-6 5C-14 0-15-5 0-11Z' },
    { path: 'M3-11C-10-5-8-1 0 4C14 13-4 27-27 36L-8 44C16 28 25 13 7 3C0-1-4-5 5-11Z' },
    { path: 'M8-11C1-6 4-3 12 1C31 11 22 28 0 44H22C40 24 39 8 19 0C11-3 6-6 10-11Z' },
  ],
  ocean: [
    {
      path: 'M-17.3-10A20 20 0 0 1 17.3-10M-11.6-8.1A14.2 14.2 0 0 1 11.6-8.1M-6.5-4.9A8.2 8.2 0 0 1 6.5-4.9',
      strokeWidth: 2.4,
      transforms: WAVE_TRANSFORMS,
    },
    { path: getCirclePath(0, -23, 10) },
  ],
  crescent: [
    { path: 'M0-32A32 32 0 1 0 32 0A25 25 0 1 1 0-32Z' },
    {
      path: getCirclePath(0, -6.4, 4.4),
      transforms: getRotations(3, 'translate(9 -9) rotate(45)'),
    },
  ],
  halfMoon: [
    { path: 'M0-31A31 31 0 0 1 0 31Z' },
    {
      path: 'M-5-24H-17.5M-5-16H-25M-5-8H-28.6M-5 0H-29.7M-5 8H-28.6M-5 16H-25M-5 24H-17.5',
      strokeWidth: 2.2,
    },
  ],
  fullMoon: [
    {
      path: 'M-28.8 3A29 29 0 1 1 26.5 11H8A5.5 5.5 0 0 0 8 22H18.5A29 29 0 0 1-25.3 14H-9A5.5 5.5 0 0 0-9 3Z',
    },
    { path: 'M-35 8.5H-9.5M8.5 16.5H31', strokeWidth: 5 },
  ],
  newMoon: [
    { path: getCirclePath(0, 0, 20.5) + getCirclePath(-1.2, 0, 17.4) },
    {
      path: STAR,
      transforms: getRotations(4).map((rotation) => `${rotation} translate(0 -30.5) scale(1.25)`),
    },
    { path: getCirclePath(21.5, -21.5, 2.6), transforms: getRotations(4) },
  ],
  hundredDayBloom: [
    {
      path: 'M-1.1-8L-1.6-16C-5-16.5-8-17-9-20C-13-21-14-26-11-28.5C-11.5-33-7-36-4-34.5C-2-38 2-38 4-34.5C7-36 11.5-33 11-28.5C14-26 13-21 9-20C8-17 5-16.5 1.6-16L1.1-8ZM0-19L-1.2-28L0-30L1.2-28Z',
      transforms: getRotations(6),
    },
    { path: getCirclePath(6.5, -11.3, 2.2), transforms: getRotations(6) },
    { path: getCirclePath(0, 0, 5.5) },
  ],
  fourSeasons: [
    { path: 'M0-42V42M-42 0H42', strokeWidth: 1.5 },
    // Clockwise from the top left: cherry blossom, sun, ginkgo leaf, snowflake.
    {
      path: 'M0-2C-5-5-5.5-10-2.2-13.5L0-11.3L2.2-13.5C5.5-10 5-5 0-2Z',
      transforms: getRotations(5, 'translate(-17 -16.5)'),
    },
    { path: getCirclePath(17, -17, 6) },
    { path: 'M0-9V-12', strokeWidth: 2.4, transforms: getRotations(8, 'translate(17 -17)') },
    {
      path: 'M1 13C0 5 2 2 13-1C12-7 7-11 1.8-11L0-4L-1.8-11C-7-11-12-7-13-1C-2 2-1 5-1 13Z',
      transforms: ['translate(17 17)'],
    },
    {
      path: 'M0 0V-12.5M-3.2-10L0-7L3.2-10',
      strokeWidth: 1.9,
      transforms: getRotations(6, 'translate(-17 17)'),
    },
  ],
};
