import { BackgroundTaskResult } from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { backgroundTask, defineTask } from '../backgroundTask';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () => ({
    getStatusAsync: jest.fn(),
    registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({
    defineTask: jest.fn(),
    isTaskDefined: () => true,
    isTaskRegisteredAsync: async () => false,
}));

const nativeModule = jest.requireMock('expo-background-task/build/ExpoBackgroundTaskModule');

function defineAndCapture(runTask) {
    defineTask(runTask);
    const [taskName, executeTask] = TaskManager.defineTask.mock.lastCall;
    return { taskName, executeTask };
}

test('the defined task is registered to run at most every three hours', async () => {
    const { taskName } = defineAndCapture(jest.fn());
    await backgroundTask.register();
    expect(nativeModule.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 180 });
});

test('a finished run reports success', async () => {
    const { executeTask } = defineAndCapture(jest.fn());
    expect(await executeTask()).toBe(BackgroundTaskResult.Success);
});

test('a failed run reports failure instead of throwing', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { executeTask } = defineAndCapture(() => Promise.reject(new Error('unavailable')));
    expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
});
