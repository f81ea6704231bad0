import { type FailureKind, TutorError } from '@/features/tutor/lib/failures';
import type { Marking, Question } from '@/features/tutor/types';

export const CANNED: Marking = {
  verdict: 'minor',
  explanation: 'Use が, not を, for what falls.',
  corrected: '雨が降っています。',
  tokensUsed: 321,
};

/** A local `Tutor`. It gives the canned feedback or throws `failure`, once `until` has resolved. */
export function standInTutor({ failure, until }: { failure?: FailureKind; until?: Promise<unknown> } = {}) {
  const questions: Question[] = [];
  return {
    questions,
    async mark(question: Question) {
      questions.push(question);
      await until;
      if (failure) throw new TutorError(failure);
      return CANNED;
    },
  };
}
