export const calendar = {
  overline: 'Your practice log',
  lifetime: 'Lifetime',
  currentStreak: 'Current streak',
  bestStreak: 'Best streak',
  today: 'Today',
  chooseMonth: 'Choose a month',
  previous: { month: 'Previous month', year: 'Previous year' },
  next: { month: 'Next month', year: 'Next year' },
  less: 'Less',
  more: 'More',
  goalMet: 'Goal met',
  dayTotal: '%{total} of %{goal}',
  noSessions: 'No sessions on this day',
  noSessionsToday: 'No sessions yet today',
  startSession: 'Start a session',
  edited: 'Edited',
  sources: { camera: 'Camera', watch: 'Watch' },
  empty: {
    title: 'No sessions yet',
    message: 'Each day you practise is shaded here.',
  },
  weeks: {
    title: 'Weekly totals',
    period: 'Last %{weekCount} weeks',
    maximum: 'Highest: %{total}',
    current: 'This week: %{total}',
    description: 'Week of %{date}: %{total}',
  },
  detail: {
    title: 'Session',
    editedFrom: 'Edited · counted as %{originalCount}',
    time: 'Time',
    timeRange: '%{start} – %{end}',
    source: 'Counted by',
    cameras: { front: 'Front camera', rear: 'Rear camera' },
  },
  edit: {
    action: 'Edit count',
    message:
      'Senbon counted %{originalCount}. Your totals and streaks follow the number you enter.',
    field: 'Punches',
    errors: {
      empty: 'Enter the number of punches.',
      notWholeNumber: 'Enter a whole number, such as 120.',
      outOfRange: 'Enter a number from %{min} to %{max}.',
    },
  },
  delete: {
    action: 'Delete session',
    title: 'Delete this session?',
    message:
      'Your totals will fall by %{total}. Titles you have earned stay. This cannot be undone.',
    messageWithClip:
      'Its clip will be deleted too, and your totals will fall by %{total}. Titles you have earned stay. This cannot be undone.',
  },
};
