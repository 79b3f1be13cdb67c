export const settings = {
  overline: 'Senbon 千本',
  groups: {
    practice: 'Sessions',
    watch: 'Watch',
    display: 'Display',
    data: 'Your data',
    about: 'About',
  },
  goal: {
    title: 'Daily goal',
    message: 'A new goal applies from today. Past days are not affected.',
  },
  sounds: { title: 'Sounds', description: 'A tick for every punch' },
  voice: { title: 'Voice', description: 'Says the count every 10 punches' },
  camera: { title: 'Default camera', front: 'Front', rear: 'Rear' },
  placementGuide: 'Placement guide',
  watch: {
    assistance: 'Watch assistance',
    assistanceDescription: 'Counts for up to 3 seconds when the camera loses a wrist',
    connection: 'Connection',
    linked: 'Linked',
    notLinked: 'Not linked',
    linkHelp: 'Open Senbon on your watch to link it',
  },
  system: 'System',
  appearance: { title: 'Appearance', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', en: 'English', ja: '日本語' },
  backupDescription: 'Export or import your records',
  diagnostics: {
    title: 'Diagnostics',
    description: 'Logs errors and session figures on this phone',
    footer:
      'The log is never sent automatically. It holds no video or body positions, and turning Diagnostics off deletes it.',
    empty: 'No events logged yet',
    export: 'Export log',
    eventCount: { one: '%{count} event', other: '%{count} events' },
  },
  version: 'Version',
  reset: {
    title: 'Reset all data',
    question: 'Reset all data?',
    message:
      'This deletes every session, title, clip and setting on this phone and cannot be undone. To keep your records, export a backup first.',
    confirm: 'Delete everything',
    failed: 'Some data could not be deleted. Restart Senbon, then reset again from Settings.',
  },
  notices: {
    title: 'Open-source notices',
    introduction: 'Senbon uses this open-source software. Choose an entry to read its licence.',
  },
  privacy: {
    title: 'Privacy and limits',
    heading: 'Your practice is private',
    summary: 'There is no account, advertising or tracking, and Senbon works without a network.',
    privacyHeading: 'Privacy',
    camera: {
      title: 'Camera',
      text: 'The picture is processed on this phone to follow your arms. Body positions are not stored, and the microphone is never used.',
    },
    clips: {
      title: 'Clips',
      text: 'The first few punches of a session are saved as a silent clip of up to 8 seconds. Clips are never uploaded and are left out of cloud backups.',
    },
    sharing: {
      title: 'Sharing',
      text: 'Senbon uploads nothing. A share card, a backup or the diagnostics log goes only where you choose to send it.',
    },
    deletion: {
      title: 'Deleting',
      text: 'You can delete any session or clip, or reset all data in Settings. Removing the app also removes your records.',
    },
    limitsHeading: 'Limits',
    purpose: {
      title: 'A counter and a log',
      text: 'Senbon counts alternating straight punches and keeps the record. It does not judge technique, force, rank or competitive ability. Titles mark totals and streaks only.',
    },
    accuracy: {
      title: 'A count can be wrong',
      text: 'Dim light, loose sleeves or another person in view can cause missed or extra counts. You can correct a session from the Calendar.',
    },
    safety: {
      title: 'Practise safely',
      text: 'Clear the space around you and stop if anything hurts. Senbon is no substitute for an instructor or for medical advice.',
    },
  },
};
