import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  overline: 'Senbon 千本',
  groups: {
    practice: '稽古',
    watch: 'ウォッチ',
    display: '表示',
    data: 'データ',
    about: 'このアプリについて',
  },
  goal: {
    title: '1日の目標',
    message: '今日から適用されます。\n過去の目標は変わりません。',
  },
  sounds: { title: '効果音', description: '突き1本ごとに音を鳴らす' },
  voice: { title: '音声', description: '10本ごとに読み上げる' },
  camera: { title: '最初に使うカメラ', front: '前面', rear: '背面' },
  placementGuide: '置き方ガイド',
  watch: {
    assistance: 'ウォッチで補助',
    assistanceDescription: '手首が映らない間も\n最長3秒まで数える',
    connection: '接続',
    linked: '接続中',
    notLinked: '未接続',
    linkHelp: 'ウォッチでSenbonを開いて接続',
  },
  system: '自動',
  appearance: { title: '外観', light: 'ライト', dark: 'ダーク' },
  language: { title: '言語', en: 'English', ja: '日本語' },
  backupDescription: '記録の書き出しと読み込み',
  diagnostics: {
    title: '診断ログ',
    description: 'エラーや稽古の数値を記録',
    footer:
      'ログが自動で送信されることはありません。映像や体の位置は含まれず、オフにすると削除されます。',
    empty: 'ログはまだありません',
    export: 'ログを書き出す',
    eventCount: { one: '%{count}件', other: '%{count}件' },
  },
  version: 'バージョン',
  reset: {
    title: 'すべてのデータをリセット',
    question: 'リセットしますか？',
    message:
      '記録、称号、クリップ、設定を\nすべて削除し、元には戻せません。\n記録を残すには、先に\nバックアップしてください。',
    confirm: 'すべて削除',
    failed:
      '一部のデータを削除できませんでした。Senbonを再起動し、設定からもう一度リセットしてください。',
  },
  notices: {
    title: 'ライセンス',
    introduction: 'Senbonは次のオープンソースを利用しています。項目を選ぶとライセンスを読めます。',
  },
  privacy: {
    title: 'プライバシーと注意',
    heading: '記録は端末の中だけ',
    summary: '登録も広告も追跡もありません。\nSenbonは通信なしで動きます。',
    privacyHeading: 'プライバシー',
    camera: {
      title: 'カメラ',
      text: '腕の動きを追うための映像は、この端末の中で処理します。体の位置は保存せず、マイクは使いません。',
    },
    clips: {
      title: 'クリップ',
      text: '稽古の最初の数本を、最長8秒の無音のクリップとして保存します。アップロードされることはなく、クラウドのバックアップにも含まれません。',
    },
    sharing: {
      title: '共有',
      text: 'Senbonは何もアップロードしません。シェアカード、バックアップ、診断ログは、自分で選んだ送り先にだけ渡ります。',
    },
    deletion: {
      title: '削除',
      text: '稽古の記録やクリップは個別に削除でき、設定からすべてリセットすることもできます。アプリを削除すると記録も消えます。',
    },
    limitsHeading: '注意事項',
    purpose: {
      title: '数えて記録するアプリです',
      text: 'Senbonは左右交互の突きを数えて記録します。技術、威力、段級位、競技力は判定しません。称号は累計の本数と連続日数だけを表します。',
    },
    accuracy: {
      title: '数え間違えることがあります',
      text: '暗い場所、ゆったりした袖、ほかの人の映り込みによって、本数がずれることがあります。本数はカレンダーから修正できます。',
    },
    safety: {
      title: '安全に稽古してください',
      text: '周りに十分な空間をとり、痛みを感じたら中止してください。Senbonは指導者や医師の助言に代わるものではありません。',
    },
  },
};
