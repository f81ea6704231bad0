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

export type Bookmark = 'book' | 'pad' | `exercise:${string}` | `answer:${string}`;

export const bookmarkOf = ({ bookmarks }: LearnerState, id: Bookmark): string => String(bookmarks[id]?.value ?? '');

export const setBookmark = (id: Bookmark, value: string): AppThunk =>
  save((state) => (bookmarkOf(state, id) === value ? {} : { bookmarks: [{ id, value }] }));

export const resetProgress = (): AppThunk => record((transaction) => transaction.erase());
