export interface BackgroundScheduler {
  /** Sets the task that the system runs. The entry calls this at module scope. */
  defineTask(runTask: () => Promise<void>): void;
  /** Asks the system to run the defined task periodically. */
  scheduleTask(): Promise<void>;
}
