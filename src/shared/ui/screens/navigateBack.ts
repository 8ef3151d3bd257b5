import { router } from 'expo-router';

/** Opens the Dashboard when there is no history, as after a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
