import type { CommandMessage } from './messages';
import type { PhoneSessionState, WatchCommand } from './types';

type Status = PhoneSessionState['status'];

/** Covers one heartbeat interval plus the trip to the watch and back. */
const MAX_COMMAND_AGE_MS = 5_000;

const COMMANDS_BY_STATUS: Record<Status, WatchCommand[]> = {
  idle: [],
  setup: [],
  active: ['pause', 'end'],
  paused: ['resume', 'end'],
};

type CommandFilter = {
  setStatus(status: Status, timeMs: number): void;
  /** Accepts a command again only if it answers a state that was sent after its last acceptance. */
  acceptCommand(message: CommandMessage, timeMs: number): boolean;
};

/** Rejects commands that are repeated, late, or meant for an earlier status or session. */
export function createCommandFilter(): CommandFilter {
  let availableCommands: WatchCommand[] = [];
  let sessionStartedAtMs: number | null = null;
  let statusChangedAtMs = 0;
  let acceptedAtMs: Partial<Record<WatchCommand, number>> = {};

  return {
    setStatus(status, timeMs) {
      availableCommands = COMMANDS_BY_STATUS[status];
      sessionStartedAtMs = status === 'idle' ? null : (sessionStartedAtMs ?? timeMs);
      statusChangedAtMs = timeMs;
      acceptedAtMs = {};
    },
    acceptCommand({ command, phoneTimeMs }, timeMs) {
      if (sessionStartedAtMs === null || !availableCommands.includes(command)) return false;
      // End keeps its meaning across a pause, so it may overtake the state that a Pause caused.
      const validFromMs = command === 'end' ? sessionStartedAtMs : statusChangedAtMs;
      if (phoneTimeMs < Math.max(validFromMs, timeMs - MAX_COMMAND_AGE_MS)) return false;
      if (phoneTimeMs <= (acceptedAtMs[command] ?? -Infinity)) return false;
      acceptedAtMs[command] = timeMs;
      return true;
    },
  };
}
