export const storage = {
  exportFailed:
    'The file could not be exported. Check that this phone has free space and try again.',
  exportRawData: 'Save a recovery file',
  rawDataExportFailed: 'The recovery file could not be created. Restart the phone and try again.',
  backup: {
    title: 'Backup',
    introduction:
      'Your records live only on this phone. Keep a backup somewhere else in case you lose or replace it.',
    sessions: 'Sessions',
    punches: 'Punches',
    titles: 'Titles',
    exportTitle: 'Save a copy',
    exportDescription: 'Sessions, titles and goals in one file',
    clipsExcluded: 'Clips are not included.',
    export: 'Export backup',
    exported: 'Backup file created. If you did not save or send it, export it again.',
    importTitle: 'Restore from a file',
    importDescription: 'Adds any sessions missing from this phone, after a preview',
    import: 'Import backup',
    setAsideTitle: 'Records set aside',
    setAsideDescription:
      'Senbon could not read some records, so a backup leaves them out. A recovery file keeps them for repair, but cannot be imported.',
  },
  preview: {
    title: 'Import this backup?',
    nothingNewTitle: 'No new sessions',
    message: 'Nothing on this phone is deleted, and no session is added twice.',
    dateRange: '%{firstDate} – %{lastDate}',
    noSessions: 'No sessions',
    newSessions: 'New sessions',
    newPunches: 'Punches in new sessions',
    presentSessions: 'Already on this phone',
    updatedSessions: 'Counts replaced by an edit',
    confirm: 'Add to my records',
  },
  imported: {
    title: 'Backup imported',
    added: {
      one: '%{count} session was added to your calendar.',
      other: '%{count} sessions were added to your calendar.',
    },
    noneAdded: 'Your records now hold everything in this backup.',
    unsavedTitle: 'Imported, but not saved yet',
    unsavedMessage:
      'The records could not be written to this phone. Keep the backup file, free up some space and choose Retry.',
  },
  refusal: {
    title: 'This file was not imported',
    unchanged: 'Your records have not changed.',
    chooseAnother: 'Choose another file',
    field: 'First problem found: %{fieldPath}',
    tooLarge: 'The file is larger than %{megabytes} MB, the limit for a backup.',
    unreadable:
      'The file could not be opened. If it is stored in the cloud, download it to this phone first.',
    truncated:
      'The file is cut off or damaged. Copy it to this phone again, or export a new backup. If you saved it from an editor, save it again as UTF-8.',
    foreign:
      'This is not a Senbon backup. Look for a file whose name starts with “senbon-backup”. If you saved that file from an editor, save it again as UTF-8.',
    newerVersion: 'A newer version of Senbon made this backup. Update the app, then import it.',
    invalid: 'The backup has a missing or impossible value. Use a copy that has not been edited.',
  },
  recovery: {
    unreadable: {
      title: 'Your records could not be opened',
      message:
        'This phone’s storage did not respond. Nothing has been changed. If trying again does not help, restart the phone.',
    },
    corrupt: {
      title: 'Some records are damaged',
      message:
        'Part of your practice log cannot be read. Nothing has been changed. Save a recovery file to keep a copy of all of it.',
    },
    newerVersion: {
      title: 'Your records need a newer Senbon',
      message:
        'A newer version of the app saved them. Nothing has been changed. Update Senbon to open them.',
    },
    continue: 'Continue with the rest',
    continueQuestion: 'Continue without some records?',
    continueMessage:
      'Records that cannot be read are set aside and left out of your calendar and totals. They stay on this phone, and you can save them later from Backup.',
    continueConfirm: 'Set aside and continue',
  },
  writeFailure: {
    title: 'Changes not saved',
    repeatedTitle: 'Still not saved',
    message: 'Don’t quit Senbon. Free up some space, then retry.',
    retry: 'Retry',
  },
};
