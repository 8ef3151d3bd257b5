/** Logs the failure of work that no screen awaits. The log never leaves the device. */
export function logError(error: unknown): void {
  console.error(error);
}
