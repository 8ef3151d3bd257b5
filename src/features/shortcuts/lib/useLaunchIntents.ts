export function useLaunchIntents(): void {}
