import { CommonActions } from '@react-navigation/native';
import { act, configure, render, screen } from '@testing-library/react-native';
import { useLayoutEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { hideMessage } from 'react-native-flash-message';

import App from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { DatePickerProps } from '../../src/platform/datePicker';
import type {
  RootStackParamList,
  TabParamList,
} from '../../src/types/navigation';
import type { TestDevice } from './testDevice';

type ParamList = RootStackParamList & TabParamList;

// The screens wait for a real server.
configure({ asyncUtilTimeout: 10_000 });

// Real sockets and timers update the app between test steps, where no `act` can wrap them.
// `render`, `fireEvent` and `act` still enable the flag while they run.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

function FakeDatePicker(props: DatePickerProps): ReactElement | null {
  return props.isVisible ? <View testID="datePicker" {...props} /> : null;
}

function TestApp({ device }: { device: TestDevice }): ReactElement {
  // A toast's timer would otherwise outlive the test.
  useLayoutEffect(() => hideMessage, []);

  return <App services={device} />;
}

/** Renders the whole app, and navigates from its first screen to the route `name`, if given. */
export async function renderApp<Name extends keyof ParamList>(
  device: TestDevice,
  name?: Name,
  params?: ParamList[Name],
): Promise<void> {
  device.platform.DatePicker = FakeDatePicker;
  render(<TestApp device={device} />);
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
