import type { SqlReader } from '@/lib/db/sql';
import type { Candidate, Deinflector } from '@/lib/japanese/deinflect';

import type { Hit } from '../types';
import { matchListings, rank, scriptCost } from './matches';
import { type Query, readQuery } from './query';
import { findKeywords, findPrefixes, findTerms, readWords } from './store';
import { toHit } from './words';

const STEP_COST = 12;
/** "see" is English before it is せえ, and "koko" is ここ before it is こうこう. */
const ROMAJI_COST = 20;
const LOOSE_ROMAJI_COST = 45;

/** Every term that the query may be a form of, with what the guesses on the way to it add to a word's cost. */
function candidatesOf({ phrases, typed, romaji }: Query, deinflect: Deinflector): Map<Candidate, number> {
  const costed = (form: string, cost: number): [Candidate, number][] =>
    deinflect(form).map((candidate) => [candidate, cost + candidate.steps * STEP_COST]);
  return new Map([
    ...[...phrases, ...typed].flatMap((form) => costed(form, 0)),
    ...romaji.flatMap((form, index) => costed(form, index === 0 ? ROMAJI_COST : LOOSE_ROMAJI_COST)),
  ]);
}

/** Exact matches, then deinflected ones, then glosses holding the words, then prefixes. Two waits on the database. */
export async function search(
  { sql, deinflect }: { sql: SqlReader; deinflect: Deinflector },
  text: string,
  shelf: string,
  limit: number,
): Promise<Hit[]> {
  const query = readQuery(text);
  const doubts = candidatesOf(query, deinflect);
  const candidates = [...doubts.keys()].sort((a, b) => a.steps - b.steps);

  const [listings, ...partial] = await Promise.all([
    findTerms(sql, [shelf], [...new Set(candidates.map((candidate) => candidate.base))]),
    findKeywords(sql, shelf, query.keywords, limit),
    findPrefixes(sql, shelf, query.prefixes, limit),
    findPrefixes(sql, shelf, query.guessedPrefixes, limit),
  ]);
  const partialIds = [...new Set(partial.flat())].slice(0, limit);
  const words = await readWords(sql, [...new Set([...listings.map((listing) => listing.word), ...partialIds])]);

  const isKanaTyped = /[ぁ-ヶｦ-ﾝ]/.test(text);
  const whole = rank(matchListings(listings, candidates, words), (match) => [
    Math.min(match.candidate.steps, 1),
    match.cost + (doubts.get(match.candidate) ?? 0) + (isKanaTyped ? scriptCost(text, match) : 0),
  ]);
  const matched = new Map(whole.map(({ word, candidate }) => [word.id, candidate]));
  return [...new Set([...matched.keys(), ...partialIds])]
    .slice(0, limit)
    .flatMap((id) => words.get(id) ?? [])
    .map((word) => toHit(word, matched.get(word.id)));
}
