import { type Chapter, type Part, PARTS } from '@/shared/content/types';
import { isDone, partId } from '@/shared/learner/counts';
import type { LearnerState } from '@/shared/learner/records';

export const finishedParts = (chapter: Chapter, progress: LearnerState['progress']): Part[] =>
  PARTS.filter((part) => isDone(progress, 'part', partId(chapter, part)));

export function percentComplete(chapters: Chapter[], progress: LearnerState['progress']): number {
  const done = chapters.flatMap((chapter) => finishedParts(chapter, progress)).length;
  return chapters.length === 0 ? 0 : Math.round((100 * done) / (chapters.length * PARTS.length));
}
