import type { clips as english } from '../en/clips';

export const clips: typeof english = {
  title: 'クリップ',
  overline: '最初の4本の記録',
  count: { one: '%{count}件のクリップ', other: '%{count}件のクリップ' },
  spaceUsed: '%{size} 使用中',
  megabytes: '%{size} MB',
  gigabytes: '%{size} GB',
  seconds: '%{seconds}秒',
  defaultName: { morning: '朝の稽古', afternoon: '昼の稽古', evening: '夜の稽古' },
  playClip: 'クリップを再生：%{clip}',
  fileMissing: '動画がありません',
  lowStorage: '空き容量が200 MB未満のため、今回はクリップを保存しません。',
  empty: {
    title: 'クリップは\nまだありません',
    message: '最初の4本を自動で撮影します。\n音声は録音せず、\nこの端末にだけ保存します。',
  },
  single: {
    title: 'あと1件で比較できます',
    message: '次の稽古を終えると、\n2つを並べて見られます。',
  },
  selection: {
    select: '比較用に選択：%{clip}',
    hint: '2つ選ぶと、並べて比較できます。',
    pickSecond: 'もう1つ選択',
    clear: '選択を解除',
  },
  options: { open: 'メニュー：%{clip}', rename: '名前を変更', delete: 'クリップを削除' },
  rename: {
    title: '名前を変更',
    field: '名前',
    tooLong: '%{limit}文字以内で入力してください。',
  },
  deletion: {
    title: '削除しますか？',
    message: '削除した動画は元に戻せません。\n稽古の記録と本数は残ります。',
  },
  playback: {
    play: '再生',
    pause: '一時停止',
    restart: '最初に戻る',
    halfSpeed: '0.5倍速',
    position: '再生位置',
    missingTitle: '動画が見つかりません',
    missingMessage: 'ファイルがこの端末にありません。\n稽古の記録と本数は残っています。',
    failedTitle: '動画を再生できません',
    failedMessage:
      'ファイルが壊れているようです。\n何度試しても再生できないときは、\nクリップ一覧から削除できます。',
  },
  compare: {
    title: '比較',
    offsetHint: '＋と－で突きのタイミングを調整できます。',
    unaligned: '突きのないクリップがあるため、先頭でそろえています。',
    earlier: { left: '左のクリップを早める', right: '右のクリップを早める' },
    later: { left: '左のクリップを遅らせる', right: '右のクリップを遅らせる' },
  },
};
