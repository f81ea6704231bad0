import type { File } from 'expo-file-system';

import type { FolderFile } from '../types';

/** Size and date are asked for only when needed: on Android each is a call to another app. */
export const folderFile = (file: File, name: string): FolderFile => ({
  name,
  get size() {
    return file.size;
  },
  get modifiedAt() {
    return file.modificationTime;
  },
  read: () => file.text(),
  remove: async () => file.delete(),
});
