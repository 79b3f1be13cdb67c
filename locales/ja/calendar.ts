import type { calendar as english } from '../en/calendar';

export const calendar: typeof english = {
  overline: '稽古の記録',
  lifetime: '累計本数',
  currentStreak: '連続日数',
  bestStreak: '最長連続',
  today: '今日',
  chooseMonth: '月を選ぶ',
  previous: { month: '前の月', year: '前の年' },
  next: { month: '次の月', year: '次の年' },
  less: '少',
  more: '多',
  goalMet: '目標達成',
  dayTotal: '%{total} / %{goal}本',
  noSessions: 'この日の記録はありません',
  noSessionsToday: '今日の記録はまだありません',
  startSession: '稽古を始める',
  edited: '修正済み',
  sources: { camera: 'カメラ', watch: 'ウォッチ' },
  empty: {
    title: '記録がありません',
    message: '稽古をした日に色がつきます。',
  },
  weeks: {
    title: '週ごとの合計',
    period: '直近%{weekCount}週間',
    maximum: '最多 %{total}本',
    current: '今週 %{total}本',
    description: '%{date}の週：%{total}本',
  },
  detail: {
    title: '稽古の詳細',
    editedFrom: '修正済み・計測時は%{originalCount}本',
    time: '時刻',
    timeRange: '%{start}〜%{end}',
    source: '計測方法',
    cameras: { front: '前面カメラ', rear: '背面カメラ' },
  },
  edit: {
    action: '本数を修正',
    message: '計測時は%{originalCount}本でした。\n合計と連続日数も変わります。',
    field: '本数',
    errors: {
      empty: '本数を入力してください。',
      notWholeNumber: '120のように整数で入力してください。',
      outOfRange: '%{min}〜%{max}の範囲で入力してください。',
    },
  },
  delete: {
    action: '記録を削除',
    title: '削除しますか？',
    message:
      '合計から%{total}本が引かれます。\n獲得した称号は残ります。\nこの操作は取り消せません。',
    messageWithClip:
      'クリップも削除され、\n合計から%{total}本が引かれます。\n獲得した称号は残ります。\nこの操作は取り消せません。',
  },
};
