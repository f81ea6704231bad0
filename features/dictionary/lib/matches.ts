import { type Candidate, fitsPartOfSpeech } from '@/lib/japanese/deinflect';
import { foldJapanese } from '@/lib/japanese/fold';

import type { Listing } from './store';
import type { Word } from './words';

/** A word of which the text is a form. */
export interface Match {
  word: Word;
  candidate: Candidate;
  cost: number;
}

/** Folding makes ハイ and はい one term, but the script that was used still says which is likelier. */
const OTHER_SCRIPT_COST = 30;

const hasKatakana = (text: string): boolean => /[ァ-ヶｦ-ﾝ]/.test(text);

export function fitsWord(candidate: Candidate, word: Word): boolean {
  return word.senses.some((sense) => fitsPartOfSpeech(candidate, sense.pos));
}

export function isInSameScript(text: string, term: string, { spellings, readings }: Word): boolean {
  return [...spellings, ...readings].some(
    (form) => hasKatakana(form) === hasKatakana(text) && foldJapanese(form) === term,
  );
}

/** Pairs each listed word with the first candidate, and so the shortest chain, that its part of speech allows. */
export function matchListings(listings: Listing[], candidates: Candidate[], words: Map<number, Word>): Match[] {
  return listings.flatMap(({ term, word: id, cost }) => {
    const word = words.get(id);
    const candidate = word && candidates.find((each) => each.base === term && fitsWord(each, word));
    return candidate ? [{ word, candidate, cost }] : [];
  });
}

export function scriptCost(text: string, { word, candidate }: Match): number {
  return isInSameScript(text, candidate.base, word) ? 0 : OTHER_SCRIPT_COST;
}

/** Sorts by a list of numbers, the first deciding, and keeps each word's best match. */
export function rank(matches: Match[], keyOf: (match: Match) => number[]): Match[] {
  const sorted = matches
    .map((match) => ({ match, key: [...keyOf(match), match.word.id] }))
    .sort((a, b) => a.key.map((value, index) => value - b.key[index]).find((gap) => gap !== 0) ?? 0);
  const best = new Map<number, Match>();
  for (const { match } of sorted) if (!best.has(match.word.id)) best.set(match.word.id, match);
  return [...best.values()];
}
