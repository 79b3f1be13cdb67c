import type { session as english } from '../en/session';

export const session: typeof english = {
  loading: '準備しています',
  setup: {
    switchToFront: '前面カメラに切り替える',
    switchToRear: '背面カメラに切り替える',
    placementGuide: '置き方ガイド',
    holdProgress: '構えの保持',
    instructions: {
      enterView: { title: '正面に立つ', detail: 'スマホから2〜3m離れて' },
      stepBack: { title: '下がって', detail: '近すぎます' },
      comeCloser: { title: '近づいて', detail: '遠すぎます' },
      showWrists: { title: '両手を見せて', detail: '両手が映るように' },
      takePose: { title: '左拳を前へ', detail: '右拳は腰に引いて' },
      holdPose: { title: 'そのまま', detail: '合図で右から突きます' },
    },
    checklist: {
      shoulders: '両肩',
      wrists: '両手首',
      distance: '距離',
      met: '%{item}：準備完了',
      unmet: '%{item}：未確認',
    },
  },
  live: {
    count: '今回の本数：%{count}',
    dayProgress: '今日 %{total} / %{goal}',
    duration: '時間：%{duration}',
    pause: '一時停止',
    resume: '再開',
    end: '終了',
    tracking: {
      tracking: '認識中',
      resting: '休憩中',
      searching: '探しています',
      bridging: 'ウォッチで計測',
      lost: '映っていません',
    },
    hints: {
      firstPunch: '右から突く',
      resting: '拳を出すと\n再開します',
      returnToView: 'カメラの前に\n戻ってください',
    },
    watch: { linked: '接続中', notLinked: '未接続', label: 'ウォッチ：%{state}' },
  },
  paused: {
    title: '一時停止中',
    reasons: {
      user: 'カメラはオフです。\n再開したら元の位置に戻り、\n拳を前へ出してください。',
      interruption: '稽古が中断されました。\nここまでの本数は残っています。',
      idle: '5分間突きがなかったため、\nカメラをオフにしました。',
    },
  },
  celebration: { title: '目標達成！', detail: '今日の目標 %{goal}本' },
  nothingSaved: '突きが0本だったため、\n保存しませんでした。',
  problems: {
    permissionDenied: {
      title: 'カメラが未許可です',
      message:
        '突きはこの端末の中だけで数えます。\n設定でカメラを許可してください。\nカレンダーとウォッチでの計測は、\n許可しなくても使えます。',
    },
    noCamera: {
      title: 'カメラがありません',
      message:
        '使えるカメラが見つかりません。\nカレンダーとウォッチでの計測は、\nカメラがなくても使えます。',
    },
    modelFailed: {
      title: '計測を始められません',
      message:
        '姿勢検出モデルを読み込めません。\nもう一度試すか、ほかのアプリを閉じて\nSenbonを開き直してください。\n記録に影響はありません。',
    },
    cameraFailed: {
      title: 'カメラが停止しました',
      message:
        'ほかのアプリが使用中のようです。\nそのアプリを閉じてから、\nもう一度お試しください。',
    },
  },
  openSettings: '設定を開く',
  endSession: '稽古を終了',
};
