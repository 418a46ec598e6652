import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { collectAlerts } from './inbox';

const TASK = 'collect-alerts';

/** The shortest that the systems allow. They choose the actual moment. */
const EVERY_MINUTES = 15;

defineTask(TASK, async () =>
  (await collectAlerts()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
);

export async function collectInBackground(on: boolean): Promise<void> {
  await (on
    ? registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES })
    : unregisterTaskAsync(TASK));
}
