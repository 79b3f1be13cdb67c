import type { share as english } from '../en/share';

export const share: typeof english = {
  title: 'シェアカード',
  preview: 'カードのプレビュー',
  punchesToday: { one: '今日の突き', other: '今日の突き' },
  streak: '%{count}日連続',
  wordmark: 'Senbon 千本',
  titlePicker: 'カードに載せる称号',
  noTitle: '称号なし',
  noTitlesYet: '称号を獲得すると、カードに載せられます。',
  action: 'シェア',
  failed: 'シェアできませんでした。\nもう一度お試しください。',
};
