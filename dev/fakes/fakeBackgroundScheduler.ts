import type { BackgroundScheduler } from '@/shared/services/backgroundScheduler';

export interface FakeBackgroundScheduler extends BackgroundScheduler {
  isTaskScheduled(): boolean;
  /** Runs the defined task as the system would. */
  runTask(): Promise<void>;
}

export function createFakeBackgroundScheduler(): FakeBackgroundScheduler {
  let definedTask: (() => Promise<void>) | null = null;
  let isScheduled = false;

  return {
    isTaskScheduled: () => isScheduled,
    async runTask() {
      if (definedTask === null) {
        throw new Error('runTask was called before defineTask');
      }
      await definedTask();
    },
    defineTask(runTask) {
      definedTask = runTask;
    },
    async scheduleTask() {
      isScheduled = true;
    },
  };
}
