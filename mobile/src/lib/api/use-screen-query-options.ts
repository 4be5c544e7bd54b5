import type { NotifyOnChangeProps } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';

interface ScreenQueryOptions {
  enabled(): boolean;
  notifyOnChangeProps: NotifyOnChangeProps;
}

/** Returns a signal that aborts when the screen loses the focus, and a new one when it gains it. */
function useFocusSignal(): AbortSignal | undefined {
  const navigation = useNavigation();
  const [controller, setController] = useState(() =>
    navigation.isFocused() ? new AbortController() : undefined,
  );

  useEffect(() => {
    function updateSignal(): void {
      if (!navigation.isFocused()) controller?.abort();
      // In a transition, so that the render does not delay the navigation's first frame.
      else if (!controller || controller.signal.aborted)
        startTransition(() => setController(new AbortController()));
    }
    const removeFocusListener = navigation.addListener('focus', updateSignal);
    const removeBlurListener = navigation.addListener('blur', updateSignal);
    // The focus can change between the render and this effect.
    updateSignal();
    return () => {
      removeFocusListener();
      removeBlurListener();
    };
  }, [navigation, controller]);

  return controller?.signal;
}

/**
 * Options for a query that neither fetches nor renders while its screen is covered, and refetches on focus.
 * `subscribed: useIsFocused()` would render the whole covered screen again while the next one opens.
 */
export function useScreenQueryOptions(isEnabled = true): ScreenQueryOptions {
  const focusSignal = useFocusSignal();
  const isFocused = (): boolean => focusSignal?.aborted === false;
  return {
    enabled: () => isEnabled && isFocused(),
    notifyOnChangeProps: () => (isFocused() ? undefined : []),
  };
}
