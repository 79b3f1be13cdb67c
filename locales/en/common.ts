export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading',
  retry: 'Try again',
  save: 'Save',
  punches: { one: '%{count} punch', other: '%{count} punches' },
  days: { one: '%{count} day', other: '%{count} days' },
  tabs: {
    Practice: 'Practice',
    Calendar: 'Calendar',
    Titles: 'Titles',
    Clips: 'Clips',
    Settings: 'Settings',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Senbon could not show this screen. Your records are still on this phone.',
  },
};
