import { useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

/** A pager's index, which Android's back button lowers until the first page is reached. */
export function usePageIndex(): [number, (pageIndex: number) => void] {
  const [pageIndex, setPageIndex] = useState(0);

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android' || pageIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setPageIndex(pageIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [pageIndex]);

  return [pageIndex, setPageIndex];
}
