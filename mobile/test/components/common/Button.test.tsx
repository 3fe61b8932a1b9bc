import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Button from '../../../src/components/common/Button';

function renderPendingButton() {
  let resolvePress = () => {};
  const onPress = jest.fn(
    () =>
      new Promise<void>(resolve => {
        resolvePress = resolve;
      }),
  );
  render(<Button label="Save" onPress={onPress} />);
  return { onPress, settlePress: () => act(async () => resolvePress()) };
}

const getButton = () => screen.getByRole('button', { name: 'Save' });

test('ignores a second press that arrives before the next render', () => {
  const { onPress } = renderPendingButton();
  const button = getButton();

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('is busy while onPress is pending', () => {
  renderPendingButton();

  fireEvent.press(getButton());

  expect(getButton()).toBeBusy();
});

test('accepts a press after onPress has settled', async () => {
  const { onPress, settlePress } = renderPendingButton();
  fireEvent.press(getButton());
  await settlePress();

  fireEvent.press(getButton());

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('ignores presses while isDisabled is true', () => {
  const onPress = jest.fn();
  render(<Button label="Save" isDisabled onPress={onPress} />);

  fireEvent.press(getButton());

  expect(onPress).not.toHaveBeenCalled();
});
