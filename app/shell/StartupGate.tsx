import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { StorageRecoveryScreen } from '@/app/storage/StorageRecoveryScreen';
import { FONT_SOURCES } from '@/constants/typography';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { loadStoredData, selectLoadStatus } from '@/store/loading';

import { LoadingScreen } from './LoadingScreen';

/** Renders `children` once the fonts and the stored records have loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactElement {
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(selectLoadStatus);
  // When a font fails to load, the system font takes its place.
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_SOURCES, ...Feather.font });

  useEffect(() => {
    void dispatch(loadStoredData());
  }, [dispatch]);

  if (loadStatus === 'loading' || !(areFontsLoaded || fontError)) return <LoadingScreen />;
  if (loadStatus === 'failed') return <StorageRecoveryScreen />;
  return <>{children}</>;
}
