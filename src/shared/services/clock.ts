export interface Clock {
  /** Returns epoch milliseconds. */
  getTimeMs(): number;
}
