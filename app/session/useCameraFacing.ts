import { useState } from 'react';

import type { CameraFacing } from '@/lib/history/types';
import { useAppSelector } from '@/store/hooks';
import { selectSettings } from '@/store/settings';

/** Starts with the default camera if the device has it. `toggleFacing` is null with one camera. */
export function useCameraFacing(availableFacings: CameraFacing[]): {
  facing: CameraFacing;
  toggleFacing: (() => void) | null;
} {
  const defaultFacing = useAppSelector((state) => selectSettings(state).defaultCamera);
  const [chosenFacing, setChosenFacing] = useState(defaultFacing);
  const facing = availableFacings.includes(chosenFacing)
    ? chosenFacing
    : (availableFacings[0] ?? chosenFacing);
  const otherFacing = availableFacings.find((candidate) => candidate !== facing);
  return { facing, toggleFacing: otherFacing ? () => setChosenFacing(otherFacing) : null };
}
