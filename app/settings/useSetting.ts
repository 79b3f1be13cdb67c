import type { Settings } from '@/lib/history/types';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectSettings, updateSettings } from '@/store/settings';

export function useSetting<Name extends Exclude<keyof Settings, 'dailyGoal'>>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => selectSettings(state)[name]);
  return [value, (nextValue) => dispatch(updateSettings({ [name]: nextValue }))];
}
