import { Platform } from 'react-native';

import { type LaunchOptions, launchOptionsSchema } from './launchOptions';

/** Removes the options from the URL, so that a reload does not apply them again. */
function takeLaunchOptions(): LaunchOptions {
  const url = new URL(location.href);
  const options = launchOptionsSchema.parse(Object.fromEntries(url.searchParams));
  Object.keys(options).forEach((name) => url.searchParams.delete(name));
  history.replaceState(null, '', url);
  return options;
}

export const urlLaunchOptions: LaunchOptions = Platform.OS === 'web' ? takeLaunchOptions() : {};
