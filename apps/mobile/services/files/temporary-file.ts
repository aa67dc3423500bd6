import { File, Paths } from 'expo-file-system';

/** Deletes a copy that the app made. A file outside the app's cache is the user's own, and stays. */
export function discardTemporaryFile(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const file = new File(uri);
  if (file.exists) file.delete();
}
