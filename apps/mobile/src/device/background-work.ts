import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** The shortest that Android allows. Both systems may wait much longer. */
const EVERY_MINUTES = 15;

/** Has the system run the work now and then while the app is not in front. Call it as the bundle loads. */
export function runInBackground(name: string, work: () => Promise<void>): Promise<void> {
  defineTask(name, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return registerTaskAsync(name, { minimumInterval: EVERY_MINUTES });
}
