import type { AssistMessage } from './messages';

/** Covers 12 s at five punches a second; the counter drops anything older than 10 s. */
const RECENT_MESSAGE_COUNT = 64;

/** Returns a function that is true for a message that it has recently been given. */
export function createDuplicateFilter(): (message: AssistMessage) => boolean {
  let recentKeys: string[] = [];
  return ({ sequenceNumber, t }) => {
    // `sequenceNumber` alone is not unique, because it restarts with the watch app.
    const key = `${sequenceNumber}:${t}`;
    if (recentKeys.includes(key)) return true;
    recentKeys = [...recentKeys, key].slice(-RECENT_MESSAGE_COUNT);
    return false;
  };
}
