import { join } from 'node:path';

/** Set EXPORT_NAME to keep several exports side by side. */
export const exportFolder = (platform: string): string => join('dist', process.env.EXPORT_NAME ?? '', platform);
