import { type RefObject, useCallback, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView, type ScrollViewProps, TextInput } from 'react-native';
import { SPACING } from '@/theme/tokens';

/**
 * Scrolls the focused input into view once the keyboard has shortened the scroll view, which iOS does not
 * do for a multiline input. Returns props for that scroll view.
 */
export function useFocusedInputScroll(scrollViewRef: RefObject<ScrollView | null>): ScrollViewProps {
  const viewport = useRef({ offset: 0, height: 0 });

  const revealFocusedInput = useCallback((): void => {
    const nativeScrollView = scrollViewRef.current?.getNativeScrollRef();
    if (!nativeScrollView) return;
    // `top` ignores the scroll offset. The callback is not called for an input outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(nativeScrollView, (_left, top, _width, height) => {
      const targetOffset = top + height + SPACING.xl - viewport.current.height;
      if (targetOffset > viewport.current.offset) scrollViewRef.current?.scrollTo({ y: targetOffset });
    });
  }, [scrollViewRef]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealFocusedInput);
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return {
    scrollEventThrottle: 100,
    onScroll({ nativeEvent }) {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      viewport.current.height = nativeEvent.layout.height;
      // An error banner in the pinned footer shortens the scroll view further.
      if (Keyboard.isVisible()) revealFocusedInput();
    },
  };
}
