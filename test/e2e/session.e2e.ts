import { test } from './support/test';

/**
 * Opens the camera on a paused clock, so that a state of a second or two can be captured. Returns
 * the function that runs the replay for `durationMs` and captures the screen.
 */
async function openCamera({ app, page }, scenario) {
  await page.clock.install();
  await app.open(scenario);
  await app.expectText(app.t('practice.start'));
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await app.pressButton(app.t('practice.start'));

  return async (durationMs, name, expectedText) => {
    // The replay seeks the video to its own position, so the video needs no speed of its own.
    await page.evaluate(() =>
      document.querySelectorAll('video').forEach((video) => (video.playbackRate = 0)),
    );
    await page.clock.runFor(durationMs);
    await app.expectText(expectedText);
    await app.capture(name, { isClockPaused: true });
  };
}

test('setup guides the user into the zero pose', async ({ app, page }) => {
  const captureAfter = await openCamera({ app, page }, { history: 'months' });
  await app.expectText(app.t('session.setup.instructions.enterView.title'));
  await captureAfter(600, 'setup-pose', app.t('session.setup.instructions.takePose.title'));
  await captureAfter(1300, 'setup-hold', app.t('session.setup.instructions.holdPose.title'));
  await captureAfter(900, 'live-armed', app.t('session.live.hints.firstPunch'));
  await page.clock.runFor(800);
  await app.pressButton(app.t('session.live.end'));
  await captureAfter(1000, 'summary-short', app.t('summary.pace.tooShort'));
});

test('setup names what is wrong with the position', async ({ app, page }) => {
  const captureAfter = await openCamera({ app, page }, { history: 'empty', recording: 'tooFar' });
  await app.expectText(app.t('session.setup.instructions.enterView.title'));
  await captureAfter(1500, 'setup-too-far', app.t('session.setup.instructions.comeCloser.title'));
  await app.runAction('Hide or show the person');
  await captureAfter(1000, 'setup-nobody', app.t('session.setup.instructions.enterView.title'));
});

test('a live session shows each tracking state', async ({ app, page }) => {
  const captureAfter = await openCamera(
    { app, page },
    { history: 'months', recording: 'rest', watch: 'linked' },
  );
  await app.expectText(app.t('session.setup.instructions.enterView.title'));
  await captureAfter(6700, 'live-counting', '7');
  await captureAfter(4000, 'live-resting', app.t('session.live.tracking.resting'));
  await page.clock.runFor(8000);
  await app.runAction('Hide or show the person');
  await captureAfter(600, 'live-bridging', app.t('session.live.tracking.bridging'));
  await captureAfter(3000, 'live-lost', app.t('session.live.hints.returnToView'));
  await app.runAction('Incoming call');
  await captureAfter(1200, 'live-interrupted', app.t('session.paused.reasons.interruption'));
  await app.pressButton(app.t('session.live.end'));
  await captureAfter(1000, 'summary', app.t('common.save'));
  // Discard is disabled at first, on a timer.
  await page.clock.runFor(1000);
  await app.pressButton(app.t('summary.discard.action'));
  await captureAfter(1000, 'summary-discard', app.t('summary.discard.title'));
});

test('the goal is celebrated', async ({ app, page }) => {
  const captureAfter = await openCamera({ app, page }, { history: 'empty', recording: 'long' });
  await app.expectText(app.t('session.setup.instructions.enterView.title'));
  await captureAfter(37_400, 'live-celebration', app.t('session.celebration.title'));
  await app.pressButton(app.t('session.live.pause'));
  await captureAfter(3000, 'live-paused', app.t('session.paused.reasons.user'));
  await app.pressButton(app.t('session.live.end'));
  await captureAfter(1000, 'summary-new-title', app.t('titles.names.dewdrop'));
});

test('five digits fit', async ({ app, page }) => {
  const captureAfter = await openCamera({ app, page }, { history: 'fiveDigits' });
  await app.expectText(app.t('session.setup.instructions.enterView.title'));
  await page.clock.runFor(15_000);
  await app.runAction('Skip 10,000 punches');
  await captureAfter(200, 'live-five-digits', '10,020');
  await app.runAction('Skip five minutes');
  await captureAfter(500, 'live-idle', app.t('session.paused.reasons.idle'));
  await app.pressButton(app.t('session.live.end'));
  await captureAfter(1000, 'summary-five-digits', app.t('common.save'));
});

test('setup works with the rear camera', async ({ app, page }) => {
  const captureAfter = await openCamera({ app, page }, { history: 'months' });
  await app.pressButton(app.t('session.setup.switchToRear'));
  await captureAfter(1900, 'setup-rear', app.t('session.setup.instructions.holdPose.title'));
});

test('toasts explain a skipped clip and an empty session', async ({ app, page }) => {
  const captureAfter = await openCamera({ app, page }, { history: 'empty', clips: 'lowStorage' });
  await app.expectText(app.t('session.setup.instructions.enterView.title'));
  await captureAfter(2900, 'live-low-storage', app.t('clips.lowStorage'));
  await app.pressButton(app.t('session.live.end'));
  await captureAfter(1000, 'practice-nothing-saved', app.t('session.nothingSaved'));
});

test('the summary lists several new titles', async ({ app, page }) => {
  const captureAfter = await openCamera({ app, page }, { history: 'empty' });
  await app.expectText(app.t('session.setup.instructions.enterView.title'));
  await page.clock.runFor(15_000);
  await app.runAction('Skip 1,000 punches');
  await app.pressButton(app.t('session.live.end'));
  await captureAfter(1000, 'summary-several-titles', app.t('titles.names.stream'));
});

test('the model is loading', async ({ app, page }) => {
  const captureAfter = await openCamera({ app, page }, { history: 'empty', model: 'slow' });
  await captureAfter(500, 'session-loading', app.t('session.loading'));
});

for (const [problem, scenario] of [
  ['permissionDenied', { camera: 'denied' }],
  ['noCamera', { camera: 'missing' }],
  ['cameraFailed', { camera: 'failing' }],
  ['modelFailed', { model: 'failing' }],
] as const) {
  test(`Start explains ${problem}`, async ({ app }) => {
    await app.open({ history: 'empty', ...scenario });
    await app.pressButton(app.t('practice.start'));
    await app.expectText(app.t(`session.problems.${problem}.title`));
    await app.capture(`session-${problem}`);
  });
}
