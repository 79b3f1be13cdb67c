import { createFakeWatchBridge } from '@/dev/fakes/watchBridge';
import { createWatchLink } from '@/lib/watch/watchLink';

import phoneSessionVectors from './vectors/phoneSession.json';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startLink({ isLinked = true } = {}) {
  const clock = { getMonotonicMs: () => performance.now() };
  const watch = createFakeWatchBridge({ clock, isLinked, clockOffsetMs: 300_000 });
  const link = createWatchLink({ bridge: watch, clock, saveSession: jest.fn() });
  const commands = [];
  const punches = [];
  link.subscribeToCommands((command) => commands.push(command));
  link.subscribeToPunches((punch) => punches.push(punch));
  return {
    watch,
    link,
    commands,
    punches,
    stopLink: link.start(),
    /** Publishes 100 ms later, so that each state has its own time. */
    publishStatus(status, count = 0) {
      jest.advanceTimersByTime(100);
      link.publishSessionState({ status, count, isAssistEnabled: true });
    },
    getStates: () => watch.receivedMessages.filter((message) => message.type === 'sessionState'),
  };
}

function createCommandText(command, phoneTimeMs = performance.now()) {
  return JSON.stringify({ version: 1, type: 'command', command, phoneTimeMs });
}

describe('link state', () => {
  test('listeners receive each change once', () => {
    const { watch, link } = startLink({ isLinked: false });
    const listener = jest.fn();
    link.subscribeToLink(listener);

    [true, true, false].forEach(watch.setLinked);

    expect(listener.mock.calls).toEqual([[true], [false]]);
  });

  test('a watch that links during a session gets the current count', () => {
    const { watch, publishStatus, getStates } = startLink({ isLinked: false });
    publishStatus('active', 12);

    watch.setLinked(true);

    expect(getStates()).toMatchObject([{ status: 'active', count: 12 }]);
  });

  test('a phone app that starts tells the watch that no session runs', () => {
    expect(startLink().getStates()).toMatchObject([{ status: 'idle' }]);
  });
});

describe('session state', () => {
  test('only a change is sent', () => {
    const { publishStatus, getStates } = startLink();

    [1, 1, 2].forEach((count) => publishStatus('active', count));

    expect(getStates().map(({ count }) => count)).toEqual([0, 1, 2]);
  });

  test('a paused session is repeated every 2 s', () => {
    const { publishStatus, getStates } = startLink();
    publishStatus('paused');

    jest.advanceTimersByTime(6_000);

    expect(getStates().filter(({ status }) => status === 'paused')).toHaveLength(4);
  });

  test('Camera Setup is repeated, so that the watch keeps its sensors on', () => {
    const { publishStatus, getStates } = startLink();
    publishStatus('setup');

    jest.advanceTimersByTime(2_000);

    expect(getStates().filter(({ status }) => status === 'setup')).toHaveLength(2);
  });

  test('no timer runs after the session', () => {
    const { publishStatus } = startLink();

    ['active', 'idle'].forEach((status) => publishStatus(status));

    expect(jest.getTimerCount()).toBe(0);
  });

  test('no timer runs after the link stops', () => {
    const { publishStatus, stopLink } = startLink();
    publishStatus('active');

    stopLink();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('it has the fields that the watch vectors decode', () => {
    const vectorMessage = phoneSessionVectors[0].steps[0].message;

    const [state] = startLink().getStates();

    expect(Object.keys(state).sort()).toEqual(Object.keys(vectorMessage).sort());
  });
});

describe('commands', () => {
  test('Pause, Resume and End arrive', () => {
    const { watch, publishStatus, commands } = startLink();

    publishStatus('active');
    watch.emitCommand('pause');
    publishStatus('paused');
    watch.emitCommand('resume');
    publishStatus('active');
    watch.emitCommand('end');

    expect(commands).toEqual(['pause', 'resume', 'end']);
  });

  test('a duplicate is dropped', () => {
    const { watch, publishStatus, commands } = startLink();
    publishStatus('active');

    ['end', 'end'].forEach(watch.emitCommand);

    expect(commands).toEqual(['end']);
  });

  test('a Resume that had no effect can be pressed again after the next heartbeat', () => {
    const { watch, publishStatus, commands } = startLink();
    publishStatus('paused');
    watch.emitCommand('resume');
    jest.advanceTimersByTime(2_000);

    watch.emitCommand('resume');

    expect(commands).toEqual(['resume', 'resume']);
  });

  test('a command during Camera Setup is dropped', () => {
    const { watch, publishStatus, commands } = startLink();
    publishStatus('setup');

    watch.emitCommand('end');

    expect(commands).toEqual([]);
  });

  test('a Pause that arrives after the next resumption is dropped', () => {
    const { watch, publishStatus, commands } = startLink();
    publishStatus('active');
    const text = createCommandText('pause');
    ['paused', 'active'].forEach((status) => publishStatus(status));

    watch.emitMessage(text);

    expect(commands).toEqual([]);
  });

  test('an End that was pressed just before a pause arrives', () => {
    const { watch, publishStatus, commands } = startLink();
    publishStatus('active');
    const text = createCommandText('end');
    publishStatus('paused');

    watch.emitMessage(text);

    expect(commands).toEqual(['end']);
  });

  test('an End from the previous session is dropped', () => {
    const { watch, publishStatus, commands } = startLink();
    publishStatus('active');
    const text = createCommandText('end');
    ['idle', 'active'].forEach((status) => publishStatus(status));

    watch.emitMessage(text);

    expect(commands).toEqual([]);
  });

  test('a command that is more than 5 s late is dropped', () => {
    const { watch, publishStatus, commands } = startLink();
    publishStatus('active');
    const text = createCommandText('end');
    jest.advanceTimersByTime(5_001);

    watch.emitMessage(text);

    expect(commands).toEqual([]);
  });
});

describe('punch times', () => {
  test('a delayed punch has the phone time at which it was thrown', () => {
    const { watch, publishStatus, punches } = startLink();
    publishStatus('active');
    const timeMs = performance.now();
    const text = watch.createAssistMessage('R');
    jest.advanceTimersByTime(700);

    [text, text].forEach(watch.emitMessage);

    expect(punches).toEqual([{ side: 'R', timeMs }]);
  });

  test('a lost clock request is repeated at the next heartbeat', () => {
    const { watch, publishStatus, punches } = startLink();
    watch.dropNextMessage('clockRequest');
    publishStatus('active');

    watch.emitPunch('R');
    jest.advanceTimersByTime(2_000);
    watch.emitPunch('L');

    expect(punches).toMatchObject([{ side: 'L' }]);
  });
});
