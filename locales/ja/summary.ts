import type { summary as english } from '../en/summary';

export const summary: typeof english = {
  title: '稽古終了',
  goalMet: '1日の目標を達成',
  goalProgress: '1日の目標 %{total} / %{goal}本',
  duration: '時間',
  punchesPerMinute: '本 / 分',
  fromWatch: 'ウォッチ補完',
  pace: {
    title: 'ペース',
    description: '区間ごとの本数：%{counts}',
    tooShort: '時間が短いため\n表示できません',
    notRecorded: 'ペースの記録は\nありません',
  },
  shareCard: 'シェアカード',
  discard: {
    action: '記録を破棄',
    title: '破棄しますか？',
    message: {
      one: '今回の%{count}本は保存されません。\n元には戻せません。',
      other: '今回の%{count}本は保存されません。\n元には戻せません。',
    },
    messageWithClip: {
      one: '%{count}本とクリップは\n保存されません。\n元には戻せません。',
      other: '%{count}本とクリップは\n保存されません。\n元には戻せません。',
    },
    confirm: '破棄する',
  },
};
