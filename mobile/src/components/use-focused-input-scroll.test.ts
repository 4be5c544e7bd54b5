import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { SPACING } from '@/theme/tokens';
import { useFocusedInputScroll } from './use-focused-input-scroll';

const VIEWPORT_HEIGHT = 300;
const INPUT_HEIGHT = 130;

function showKeyboard({ inputTop, scrollOffset }) {
  const scrollView = { getNativeScrollRef: () => ({}), scrollTo: jest.fn() };
  const { onLayout, onScroll } = renderHook(() => useFocusedInputScroll({ current: scrollView })).result
    .current;
  const setViewportHeight = (height) => onLayout({ nativeEvent: { layout: { height } } });
  onScroll({ nativeEvent: { contentOffset: { y: scrollOffset } } });
  setViewportHeight(VIEWPORT_HEIGHT);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 350, INPUT_HEIGHT),
  });

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return { scrollTo: scrollView.scrollTo, setViewportHeight };
}

afterEach(() => {
  DeviceEventEmitter.emit('keyboardDidHide', {});
});

test('scrolls an input that the keyboard covers into view', () => {
  const { scrollTo } = showKeyboard({ inputTop: 500, scrollOffset: 0 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 500 + INPUT_HEIGHT + SPACING.xl - VIEWPORT_HEIGHT });
});

test('does not scroll when the input is already visible', () => {
  expect(showKeyboard({ inputTop: 500, scrollOffset: 480 }).scrollTo).not.toHaveBeenCalled();
});

test('keeps the input in view when the scroll view shrinks above an open keyboard', () => {
  const { scrollTo, setViewportHeight } = showKeyboard({ inputTop: 100, scrollOffset: 0 });

  setViewportHeight(200);

  expect(scrollTo.mock.calls).toEqual([[{ y: 100 + INPUT_HEIGHT + SPACING.xl - 200 }]]);
});
