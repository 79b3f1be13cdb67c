export const session = {
  loading: 'Getting ready',
  setup: {
    switchToFront: 'Switch to the front camera',
    switchToRear: 'Switch to the rear camera',
    placementGuide: 'Placement guide',
    holdProgress: 'Starting pose held',
    instructions: {
      enterView: { title: 'Step into view', detail: 'Stand 2–3 metres away' },
      stepBack: { title: 'Step back', detail: 'You are too close' },
      comeCloser: { title: 'Come closer', detail: 'You are too far away' },
      showWrists: { title: 'Show your hands', detail: 'Keep both in the picture' },
      takePose: { title: 'Left fist out', detail: 'Right fist at your waist' },
      holdPose: { title: 'Hold still', detail: 'Then punch with your right' },
    },
    checklist: {
      shoulders: 'Shoulders',
      wrists: 'Wrists',
      distance: 'Distance',
      met: '%{item}: ready',
      unmet: '%{item}: not ready',
    },
  },
  live: {
    count: 'Session count: %{count}',
    dayProgress: 'Today %{total} / %{goal}',
    duration: 'Time: %{duration}',
    pause: 'Pause',
    resume: 'Resume',
    end: 'End',
    tracking: {
      tracking: 'Tracking',
      resting: 'Resting',
      searching: 'Searching',
      bridging: 'Watch counting',
      lost: 'Out of view',
    },
    hints: {
      firstPunch: 'Punch with\nyour right',
      resting: 'Put a fist out\nto continue',
      returnToView: 'Step back\ninto view',
    },
    watch: { linked: 'Linked', notLinked: 'Not linked', label: 'Watch: %{state}' },
  },
  paused: {
    title: 'Paused',
    reasons: {
      user: 'The camera is off. To carry on, tap Resume, step back and put a fist out.',
      interruption: 'Your session was interrupted.\nEvery punch so far is kept.',
      idle: 'No punches for five minutes, so the camera was turned off.',
    },
  },
  celebration: { title: 'Goal reached!', detail: '%{goal} punches today' },
  nothingSaved: 'No punches were counted, so nothing was saved.',
  problems: {
    permissionDenied: {
      title: 'Camera access is off',
      message:
        'Senbon counts punches through the camera, on this phone only. Allow camera access in Settings. Your calendar and the watch counter work without it.',
    },
    noCamera: {
      title: 'No camera found',
      message:
        'Senbon could not find a camera on this device. Your calendar and the watch counter work without one.',
    },
    modelFailed: {
      title: 'The counter could not start',
      message:
        'The pose model did not load. Try again, or close other apps and reopen Senbon. Your records are not affected.',
    },
    cameraFailed: {
      title: 'The camera stopped',
      message: 'Another app may be using it. Close that app and try again.',
    },
  },
  openSettings: 'Open Settings',
  endSession: 'End session',
};
