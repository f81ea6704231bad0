export const CONTENT_FOLDER = 'content';
export const AUDIO_FOLDER = 'assets/audio';
export const CONTENT_DB = 'generated/content.db';
/** Tells the bundler of the database and every clip. */
export const ASSETS_MODULE = 'generated/assets.ts';
