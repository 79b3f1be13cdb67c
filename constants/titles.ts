export type TitleKind = 'total' | 'streak';

/**
 * `threshold` is lifetime punches for a total title and consecutive days for a streak title. The id
 * is stored with the user's records and selects the name and the emblem, so it never changes.
 */
export const TITLES = [
  { id: 'dewdrop', kind: 'total', threshold: 100, kanji: '露' },
  { id: 'stream', kind: 'total', threshold: 1_000, kanji: '小川' },
  { id: 'rapids', kind: 'total', threshold: 5_000, kanji: '早瀬' },
  { id: 'waterfall', kind: 'total', threshold: 10_000, kanji: '滝' },
  { id: 'river', kind: 'total', threshold: 50_000, kanji: '大河' },
  { id: 'ocean', kind: 'total', threshold: 100_000, kanji: '大海' },
  { id: 'crescent', kind: 'streak', threshold: 3, kanji: '三日月' },
  { id: 'halfMoon', kind: 'streak', threshold: 7, kanji: '半月' },
  { id: 'fullMoon', kind: 'streak', threshold: 14, kanji: '満月' },
  { id: 'newMoon', kind: 'streak', threshold: 30, kanji: '新月' },
  { id: 'hundredDayBloom', kind: 'streak', threshold: 100, kanji: '百日紅' },
  { id: 'fourSeasons', kind: 'streak', threshold: 365, kanji: '四季' },
] as const satisfies readonly { id: string; kind: TitleKind; threshold: number; kanji: string }[];

export type TitleDefinition = (typeof TITLES)[number];
export type TitleId = TitleDefinition['id'];
