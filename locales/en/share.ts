export const share = {
  title: 'Share card',
  preview: 'Card preview',
  punchesToday: { one: 'Punch today', other: 'Punches today' },
  streak: '%{count}-day streak',
  wordmark: 'Senbon 千本',
  titlePicker: 'Title on the card',
  noTitle: 'No title',
  noTitlesYet: 'Once you earn a title, you can add it here.',
  action: 'Share',
  failed: 'The card could not be shared. Try again.',
};
