import type { SoundName } from '@/services/feedback';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings';

/** Returns a function that plays a sound, unless sounds are turned off. */
export function useSound(): (name: SoundName) => void {
  const { soundPlayer } = useServices();
  const isSoundOn = useAppSelector((state) => selectSettings(state).soundOn);
  return (name) => {
    if (isSoundOn) soundPlayer.play(name);
  };
}
