import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';

/**
 * Like `useIsFocused`, but updates in a transition. `useIsFocused` re-renders both the old and the new screen
 * before the first frame of a navigation.
 */
export function useDeferredFocus(): boolean {
  const navigation = useNavigation();
  const [isFocused, setIsFocused] = useState(navigation.isFocused);

  useEffect(() => {
    const updateFocus = (): void => startTransition(() => setIsFocused(navigation.isFocused()));
    const removeFocusListener = navigation.addListener('focus', updateFocus);
    const removeBlurListener = navigation.addListener('blur', updateFocus);
    // The focus can change between the render and this effect.
    updateFocus();
    return () => {
      removeFocusListener();
      removeBlurListener();
    };
  }, [navigation]);

  return isFocused;
}
