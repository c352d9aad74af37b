import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundRefresh } from '../device';

const INTERVAL_MINUTES = 6 * 60;

export const background: BackgroundRefresh = {
  register(task) {
    const finish = (taskId: string): void => BackgroundFetch.finish(taskId);
    const run = (taskId: string): Promise<void> =>
      task().finally(() => finish(taskId));

    // Android runs this one when the app has been closed altogether.
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finish(taskId) : run(taskId),
    );
    BackgroundFetch.configure(
      {
        minimumFetchInterval: INTERVAL_MINUTES,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      run,
      finish,
    ).catch(() => {
      // iOS rejects when the user has turned Background App Refresh off.
    });
  },
};
