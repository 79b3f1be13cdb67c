import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, setForeground } from '@/test/support/renderApp';
import {
  createPerson,
  getLiveCount,
  getPreview,
  getSpokenTexts,
  playFrames,
  startSession,
} from '@/test/support/session';

describe('camera setup', () => {
  test.each([
    ['nobody is in view', (person) => person.leaveView(1000), 0.18, 'Step into view'],
    ['the user is too close', (person) => person.stand(), 0.4, 'Step back'],
    ['the user is too far away', (person) => person.stand(), 0.08, 'Come closer'],
    ['the checklist is met', (person) => person.stand(), 0.18, 'Left fist out'],
  ])(
    'shows and speaks the next step when %s',
    async (_condition, createFrames, scale, instruction) => {
      const services = await renderApp();
      await pressButton('Start');

      await playFrames(services, createFrames(createPerson(services, { scale })));

      expect(screen.getByRole('heading', { name: instruction })).toBeOnTheScreen();
      expect(getSpokenTexts(services).at(-1)).toContain(instruction);
    },
  );

  test('arming has its own sound', async () => {
    const services = await renderApp();
    await startSession(services);
    expect(services.soundPlayer.play.mock.calls).toEqual([['armed']]);
  });

  test('the toggle switches from the default camera to the other', async () => {
    await renderApp({ records: { settings: { defaultCamera: 'rear' } } });
    await pressButton('Start');

    await pressButton('Switch to the front camera');

    expect(getPreview().props.facing).toBe('front');
  });

  test('a device with only a rear camera uses it', async () => {
    const services = await renderApp();
    services.camera.getAvailableFacings = async () => ['rear'];
    await pressButton('Start');
    expect(getPreview().props.facing).toBe('rear');
  });

  test('the camera is off while the placement guide is open', async () => {
    await renderApp();
    await pressButton('Start');
    await pressButton('Placement guide');
    expect(getPreview().props.isActive).toBe(false);
  });
});

describe('camera problems', () => {
  test('a model that fails to load shows its error and leaves the other tabs usable', async () => {
    const services = await renderApp();
    services.poseSource.loadModel = () => Promise.reject(new Error('Invalid model'));

    await pressButton('Start');
    expect(screen.getByText('The counter could not start')).toBeOnTheScreen();

    await pressButton('Back');
    await openTab('Titles');
    expect(screen.getByRole('heading', { name: 'Titles' })).toBeOnTheScreen();
  });

  test('a device without a camera says so', async () => {
    const services = await renderApp();
    services.camera.getAvailableFacings = async () => [];
    await pressButton('Start');
    expect(screen.getByText('No camera found')).toBeOnTheScreen();
  });

  test('granting the permission in the system settings continues to the setup', async () => {
    const services = await renderApp();
    services.camera.setPermission('denied');
    await pressButton('Start');

    await pressButton('Open Settings');
    await setForeground(services, true);

    expect(screen.getByText('Step into view')).toBeOnTheScreen();
  });

  test('a permission revoked while away still lets the session end and save', async () => {
    const services = await renderApp();
    await startSession(services, 3);
    await setForeground(services, false);
    services.camera.setPermission('denied');
    await setForeground(services, true);

    await pressButton('End session');
    await pressButton('Save');

    expect(screen.getByLabelText('Lifetime: 3')).toBeOnTheScreen();
  });

  test('a camera error keeps the count for a retry', async () => {
    const services = await renderApp();
    await startSession(services, 3);

    fireEvent(getPreview(), 'error', new Error('Camera in use'));
    await pressButton('Try again');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(getLiveCount()).toBe(3);
  });
});
