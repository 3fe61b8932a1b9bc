import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundRefresh, CrashReporter } from '../device';

type RefreshTask = () => Promise<void>;

async function runTask(
  task: RefreshTask,
  taskId: string,
  crashReporter: CrashReporter,
): Promise<void> {
  try {
    await task();
  } catch (error) {
    crashReporter.reportError(error, 'backgroundRefresh.run');
  } finally {
    // The OS throttles an app that leaves a task unfinished.
    BackgroundFetch.finish(taskId);
  }
}

export function createBackgroundRefresh(
  crashReporter: CrashReporter,
): BackgroundRefresh {
  return {
    async start(task) {
      try {
        await BackgroundFetch.configure(
          {
            minimumFetchInterval: 15,
            stopOnTerminate: false,
            startOnBoot: true,
            enableHeadless: true,
            // Reminders are rescheduled offline too.
            requiredNetworkType: BackgroundFetch.NETWORK_TYPE_NONE,
          },
          taskId => runTask(task, taskId, crashReporter),
          taskId => BackgroundFetch.finish(taskId),
        );
      } catch (error) {
        // iOS rejects when Background App Refresh is off, which is the member's choice.
        const status = await BackgroundFetch.status();
        if (status === BackgroundFetch.STATUS_AVAILABLE) {
          crashReporter.reportError(error, 'backgroundRefresh.configure');
        }
      }
    },
  };
}

/** Android runs `task` without a UI after the app was terminated. Call this while the entry module loads. */
export function registerHeadlessRefresh(
  task: RefreshTask,
  crashReporter: CrashReporter,
): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
      return;
    }
    await runTask(task, taskId, crashReporter);
  });
}
