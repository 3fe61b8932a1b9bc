import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { FakeCrashReporter } from '../../dev/platform/FakeCrashReporter';
import ErrorBoundary from '../../src/components/app/ErrorBoundary';
import { renderApp } from '../support/renderApp';
import { createSignedInDevice } from '../support/testDevice';

describe('failed start', () => {
  test('a retry opens the app once the database is readable', async () => {
    const device = await createSignedInDevice();
    await device.stop();
    const executeSpy = jest
      .spyOn(device.platform.sqlite, 'execute')
      .mockRejectedValue(new Error('disk I/O error'));
    await device.restart();
    await renderApp(device);

    executeSpy.mockRestore();
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('render error', () => {
  const error = new Error('render failed');
  let consoleErrorSpy: jest.SpyInstance;

  // React logs each error that a boundary catches.
  beforeEach(() => {
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleErrorSpy.mockRestore());

  function renderFailingChild() {
    const crashReporter = new FakeCrashReporter();
    const Child = jest.fn((): React.ReactNode => {
      throw error;
    });
    render(
      <ErrorBoundary crashReporter={crashReporter}>
        <Child />
      </ErrorBoundary>,
    );
    return { crashReporter, Child };
  }

  test('is reported', () => {
    const { crashReporter } = renderFailingChild();

    expect(crashReporter.reports).toEqual([{ error, operation: 'render' }]);
  });

  test('offers a way back to the app', () => {
    const { Child } = renderFailingChild();
    Child.mockReturnValue(<Text>Recovered</Text>);

    fireEvent.press(screen.getByRole('button', { name: 'Back to Fondly' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
