import { createEmitter } from '@/lib/createEmitter';
import type { Session } from '@/lib/history/types';

import { createClockSync } from './clockSync';
import { createCommandFilter } from './commandFilter';
import { createWatchSession, getPunchSide } from './conversions';
import { createDuplicateFilter } from './duplicateFilter';
import { decodeWatchMessage, encodeMessage } from './messages';
import type { AssistMessage, PhoneMessage, SessionDoneMessage } from './messages';
import type { PhoneSessionState, WatchBridge, WatchCommand, WatchPunch } from './types';

/** The watch leaves assisting mode after four missed heartbeats, so a dead phone frees it. */
const HEARTBEAT_INTERVAL_MS = 2_000;

type WatchLinkOptions = {
  bridge: WatchBridge;
  clock: { getMonotonicMs(): number };
  /** Resolves to true once the session is in storage, or is known there as saved or deleted. */
  saveSession(session: Session): Promise<boolean>;
};

export type WatchLink = {
  /** Starts receiving, and returns the function that stops. */
  start(): () => void;
  isLinked(): boolean;
  /** Reports changes only. */
  subscribeToLink(listener: (isLinked: boolean) => void): () => void;
  /** Reports each sensed punch once, in arrival order, while active with assistance on. */
  subscribeToPunches(listener: (punch: WatchPunch) => void): () => void;
  subscribeToCommands(listener: (command: WatchCommand) => void): () => void;
  /** Call on every change. The link repeats the state until its status is `idle`. */
  publishSessionState(state: PhoneSessionState): void;
};

/** The phone's side of the watch protocol. */
export function createWatchLink({ bridge, clock, saveSession }: WatchLinkOptions): WatchLink {
  const linkEmitter = createEmitter<boolean>();
  const punchEmitter = createEmitter<WatchPunch>();
  const commandEmitter = createEmitter<WatchCommand>();
  const clockSync = createClockSync();
  const commandFilter = createCommandFilter();
  const isDuplicate = createDuplicateFilter();

  let isLinked = false;
  let state: PhoneSessionState = { status: 'idle', count: 0, isAssistEnabled: false };
  let heartbeatTimer: ReturnType<typeof setInterval> | undefined;

  const getTimeMs = (): number => Math.floor(clock.getMonotonicMs());
  const isAssisting = (): boolean => state.status === 'active' && state.isAssistEnabled;
  const sendMessage = (message: PhoneMessage): void => bridge.send(encodeMessage(message));

  function sendState(): void {
    if (isLinked) sendMessage({ type: 'sessionState', phoneTimeMs: getTimeMs(), ...state });
  }

  function sendClockRequest(): void {
    if (isLinked && isAssisting()) sendMessage({ type: 'clockRequest', phoneTimeMs: getTimeMs() });
  }

  function sendHeartbeat(): void {
    sendState();
    sendClockRequest();
  }

  function restartHeartbeat(): void {
    clearInterval(heartbeatTimer);
    if (isLinked && state.status !== 'idle') {
      heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    }
    sendHeartbeat();
  }

  function setLinked(nextIsLinked: boolean): void {
    if (nextIsLinked === isLinked) return;
    isLinked = nextIsLinked;
    restartHeartbeat();
    linkEmitter.emit(isLinked);
  }

  function emitPunch(message: AssistMessage): void {
    const timeMs = clockSync.convertToPhoneTime(message.t);
    if (timeMs === null) return;
    // The offset is an estimate, but no punch is thrown after its message arrives.
    punchEmitter.emit({
      side: getPunchSide(message),
      timeMs: Math.min(timeMs, clock.getMonotonicMs()),
    });
  }

  async function saveAndAcknowledge(message: SessionDoneMessage): Promise<void> {
    // Without an acknowledgement the watch keeps the session and sends it again.
    const isStored =
      message.count === 0 || (await saveSession(createWatchSession(message)).catch(() => false));
    if (isStored) sendMessage({ type: 'sessionAck', sessionId: message.sessionId });
  }

  function handleMessage(text: string): void {
    const message = decodeWatchMessage(text);
    switch (message?.type) {
      case 'assist':
        if (isAssisting() && !isDuplicate(message)) emitPunch(message);
        break;
      case 'clockResponse':
        if (clockSync.addResponse(message, getTimeMs())) sendClockRequest();
        break;
      case 'command':
        if (commandFilter.acceptCommand(message, getTimeMs())) commandEmitter.emit(message.command);
        break;
      case 'sessionDone':
        void saveAndAcknowledge(message);
        break;
    }
  }

  function publishSessionState(nextState: PhoneSessionState): void {
    const hasStatusChanged = nextState.status !== state.status;
    const hasAssistChanged = nextState.isAssistEnabled !== state.isAssistEnabled;
    const hasCountChanged = nextState.count !== state.count;
    state = nextState;

    if (hasStatusChanged) commandFilter.setStatus(state.status, getTimeMs());
    if (hasStatusChanged || hasAssistChanged) {
      // The phone's monotonic clock stops while it sleeps, which invalidates an earlier offset.
      clockSync.reset();
      restartHeartbeat();
    } else if (hasCountChanged) {
      sendState();
    }
  }

  function startReceiving(): () => void {
    const unsubscribeFromMessages = bridge.subscribeToMessages(handleMessage);
    const unsubscribeFromLink = bridge.subscribeToLink(setLinked);
    return () => {
      unsubscribeFromMessages();
      unsubscribeFromLink();
      setLinked(false);
    };
  }

  return {
    start: startReceiving,
    isLinked: () => isLinked,
    subscribeToLink: linkEmitter.subscribe,
    subscribeToPunches: punchEmitter.subscribe,
    subscribeToCommands: commandEmitter.subscribe,
    publishSessionState,
  };
}
