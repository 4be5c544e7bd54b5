import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { useFocusedInputScroll } from './use-focused-input-scroll';

const VIEWPORT_HEIGHT = 300;
const INPUT_HEIGHT = 130;

/** Returns the scroll view's `scrollTo` mock. */
function showKeyboard({ inputTop, scrollOffset }) {
  const scrollView = { getNativeScrollRef: () => ({}), scrollTo: jest.fn() };
  const { onLayout, onScroll } = renderHook(() => useFocusedInputScroll({ current: scrollView })).result
    .current;
  onScroll({ nativeEvent: { contentOffset: { y: scrollOffset } } });
  onLayout({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 350, INPUT_HEIGHT),
  });

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.scrollTo;
}

test('scrolls an input that the keyboard covers into view', () => {
  const scrollTo = showKeyboard({ inputTop: 500, scrollOffset: 0 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 500 + INPUT_HEIGHT + SPACING.xl - VIEWPORT_HEIGHT });
});

test('does not scroll when the input is already visible', () => {
  expect(showKeyboard({ inputTop: 500, scrollOffset: 480 })).not.toHaveBeenCalled();
});
