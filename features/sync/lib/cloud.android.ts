import { Directory, File } from 'expo-file-system';

import type { Cloud, FolderFile } from '../types';
import { folderFile } from './folderFile';

const DEVICE_STORAGE = 'content://com.android.externalstorage.documents/';

function list(directory: Directory): FolderFile[] {
  const entries = directory.list();
  // Only the device's own storage spells names in its addresses. `info` has any provider's, in the same order,
  // but walks every subfolder to find them.
  const names = directory.uri.startsWith(DEVICE_STORAGE) ? entries.map(({ name }) => name) : directory.info().files;
  if (names?.length !== entries.length) throw new Error('The sync folder changed while it was being read.');
  return entries.flatMap((entry, nth) => (entry instanceof File ? [folderFile(entry, names[nth])] : []));
}

export const cloud: Cloud = {
  description: 'Through a folder that your cloud app keeps in step',
  async open(chosenFolder) {
    const directory = chosenFolder ? new Directory(chosenFolder) : null;
    if (!directory?.exists) throw new Error('The sync folder is out of reach. Choose it again.');
    let listed: FolderFile[] = [];
    return {
      list: async () => (listed = list(directory)),
      async write(name, text) {
        // Writing over a longer file may leave its tail behind, so the file is made anew.
        for (const file of listed) if (file.name === name) await file.remove();
        directory.createFile(name, 'application/json').write(text);
      },
    };
  },
  chooseFolder: () =>
    Directory.pickDirectoryAsync().then(
      ({ uri }) => uri,
      (error: Error & { code?: string }) => {
        if (error.code === 'ERR_PICKER_CANCELLED') return null;
        throw error;
      },
    ),
};
