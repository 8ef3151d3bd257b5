export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  /** Returns the unsubscribe function. */
  subscribeToChanges(listener: (isOnline: boolean) => void): () => void;
}
