import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'sync-notifications';

// Each run costs two reads an institution, so 300 phones polling hourly would use 14,400 a day.
const MIN_INTERVAL_MINUTES = 180;

/** Must be called while the entry module loads: a headless start mounts no component. */
export function defineTask(runTask) {
    TaskManager.defineTask(TASK_NAME, async () => {
        try {
            await runTask();
            return BackgroundTask.BackgroundTaskResult.Success;
        } catch (error) {
            console.warn(`Background task "${TASK_NAME}" failed:`, error);
            return BackgroundTask.BackgroundTaskResult.Failed;
        }
    });
}

export const backgroundTask = {
    register: () => BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
    unregister: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
