import BackgroundFetch from 'react-native-background-fetch';
import { FakeCrashReporter } from '../../dev/platform/FakeCrashReporter';
import {
  createBackgroundRefresh,
  registerHeadlessRefresh,
} from '../../src/platform/native/backgroundRefresh';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  configure: jest.fn(),
  status: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const backgroundFetch = jest.mocked(BackgroundFetch);

async function startRefresh(task = async () => {}) {
  const crashReporter = new FakeCrashReporter();
  await createBackgroundRefresh(crashReporter).start(task);
  const [config, onEvent, onTimeout] = backgroundFetch.configure.mock.lastCall!;
  return { crashReporter, config, onEvent, onTimeout };
}

beforeEach(() => {
  jest.resetAllMocks();
});

test('keeps running on Android after termination and reboot', async () => {
  const { config } = await startRefresh();

  expect(config).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('finishes only after the task has completed', async () => {
  const { onEvent } = await startRefresh(async () => {});

  const completion = onEvent('refresh');
  expect(backgroundFetch.finish).not.toHaveBeenCalled();
  await completion;

  expect(backgroundFetch.finish).toHaveBeenCalledWith('refresh');
});

test('reports and finishes a task that fails', async () => {
  const error = new Error('database is full');
  const { onEvent, crashReporter } = await startRefresh(() =>
    Promise.reject(error),
  );

  await onEvent('refresh');

  expect(crashReporter.reports).toMatchObject([{ error }]);
  expect(backgroundFetch.finish).toHaveBeenCalledWith('refresh');
});

test('finishes when the OS signals a timeout', async () => {
  const { onTimeout } = await startRefresh();

  onTimeout?.('refresh');

  expect(backgroundFetch.finish).toHaveBeenCalledWith('refresh');
});

test.each([
  ['STATUS_DENIED', 0],
  ['STATUS_AVAILABLE', 1],
] as const)(
  'a rejected configure with %s gives %i reports',
  async (statusName, reportCount) => {
    backgroundFetch.configure.mockRejectedValue(new Error('configure'));
    backgroundFetch.status.mockResolvedValue(BackgroundFetch[statusName]);

    const { crashReporter } = await startRefresh();

    expect(crashReporter.reports).toHaveLength(reportCount);
  },
);

test.each([
  [false, 1],
  [true, 0],
])(
  'a headless event with timeout %s runs the task %i times and finishes',
  async (timeout, runCount) => {
    const task = jest.fn();
    registerHeadlessRefresh(task, new FakeCrashReporter());
    const [runHeadless] = backgroundFetch.registerHeadlessTask.mock.lastCall!;

    await runHeadless({ taskId: 'refresh', timeout });

    expect(task).toHaveBeenCalledTimes(runCount);
    expect(backgroundFetch.finish).toHaveBeenCalledWith('refresh');
  },
);
