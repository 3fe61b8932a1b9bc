import { CommonActions } from '@react-navigation/native';
import { act, configure, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import App from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { DatePickerProps } from '../../src/platform/datePicker';
import type {
  RootStackParamList,
  TabParamList,
} from '../../src/types/navigation';
import type { TestDevice } from './testDevice';
import { discardLongTimers, suspendLongTimers } from './timers';

type ParamList = RootStackParamList & TabParamList;

// The screens wait for a real server.
configure({ asyncUtilTimeout: 30_000 });

// Real sockets and timers update the app between test steps, where no `act` can wrap them.
// `render`, `fireEvent` and `act` still enable the flag while they run.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

beforeAll(suspendLongTimers);
afterEach(discardLongTimers);

function FakeDatePicker(props: DatePickerProps): ReactElement | null {
  return props.isVisible ? <View testID="datePicker" {...props} /> : null;
}

/** Renders the whole app, and navigates from its first screen to the route `name`, if given. */
export async function renderApp<Name extends keyof ParamList>(
  device: TestDevice,
  name?: Name,
  params?: ParamList[Name],
): Promise<void> {
  device.platform.DatePicker = FakeDatePicker;
  render(<App services={device} />);
  await act(() => device.start());
  if (name) {
    await act(async () =>
      navigationRef.dispatch(CommonActions.navigate(name, params)),
    );
  }
}

export function getCurrentRoute(): { name?: string; params?: object } {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}

export async function findDatePicker(): Promise<DatePickerProps> {
  const datePicker = await screen.findByTestId('datePicker', {
    includeHiddenElements: true,
  });
  return datePicker.props as DatePickerProps;
}

/** Confirms `date` (YYYY-MM-DD) in the open date picker. */
export async function pickDate(date: string): Promise<void> {
  const { onConfirm } = await findDatePicker();
  await act(async () => onConfirm(date));
}
