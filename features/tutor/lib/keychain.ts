import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

const ITEM = 'tutor-key';

/** Keeps it out of backups, and so off other devices. */
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The one secret that the app holds. */
export const keychain = {
  read: (): Promise<string | null> => getItemAsync(ITEM, OPTIONS),
  write: (secret: string): Promise<void> => setItemAsync(ITEM, secret, OPTIONS),
  clear: (): Promise<void> => deleteItemAsync(ITEM, OPTIONS),
};
