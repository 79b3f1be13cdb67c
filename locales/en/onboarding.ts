export const onboarding = {
  next: 'Next',
  stepLabel: 'Step %{stepNumber} of %{stepCount}',
  guideTitle: 'Placement guide',
  placement: {
    title: 'Place your phone',
    message:
      'Stand it 2–3 m directly in front of you, slightly below waist height and tilted gently up, so it sees both shoulders and wrists.',
    distance: '2–3 m',
    waist: 'Waist height',
    tilt: 'Tilt up',
  },
  zeroPose: {
    title: 'Start from zero',
    message:
      'Face the phone with your left fist out and your right fist at your waist. Hold for a second; the next right punch counts as one.',
    leftFist: 'Left fist',
    leftPosition: 'out in front',
    rightFist: 'Right fist',
    rightPosition: 'at your waist',
  },
  privacy: {
    title: 'Kept on this phone',
    message:
      'Clips and records are never uploaded automatically. Senbon counts and keeps your log; it does not judge technique, force or rank.',
  },
  goal: {
    title: 'Set a daily goal',
    message: 'You can change it later in Settings.',
  },
  camera: {
    title: 'Count by camera',
    message:
      'Your phone will now ask for camera access. The camera is on only during a session, and no sound is recorded.',
    continue: 'Continue',
  },
  goalPicker: {
    label: 'Daily goal',
    unit: 'punches a day',
    decrease: 'Lower the goal',
    increase: 'Raise the goal',
    presets: 'Suggested goals',
    errors: {
      empty: 'Enter a goal from %{min} to %{max}.',
      notWholeNumber: 'Use a whole number, such as 150.',
      outOfRange: 'Choose from %{min} to %{max} punches.',
    },
  },
};
