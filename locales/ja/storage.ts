import type { storage as english } from '../en/storage';

export const storage: typeof english = {
  exportFailed:
    'ファイルを書き出せませんでした。端末の空き容量を確認して、もう一度お試しください。',
  exportRawData: '復旧用ファイルを保存',
  rawDataExportFailed:
    '復旧用ファイルを作成できませんでした。端末を再起動して、もう一度お試しください。',
  backup: {
    title: 'バックアップ',
    introduction:
      '記録はこの端末にしかありません。紛失や機種変更に備えて、別の場所にバックアップを保管してください。',
    sessions: '稽古の回数',
    punches: '累計の本数',
    titles: '称号',
    exportTitle: 'コピーを保存',
    exportDescription: '記録・称号・目標をまとめて保存',
    clipsExcluded: 'クリップは含まれません。',
    export: 'バックアップを書き出す',
    exported: 'ファイルを作成しました。保存や送信をしなかった場合は、もう一度書き出してください。',
    importTitle: 'ファイルから復元',
    importDescription: '内容を確認してから記録に追加',
    import: 'バックアップを読み込む',
    setAsideTitle: '読み取れなかった記録',
    setAsideDescription:
      'バックアップには含まれません。修復に備えて保存できますが、読み込みはできません。',
  },
  preview: {
    title: '読み込みますか？',
    nothingNewTitle: '新しい稽古はありません',
    message: 'この端末の記録は削除されず、同じ稽古が重複することもありません。',
    dateRange: '%{firstDate}〜%{lastDate}',
    noSessions: '稽古の記録なし',
    newSessions: '新しい稽古',
    newPunches: '新しい稽古の本数',
    presentSessions: '記録済みの稽古',
    updatedSessions: '修正後の本数に更新',
    confirm: '記録に追加',
  },
  imported: {
    title: '読み込みました',
    added: {
      one: '%{count}回の稽古を追加しました。',
      other: '%{count}回の稽古を追加しました。',
    },
    noneAdded: 'このバックアップの内容は、すべて記録に入っています。',
    unsavedTitle: '未保存の状態です',
    unsavedMessage:
      '読み込んだ記録を端末に書き込めませんでした。バックアップのファイルは残したまま、空き容量を増やして「再試行」を選んでください。',
  },
  refusal: {
    title: '読み込めませんでした',
    unchanged: '記録は変更されていません。',
    chooseAnother: '別のファイルを選ぶ',
    field: '最初に見つかった箇所：%{fieldPath}',
    tooLarge: 'ファイルがバックアップの上限（%{megabytes} MB）を超えています。',
    unreadable:
      'ファイルを開けませんでした。クラウドにある場合は、先にこの端末へダウンロードしてください。',
    truncated:
      'ファイルが途中で切れているか、壊れています。コピーし直すか、新しいバックアップを書き出してください。エディタで保存した場合は、UTF-8で保存し直してください。',
    foreign:
      'Senbonのバックアップではありません。名前が「senbon-backup」で始まるファイルを選んでください。エディタで保存した場合は、UTF-8で保存し直してください。',
    newerVersion:
      '新しいバージョンのSenbonで作られたバックアップです。アプリを更新してから読み込んでください。',
    invalid:
      'バックアップに欠けている値や不正な値があります。編集していないファイルを使ってください。',
  },
  recovery: {
    unreadable: {
      title: '記録を開けません',
      message:
        '端末のストレージから読み出せませんでした。記録は変更していません。もう一度試しても開けないときは、端末を再起動してください。',
    },
    corrupt: {
      title: '記録の一部が壊れています',
      message:
        '稽古の記録に読み取れない部分があります。記録は変更していません。復旧用ファイルを保存すると、すべての控えを残せます。',
    },
    newerVersion: {
      title: 'Senbonの更新が必要です',
      message:
        '記録は新しいバージョンのアプリで保存されています。記録は変更していません。Senbonを更新すると開けます。',
    },
    continue: '残りの記録で続ける',
    continueQuestion: '続けますか？',
    continueMessage:
      '読み取れない記録は、カレンダーや累計から除かれます。この端末には残るので、あとで「バックアップ」から保存できます。',
    continueConfirm: '除いて続ける',
  },
  writeFailure: {
    title: '保存できていません',
    repeatedTitle: 'まだ保存できません',
    message: 'アプリを終了せず、空き容量を増やしてください。',
    retry: '再試行',
  },
};
