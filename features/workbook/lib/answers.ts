const LONGEST_ANSWER = 300;

/** Spaces of every width, and the characters that take up none. */
const BLANK = /^[\s\u00ad\u180e\u200b-\u200f\u2060\u3164\ufe00-\ufe0f]*$/;

/** Why an answer cannot be checked, or null if it can. Counts code points, so 𠮟 is one character. */
export function answerProblem(answer: string): { kind: 'empty' | 'tooLong'; message: string } | null {
  if (BLANK.test(answer)) return { kind: 'empty', message: 'Write an answer to check it.' };
  const { length } = [...answer];
  if (length <= LONGEST_ANSWER) return null;
  return { kind: 'tooLong', message: `Too long: ${length} characters, and the limit is ${LONGEST_ANSWER}.` };
}

/** The exercise number that was typed, in digits of either width; null if it is not one from 1 to `count`. */
export function parseExerciseNumber(typed: string, count: number): number | null {
  const digits = typed.normalize('NFKC').trim();
  return /^\d+$/.test(digits) && Number(digits) >= 1 && Number(digits) <= count ? Number(digits) : null;
}
