const SHARE_URL_PATTERN = /^[\w.+-]+:\/\/expo-sharing\b/;

/**
 * "Share to Perennial" opens a link that is no route; its files arrive through `LaunchIntentSource`.
 * Null keeps the current screen.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!SHARE_URL_PATTERN.test(path)) {
    return path;
  }
  return initial ? '/' : null;
}
