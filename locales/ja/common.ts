import type { common as english } from '../en/common';

export const common: typeof english = {
  back: '戻る',
  cancel: 'キャンセル',
  close: '閉じる',
  delete: '削除',
  done: '完了',
  loading: '読み込み中',
  retry: 'もう一度試す',
  save: '保存',
  punches: { one: '%{count}本', other: '%{count}本' },
  days: { one: '%{count}日', other: '%{count}日' },
  tabs: {
    Practice: '稽古',
    Calendar: 'カレンダー',
    Titles: '称号',
    Clips: 'クリップ',
    Settings: '設定',
  },
  crash: {
    title: '問題が発生しました',
    message: 'この画面を表示できませんでした。\n記録はこの端末に残っています。',
  },
};
