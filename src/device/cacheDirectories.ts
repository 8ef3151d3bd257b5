import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const APP_DIRECTORY_NAME = 'Perennial';

// The root of the cache also holds fonts and icons that are in use, so it is never deleted whole.
const LIBRARY_DIRECTORY_NAMES = ['DocumentPicker', 'DocumentReader', 'ImagePicker', 'Print'];

export function getAppCacheDirectory(): Directory {
  return new Directory(Paths.cache, APP_DIRECTORY_NAME);
}

/** Returns every cache directory that can hold a user's file. */
export function getUserCacheDirectories(): Directory[] {
  return [APP_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES].map(
    (name) => new Directory(Paths.cache, name),
  );
}

/** Returns an unused path whose parent directory exists. */
export function reserveTemporaryFile(): File {
  const directory = getAppCacheDirectory();
  directory.create({ idempotent: true, intermediates: true });
  return new File(directory, `${randomUUID()}.tmp`);
}
