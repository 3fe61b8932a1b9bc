import { render } from '@testing-library/react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import NativeDatePicker from '../../src/platform/native/NativeDatePicker';
import { darkTheme, lightTheme } from '../../src/theme/theme';
import { useTheme } from '../../src/theme/useTheme';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));
jest.mock('../../src/theme/useTheme');

function renderPicker(theme = lightTheme) {
  jest.mocked(useTheme).mockReturnValue(theme);
  const onConfirm = jest.fn();
  render(
    <NativeDatePicker
      isVisible
      title="Birthday"
      value="1958-04-12"
      minimumDate="1900-01-01"
      maximumDate="2027-06-17"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );
  const [libraryProps] = (DateTimePickerModal as jest.Mock).mock.lastCall;
  return { libraryProps, onConfirm };
}

test('passes dates before 1970 as local noon, with both bounds', () => {
  expect(renderPicker().libraryProps).toMatchObject({
    date: new Date(1958, 3, 12, 12),
    minimumDate: new Date(1900, 0, 1, 12),
    maximumDate: new Date(2027, 5, 17, 12),
  });
});

test.each([0, 23])('returns the local date of a Date at hour %i', hour => {
  const { libraryProps, onConfirm } = renderPicker();

  libraryProps.onConfirm(new Date(1990, 7, 1, hour));

  expect(onConfirm).toHaveBeenCalledWith('1990-08-01');
});

test('follows the dark theme', () => {
  expect(renderPicker(darkTheme).libraryProps.isDarkModeEnabled).toBe(true);
});
