import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  showErrorToast,
  showToast,
} from '../../../src/components/common/showToast';
import ToastHost from '../../../src/components/common/ToastHost';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('announces the message to screen readers', () => {
  render(<ToastHost />);

  act(() => showToast('Saved'));

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Saved', { queue: true });
});

test('gives an error the alert role', () => {
  render(<ToastHost />);

  act(() => showErrorToast('Needs a connection'));

  expect(screen.getByRole('alert')).toHaveTextContent('Needs a connection');
});

test('hides after its duration', () => {
  render(<ToastHost />);
  act(() => showToast('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(3000));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('runs a pressed action and hides', () => {
  const onPress = jest.fn();
  render(<ToastHost />);
  act(() => showToast('Logged', [{ label: 'Undo', onPress }]));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Logged')).toBeNull();
});

test('displays a toast that an action of the previous toast shows', () => {
  render(<ToastHost />);
  act(() =>
    showToast('Logged', [
      { label: 'Undo', onPress: () => showToast('Removed') },
    ]),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText('Removed')).toBeOnTheScreen();
});
