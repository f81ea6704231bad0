import { z } from 'zod';

import { reviewId } from '@/shared/learner/counts';
import type { LearnerTables } from '@/shared/learner/records';
import { AUDIO_RATES, type Settings } from '@/shared/learner/settings';

import type { SyncedTable } from '../types';

const LATEST_DATE = 8.64e15;

const name = z.string().min(1);
const count = z.int().nonnegative();
const date = z.number().min(0).max(LATEST_DATE);
const stamped = z.object({ id: name, updatedAt: z.number().nonnegative(), deviceId: name });

const SETTING_VALUES = new Map<string, z.ZodType>(
  Object.entries({
    furigana: z.boolean(),
    english: z.boolean(),
    audioRate: z
      .number()
      .min(Math.min(...AUDIO_RATES))
      .max(Math.max(...AUDIO_RATES)),
  } satisfies Record<keyof Settings, z.ZodType>),
);

/** These only judge a record. It is stored as it came, so that fields from a newer app survive. */
export const VALIDATORS: { [Table in SyncedTable]: z.ZodType<LearnerTables[Table]> } = {
  progress: stamped
    .extend({ itemType: z.enum(['part', 'exercise', 'kanji']), itemId: name, status: z.literal('done') })
    .refine(({ id, itemType, itemId }) => id === `${itemType}:${itemId}`),
  attempts: stamped.extend({
    exerciseId: name,
    answer: z.string(),
    selfGrade: z.enum(['correct', 'close', 'wrong']),
    createdAt: date,
  }),
  tutor_feedback: stamped.extend({
    exerciseId: name,
    answer: z.string(),
    verdict: z.enum(['correct', 'minor', 'wrong']),
    explanation: z.string(),
    corrected: z.string(),
    tokensUsed: z.number().nonnegative(),
  }),
  review_items: stamped
    .extend({
      type: z.enum(['card', 'kanjiWriting', 'grammar']),
      refId: name,
      ease: z.number().positive(),
      intervalDays: z.number().nonnegative(),
      dueAt: date,
      lapses: count,
      state: z.enum(['learning', 'review', 'suspended']),
    })
    .refine(({ id, type, refId }) => id === reviewId(type, refId)),
  lookups: stamped.extend({ cardId: name, count }),
  misses: stamped.extend({
    kanjiId: name,
    misses: count,
    lastErrorType: z.enum(['shape', 'order', 'direction', 'missing', 'extra']).nullable(),
    lastAt: date,
    clearedMisses: count,
  }),
  settings: stamped
    .extend({ value: z.union([z.string(), z.number(), z.boolean()]) })
    .refine(({ id, value }) => SETTING_VALUES.get(id)?.safeParse(value).success ?? true),
};
