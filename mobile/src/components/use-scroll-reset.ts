import { type RefObject, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

/** Returns a ref for a scroll view, which scrolls back to the top when `resetKey` changes. */
export function useScrollReset(resetKey: string | number | undefined): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    if (resetKey !== undefined) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);
  return scrollViewRef;
}
