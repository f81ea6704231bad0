import { answerProblem, parseExerciseNumber } from './answers';

it.each([
  ['', 'empty'],
  [' \n\t', 'empty'],
  ['　\u200b\ufeff', 'empty'],
  ['あ', undefined],
  ['𠮟'.repeat(300), undefined],
  ['あ'.repeat(301), 'tooLong'],
])('judges answer %#', (answer, kind) => expect(answerProblem(answer)?.kind).toBe(kind));

it('gives the count of an answer that is too long', () => {
  expect(answerProblem('𠮟'.repeat(312)).message).toContain('312');
});

it.each([
  ['12', 12],
  [' １７９ ', 179],
  ['007', 7],
  ['0', null],
  ['180', null],
  ['1e2', null],
  ['1.5', null],
  ['', null],
])('reads the exercise number "%s"', (typed, number) => expect(parseExerciseNumber(typed, 179)).toBe(number));
