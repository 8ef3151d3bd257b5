/** The system text size. Text scales by itself; layouts read this to stack at large sizes. */
export interface TextSize {
  getFontScale(): number;
  /** Returns the unsubscribe function. */
  subscribeToChanges(listener: () => void): () => void;
}
