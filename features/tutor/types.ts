import type { TutorFeedback } from '@/shared/learner/records';

/** Everything about the learner and the course that leaves the device. */
export interface Question {
  task: 'fill the blank' | 'translate into Japanese';
  prompt: string;
  meaning: string | null;
  hint: string | null;
  modelAnswers: string[];
  learnerAnswer: string;
}

export type Marking = Pick<TutorFeedback, 'verdict' | 'explanation' | 'corrected' | 'tokensUsed'>;

export interface Tutor {
  /** Makes one paid call. Rejects only with a `TutorError`. */
  mark(question: Question): Promise<Marking>;
}

/** A checked answer, under the id that its attempt has or will have. */
export type Submission = Pick<TutorFeedback, 'id' | 'exerciseId' | 'answer'>;

export type ProviderId = 'anthropic' | 'openai' | 'gemini' | 'compatible';

export interface Connection {
  provider: ProviderId;
  baseUrl: string;
  model: string;
}
