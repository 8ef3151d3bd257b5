import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { logError } from '@/shared/lib/logError';
import type { BackgroundScheduler } from '@/shared/services/backgroundScheduler';

// Registering again ignores new options, so a different interval needs a different name.
const TASK_NAME = 'perennial-hourly-work';
const MINIMUM_INTERVAL_MINUTES = 60;

export const deviceBackgroundScheduler: BackgroundScheduler = {
  defineTask(runTask) {
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await runTask();
        return BackgroundTaskResult.Success;
      } catch (error) {
        logError(error);
        return BackgroundTaskResult.Failed;
      }
    });
  },
  scheduleTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
};
