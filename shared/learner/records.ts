export interface Stamped {
  id: string;
  /** Milliseconds since 1970; 0 marks a default, which any real record beats in a merge. */
  updatedAt: number;
  /** The device that wrote this version. */
  deviceId: string;
}

/** Only finished things have a record, so a status can never fall. */
export interface Progress extends Stamped {
  itemType: 'part' | 'exercise' | 'kanji';
  itemId: string;
  status: 'done';
}

export type SelfGrade = 'correct' | 'close' | 'wrong';

export interface ExerciseAttempt extends Stamped {
  exerciseId: string;
  answer: string;
  selfGrade: SelfGrade;
  createdAt: number;
}

/** The tutor's marking of one attempt, under that attempt's id. It may arrive before or after the self-grade. */
export interface TutorFeedback extends Stamped {
  exerciseId: string;
  answer: string;
  verdict: 'correct' | 'minor' | 'wrong';
  explanation: string;
  corrected: string;
  tokensUsed: number;
}

export type ReviewType = 'card' | 'kanjiWriting' | 'grammar';

export interface ReviewItem extends Stamped {
  type: ReviewType;
  refId: string;
  ease: number;
  intervalDays: number;
  dueAt: number;
  lapses: number;
  state: 'learning' | 'review' | 'suspended';
}

/** One device's count for one card. Each device writes only its own, so that a merge loses none. */
export interface LookupCount extends Stamped {
  cardId: string;
  count: number;
}

/** One device's misses of one kanji. */
export interface KanjiMisses extends Stamped {
  kanjiId: string;
  misses: number;
  lastErrorType: 'shape' | 'order' | 'direction' | 'missing' | 'extra' | null;
  lastAt: number;
  /** The misses on all devices when the kanji was last passed here on the blank grid. A count, as clocks differ. */
  clearedMisses: number;
}

export interface Field extends Stamped {
  value: string | number | boolean;
}

export interface LearnerTables {
  progress: Progress;
  attempts: ExerciseAttempt;
  tutor_feedback: TutorFeedback;
  review_items: ReviewItem;
  lookups: LookupCount;
  misses: KanjiMisses;
  settings: Field;
  /** Where the learner left off on this device: the book, each chapter's exercise, half-typed answers. */
  bookmarks: Field;
  /** This install's identity and set-up. */
  device: Field;
}

export type TableName = keyof LearnerTables;

export const SYNCED_TABLES = [
  'progress',
  'attempts',
  'tutor_feedback',
  'review_items',
  'lookups',
  'misses',
  'settings',
] as const;

/** The tables held in Redux. Attempts and their feedback grow without limit, so they are read only when needed. */
export const LOADED_TABLES = [
  'progress',
  'review_items',
  'lookups',
  'misses',
  'settings',
  'bookmarks',
  'device',
] as const;

export type LearnerState = { [Table in (typeof LOADED_TABLES)[number]]: Record<string, LearnerTables[Table]> };

export type Changes = { [Table in TableName]?: LearnerTables[Table][] };

/** Records to save. Saving stamps them, though a new one may bring an `updatedAt` of its own. */
export type Drafts = {
  [Table in TableName]?: (Omit<LearnerTables[Table], 'updatedAt' | 'deviceId'> & { updatedAt?: number })[];
};
