import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';
import { DoubleTapGuard } from './double-tap-guard';

jest.useFakeTimers();

function pressAfterMount(delayMs: number) {
  const onPress = jest.fn();
  render(
    <DoubleTapGuard>
      <Pressable role="button" onPress={onPress} />
    </DoubleTapGuard>,
  );
  act(() => jest.advanceTimersByTime(delayMs));
  fireEvent.press(screen.getByRole('button'));
  return onPress;
}

test('ignores a press within the double-tap interval', () => {
  expect(pressAfterMount(150)).not.toHaveBeenCalled();
});

test('accepts a press after the double-tap interval', () => {
  expect(pressAfterMount(300)).toHaveBeenCalledTimes(1);
});
