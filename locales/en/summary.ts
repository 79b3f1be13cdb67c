export const summary = {
  title: 'Session complete',
  goalMet: 'Daily goal met',
  goalProgress: 'Daily goal: %{total} of %{goal}',
  duration: 'Duration',
  punchesPerMinute: 'Punches / min',
  fromWatch: 'From watch',
  pace: {
    title: 'Pace',
    description: 'Punches in each part of the session: %{counts}',
    tooShort: 'Too short to show a pace',
    notRecorded: 'No pace was recorded for this session',
  },
  shareCard: 'Share card',
  discard: {
    action: 'Discard session',
    title: 'Discard this session?',
    message: {
      one: 'Its %{count} punch will not be saved. This cannot be undone.',
      other: 'Its %{count} punches will not be saved. This cannot be undone.',
    },
    messageWithClip: {
      one: 'Its %{count} punch and its clip will not be saved. This cannot be undone.',
      other: 'Its %{count} punches and its clip will not be saved. This cannot be undone.',
    },
    confirm: 'Discard',
  },
};
