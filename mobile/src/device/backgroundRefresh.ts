// The system's periodic wake-up.
import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundRefresh } from './backgroundRefresh.types';

export const backgroundRefresh: BackgroundRefresh = {
  register(everyMinutes, task) {
    // An app that does not report the end of its turn is given fewer. A failed turn waits for the next.
    const run = (taskId: string) =>
      task()
        .catch(() => {})
        .then(() => BackgroundFetch.finish(taskId));

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? BackgroundFetch.finish(taskId) : run(taskId),
    );
    BackgroundFetch.configure(
      {
        minimumFetchInterval: everyMinutes,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      run,
      taskId => BackgroundFetch.finish(taskId),
    ).catch(() => {
      // The visitor has turned background refresh off. The app still syncs when it is opened.
    });
  },
};
