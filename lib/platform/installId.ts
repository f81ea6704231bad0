import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

/**
 * Backups leave the cache folder out, so a phone restored from another's backup gets an id of its own and the two
 * never overwrite each other's counts. A needless new id, after the cache is cleared, loses nothing.
 */
export function installId(): string | undefined {
  try {
    const file = new File(Paths.cache, 'install-id');
    if (!file.exists) file.write(randomUUID());
    return file.textSync() || undefined;
  } catch {
    // A full disk must not keep the app from opening: the id in the database serves.
    return undefined;
  }
}
