import type { CounterView } from '@/lib/counting/types';

export type SetupInstruction =
  'enterView' | 'stepBack' | 'comeCloser' | 'showWrists' | 'takePose' | 'holdPose';

/** The first unmet item, in the order in which the user can fix them. */
export function selectSetupInstruction({ checklist }: CounterView): SetupInstruction {
  if (!checklist.areShouldersVisible) return 'enterView';
  if (checklist.distance === 'tooClose') return 'stepBack';
  if (checklist.distance === 'tooFar') return 'comeCloser';
  if (!checklist.areWristsVisible) return 'showWrists';
  return checklist.holdProgress > 0 ? 'holdPose' : 'takePose';
}
