import { randomUUID } from 'expo-crypto';

import type { WatchBridge } from '@/lib/watch/types';
import { systemClock } from '@/services/device/clock';

import { createFakeWatchBridge } from './fakes/watchBridge';
import type { Scenario } from './scenario';

const STANDALONE_RUN = { count: 120, activeDurationMs: 95_000 };

export function createScenarioWatch(scenario: Scenario): {
  watchBridge: WatchBridge;
  watchActions: Record<string, () => void>;
} {
  const watchBridge = createFakeWatchBridge({ isLinked: scenario.watch === 'linked' });

  function finishStandaloneRun(): void {
    const startedAt = new Date(Date.now() - STANDALONE_RUN.activeDurationMs);
    watchBridge.setLinked(true);
    watchBridge.finishSession({
      ...STANDALONE_RUN,
      sessionId: randomUUID(),
      startedAt: startedAt.toISOString(),
      endedAt: new Date().toISOString(),
      localDate: systemClock.getLocalDate(startedAt),
    });
  }

  return {
    watchBridge,
    watchActions: {
      'Watch: finish a run': finishStandaloneRun,
      'Watch: pause': () => watchBridge.emitCommand('pause'),
      'Watch: end': () => watchBridge.emitCommand('end'),
    },
  };
}
