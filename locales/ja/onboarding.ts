import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  next: '次へ',
  stepLabel: 'ステップ%{stepNumber}（全%{stepCount}）',
  guideTitle: '置き方ガイド',
  placement: {
    title: 'スマホを置く',
    message:
      '正面2〜3m、腰より少し低い位置に、\nやや上向きで置きます。\n両肩と両手首を映しましょう。',
    distance: '2〜3m',
    waist: '腰の高さ',
    tilt: 'やや上向き',
  },
  zeroPose: {
    title: 'ゼロの構えから',
    message:
      'スマホに向かって左拳を前に出し、\n右拳を腰に引いて1秒止めます。\n次の右の突きが1本目です。',
    leftFist: '左拳',
    leftPosition: '前に出す',
    rightFist: '右拳',
    rightPosition: '腰に引く',
  },
  privacy: {
    title: '記録はこの端末に',
    message:
      'クリップや記録は自動送信されません。\n本数を数えて記録するアプリで、\n技術・威力・段位は判定しません。',
  },
  goal: {
    title: '1日の目標を決める',
    message: 'あとで変更できます。',
  },
  camera: {
    title: 'カメラで数えます',
    message:
      '次に、カメラの使用許可を確認します。\nカメラが動くのは稽古中だけで、\n音声は録音しません。',
    continue: '続ける',
  },
  goalPicker: {
    label: '1日の目標',
    unit: '1日あたりの本数',
    decrease: '目標を減らす',
    increase: '目標を増やす',
    presets: '目標の候補',
    errors: {
      empty: '%{min}〜%{max}の数を入力してください。',
      notWholeNumber: '150のように整数で入力してください。',
      outOfRange: '%{min}〜%{max}本の範囲で選んでください。',
    },
  },
};
