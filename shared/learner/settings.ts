import type { LearnerState } from './records';
import { record, save } from './save';
import type { AppThunk } from './store';

export interface Settings {
  furigana: boolean;
  english: boolean;
  audioRate: number;
}

const DEFAULTS: Settings = { furigana: false, english: false, audioRate: 1 };

export const AUDIO_RATES = [0.75, 0.9, 1, 1.1, 1.25];

export const settingOf = <Key extends keyof Settings>({ settings }: LearnerState, key: Key): Settings[Key] =>
  (settings[key]?.value as Settings[Key] | undefined) ?? DEFAULTS[key];

export const changeSetting = <Key extends keyof Settings>(id: Key, value: Settings[Key]): AppThunk =>
  save(() => ({ settings: [{ id, value }] }));

export type Bookmark = 'book' | 'pad' | `exercise:${string}` | `answer:${string}` | `asked:${string}`;

export const bookmarkOf = ({ bookmarks }: LearnerState, id: Bookmark): string => String(bookmarks[id]?.value ?? '');

export const setBookmark = (id: Bookmark, value: string): AppThunk =>
  save((state) => (bookmarkOf(state, id) === value ? {} : { bookmarks: [{ id, value }] }));

/** Raised by each Reset. Sync drops records of a lower one, which is how Reset reaches other devices. */
export const generationOf = ({ device }: LearnerState): number => Number(device.generation?.value ?? 0);

export const resetProgress = (): AppThunk =>
  record(async ({ state, erase, save }, { now }) => {
    await erase();
    // The time, so that of two Resets made apart the later one stands.
    await save({ device: [{ id: 'generation', value: Math.max(now(), generationOf(state) + 1) }] });
  });
