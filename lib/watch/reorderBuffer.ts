import type { AssistMessage } from './messages';

/** How long a message waits for a missing predecessor before that one is treated as lost. */
const REORDER_TIMEOUT_MS = 200;

export type ReorderBuffer = {
  add(message: AssistMessage): void;
  reset(): void;
};

/**
 * Delivers assist messages once each and in the order of the punches. Order matters because only
 * alternating punches count: one swapped pair would lose two counts.
 */
export function createReorderBuffer(deliver: (message: AssistMessage) => void): ReorderBuffer {
  let pendingMessages: AssistMessage[] = [];
  let lastDelivered: AssistMessage | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function isNextInSequence(message: AssistMessage): boolean {
    return message.sequenceNumber <= (lastDelivered?.sequenceNumber ?? 0) + 1;
  }

  function deliverWhile(isDeliverable: (message: AssistMessage) => boolean): void {
    while (pendingMessages[0] && isDeliverable(pendingMessages[0])) {
      lastDelivered = pendingMessages[0];
      pendingMessages = pendingMessages.slice(1);
      deliver(lastDelivered);
    }
    if (pendingMessages.length === 0) cancelTimer();
    else timer ??= setTimeout(() => deliverWhile(() => true), REORDER_TIMEOUT_MS);
  }

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  return {
    add(message) {
      // Repeats are recognised by `t`, because `sequenceNumber` restarts with the watch app.
      const isRepeatOrLate =
        (lastDelivered !== null && message.t <= lastDelivered.t) ||
        pendingMessages.some((pending) => pending.t === message.t);
      if (isRepeatOrLate) return;
      pendingMessages = [...pendingMessages, message].sort((a, b) => a.t - b.t);
      deliverWhile(isNextInSequence);
    },
    reset() {
      cancelTimer();
      pendingMessages = [];
      lastDelivered = null;
    },
  };
}
