import { requireOptionalNativeModule } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';

import type { Cloud, FolderFile } from '../types';
import { folderFile } from './folderFile';

/** The part of @oleg_svetlichnyi/expo-icloud-storage in use. Its own entry point throws in a build without it. */
interface ICloud {
  defaultICloudContainerPath: string | null;
  isICloudAvailableAsync(): Promise<boolean>;
  /** Relative to the container's Documents folder. */
  createDirAsync(path: string): Promise<boolean>;
  /** Takes plain paths, and resolves to the path of a copy. */
  downloadFileAsync(path: string, destinationDir: string): Promise<string>;
}

const FOLDER = 'Sync';
/** What iCloud leaves in the place of a file that it has not downloaded. */
const PLACEHOLDER = /^\.(.+)\.icloud$/;
const SIGNED_OUT = 'iCloud is out of reach. Sign in, and turn on iCloud Drive for this app.';

const downloading = new Set<string>();

const plainPath = ({ uri }: File | Directory): string => decodeURIComponent(uri.replace('file://', ''));

/** Reading it starts the download and fails, since the download takes as long as the device is offline. */
function awaitedFile(iCloud: ICloud, placeholder: File, name: string): FolderFile {
  const read = async (): Promise<string> => {
    if (!downloading.has(name)) {
      downloading.add(name);
      iCloud
        .downloadFileAsync(plainPath(placeholder), plainPath(Paths.cache))
        .then((copy) => new File(`file://${encodeURI(copy)}`).delete())
        .catch(() => undefined)
        .finally(() => downloading.delete(name));
    }
    throw new Error('Not downloaded yet.');
  };
  return { ...folderFile(placeholder, name), modifiedAt: null, read };
}

export const cloud: Cloud = {
  description: 'Through your iCloud Drive',
  async open() {
    const iCloud = requireOptionalNativeModule<ICloud>('ExpoIcloudStorage');
    if (!iCloud) throw new Error('This build of the app has no iCloud support.');
    // The module works out its path once, on the JS thread, so it is asked only after the container has answered.
    const isReady = (await iCloud.isICloudAvailableAsync()) && (await iCloud.createDirAsync(FOLDER).catch(() => false));
    const container = isReady && iCloud.defaultICloudContainerPath;
    if (!container) throw new Error(SIGNED_OUT);
    const directory = new Directory(`file://${encodeURI(container)}`, 'Documents', FOLDER);
    return {
      list: async () =>
        directory
          .list()
          .filter((entry) => entry instanceof File)
          .map((file) => {
            const awaited = PLACEHOLDER.exec(file.name)?.[1];
            return awaited ? awaitedFile(iCloud, file, awaited) : folderFile(file, file.name);
          }),
      write: async (name, text) => new File(directory, name).write(text),
    };
  },
};
