import { createEmitter } from '@/lib/createEmitter';
import type { Side } from '@/lib/pose/types';
import { encodeMessage } from '@/lib/watch/messages';
import type { PhoneMessage, SessionDoneMessage, WatchMessage } from '@/lib/watch/messages';
import type { WatchCommand, WatchBridge } from '@/lib/watch/types';
import type { Clock } from '@/services/system';

type StandaloneSession = Omit<SessionDoneMessage, 'type'>;

type FakeWatchBridgeOptions = {
  /** The phone's clock; the watch's clock is `clockOffsetMs` ahead of it. */
  clock?: Pick<Clock, 'getMonotonicMs'>;
  clockOffsetMs?: number;
  isLinked?: boolean;
  wrist?: Side;
};

type FakeWatchBridge = WatchBridge & {
  /** Everything that reached the watch, oldest first. */
  readonly receivedMessages: PhoneMessage[];
  setLinked(isLinked: boolean): void;
  /** Senses a punch and returns its message without sending it. `timeMs` is on the phone's clock. */
  createAssistMessage(side: Side, timeMs?: number): string;
  emitPunch(side: Side, timeMs?: number): void;
  emitCommand(command: WatchCommand): void;
  /** Delivers any text to the phone while linked. */
  emitMessage(text: string): void;
  /** Adds a standalone run to the outbox, where it stays until the phone acknowledges it. */
  finishSession(session: StandaloneSession): void;
  resendOutbox(): void;
  getOutboxIds(): string[];
  /** Loses the next message of this type on its way to the watch. */
  dropNextMessage(type: PhoneMessage['type']): void;
};

/** A scripted watch that follows the protocol, over a transport with no latency. */
export function createFakeWatchBridge({
  clock = { getMonotonicMs: () => performance.now() },
  clockOffsetMs = 0,
  isLinked: isInitiallyLinked = false,
  wrist = 'L',
}: FakeWatchBridgeOptions = {}): FakeWatchBridge {
  const messageEmitter = createEmitter<string>();
  const linkEmitter = createEmitter<boolean>();
  const receivedMessages: PhoneMessage[] = [];
  const outbox = new Map<string, StandaloneSession>();
  const typesToDrop = new Set<PhoneMessage['type']>();

  let isLinked = isInitiallyLinked;
  let sequenceNumber = 0;
  let shownPhoneTimeMs = 0;

  function emitMessage(text: string): void {
    if (isLinked) messageEmitter.emit(text);
  }

  function sendToPhone(message: WatchMessage): void {
    emitMessage(encodeMessage(message));
  }

  function resendOutbox(): void {
    outbox.forEach((session) => sendToPhone({ type: 'sessionDone', ...session }));
  }

  function createAssistMessage(side: Side, timeMs = clock.getMonotonicMs()): string {
    sequenceNumber += 1;
    const phase = side === wrist ? 'extend' : 'retract';
    return encodeMessage({
      type: 'assist',
      sequenceNumber,
      t: timeMs + clockOffsetMs,
      wrist,
      phase,
    });
  }

  function handlePhoneMessage(message: PhoneMessage): void {
    switch (message.type) {
      case 'clockRequest':
        sendToPhone({
          type: 'clockResponse',
          phoneTimeMs: message.phoneTimeMs,
          t: clock.getMonotonicMs() + clockOffsetMs,
        });
        break;
      case 'sessionAck':
        outbox.delete(message.sessionId);
        break;
      case 'sessionState':
        shownPhoneTimeMs = message.phoneTimeMs;
        if (message.status === 'idle') resendOutbox();
        break;
    }
  }

  return {
    subscribeToMessages: messageEmitter.subscribe,
    subscribeToLink(listener) {
      listener(isLinked);
      return linkEmitter.subscribe(listener);
    },
    send(text) {
      const message: PhoneMessage = JSON.parse(text);
      if (!isLinked || typesToDrop.delete(message.type)) return;
      receivedMessages.push(message);
      handlePhoneMessage(message);
    },

    receivedMessages,
    setLinked(nextIsLinked) {
      isLinked = nextIsLinked;
      linkEmitter.emit(isLinked);
    },
    createAssistMessage,
    emitPunch: (side, timeMs) => emitMessage(createAssistMessage(side, timeMs)),
    emitCommand: (command) =>
      sendToPhone({ type: 'command', command, phoneTimeMs: shownPhoneTimeMs }),
    emitMessage,
    finishSession(session) {
      outbox.set(session.sessionId, session);
      resendOutbox();
    },
    resendOutbox,
    getOutboxIds: () => [...outbox.keys()],
    dropNextMessage: (type) => typesToDrop.add(type),
  };
}
