import type { SqlReader } from '@/lib/db/sql';
import type { Catalog } from '@/shared/content/types';

import { finished, isDone, lookupTotals, missTotals, partId, reviewId } from './counts';
import type { Changes, Drafts, LearnerState, ReviewType } from './records';

const LOOKUPS_TO_ENTER = 3;
const MISSES_TO_ENTER = 2;
const WRONG_EXERCISES_TO_ENTER = 2;
const WORKBOOK_SHARE = 0.8;
const STARTING_EASE = 2.5;

/** It carries no time, so that it never overwrites a real schedule from another device. */
export function newReviewItem(type: ReviewType, refId: string, now: number): NonNullable<Drafts['review_items']>[0] {
  return {
    id: reviewId(type, refId),
    type,
    refId,
    ease: STARTING_EASE,
    intervalDays: 0,
    dueAt: now,
    lapses: 0,
    state: 'learning',
    updatedAt: 0,
  };
}

const atLeast = (totals: Map<string, number>, threshold: number): string[] =>
  [...totals].filter(([, total]) => total >= threshold).map(([id]) => id);

/** The patterns of these exercises that enough distinct exercises have been got wrong on. */
async function weakPatterns(sql: SqlReader, exerciseIds: string[]): Promise<string[]> {
  if (exerciseIds.length === 0) return [];
  // The unary plus drops the column's text affinity, without which SQLite will not use the index on attempts.
  const rows = await sql.all<{ pattern_id: string }>(
    `SELECT pattern_id FROM exercise_patterns AS link
     WHERE pattern_id IN (SELECT pattern_id FROM exercise_patterns WHERE exercise_id IN (SELECT value FROM json_each(?)))
       AND EXISTS (SELECT 1 FROM attempts WHERE data ->> 'exerciseId' = +link.exercise_id AND data ->> 'selfGrade' = 'wrong')
     GROUP BY pattern_id HAVING count(*) >= ?`,
    [JSON.stringify([...new Set(exerciseIds)]), WRONG_EXERCISES_TO_ENTER],
  );
  return rows.map((row) => row.pattern_id);
}

function newlyFinishedParts({ chapters }: Catalog, progress: LearnerState['progress']): string[] {
  return Object.values(chapters).flatMap((chapter) => {
    const attempted = (): number => chapter.exerciseIds.filter((id) => isDone(progress, 'exercise', id)).length;
    const conditions = {
      workbook: () => attempted() >= chapter.exerciseIds.length * WORKBOOK_SHARE,
      kanji: () => chapter.kanjiIds.every((id) => isDone(progress, 'kanji', id)),
    };
    return (['workbook', 'kanji'] as const)
      .filter((part) => !isDone(progress, 'part', partId(chapter, part)) && conditions[part]())
      .map((part) => partId(chapter, part));
  });
}

/** What follows from changes that are already in `state` and in the database, whether made here or synced in. */
export async function consequences(
  changes: Changes,
  state: LearnerState,
  { sql, catalog, now }: { sql: SqlReader; catalog: Catalog; now: number },
): Promise<Drafts> {
  const wrong = (changes.attempts ?? []).filter(({ selfGrade }) => selfGrade === 'wrong');
  const entering = (type: ReviewType, ids: string[]): NonNullable<Drafts['review_items']> =>
    ids.filter((id) => !state.review_items[reviewId(type, id)]).map((id) => newReviewItem(type, id, now));
  return {
    review_items: [
      ...entering('card', changes.lookups ? atLeast(lookupTotals(state.lookups), LOOKUPS_TO_ENTER) : []),
      ...entering('kanjiWriting', changes.misses ? atLeast(missTotals(state.misses), MISSES_TO_ENTER) : []),
      ...entering(
        'grammar',
        await weakPatterns(
          sql,
          wrong.map(({ exerciseId }) => exerciseId),
        ),
      ),
    ],
    progress: changes.progress ? newlyFinishedParts(catalog, state.progress).map((id) => finished('part', id)) : [],
  };
}
