import type { SqlReader } from '@/lib/db/sql';
import type { Deinflector } from '@/lib/japanese/deinflect';

import type { Hit } from '../types';
import { matchListings, rank, scriptCost } from './matches';
import { readQuery } from './query';
import { findKeywords, findPrefixes, findTerms, readWords } from './store';
import { toHit } from './words';

/** What each step of deinflection adds to a word's cost. */
const STEP_COST = 12;

/** Exact matches, then deinflected ones, then glosses holding the words, then prefixes. Two waits on the database. */
export async function search(
  { sql, deinflect }: { sql: SqlReader; deinflect: Deinflector },
  text: string,
  shelf: string,
  limit: number,
): Promise<Hit[]> {
  const query = readQuery(text);
  const candidates = [
    ...query.phrases.map((base) => ({ base, pos: null, steps: 0, chain: [] })),
    ...query.forms.flatMap(deinflect),
  ].sort((a, b) => a.steps - b.steps);

  const [listings, ...partial] = await Promise.all([
    findTerms(sql, [shelf], [...new Set(candidates.map((candidate) => candidate.base))]),
    findKeywords(sql, shelf, query.keywords, limit),
    findPrefixes(sql, shelf, query.prefixes, limit),
    findPrefixes(sql, shelf, query.unfinished, limit),
  ]);
  const partialIds = [...new Set(partial.flat())].slice(0, limit);
  const words = await readWords(sql, [...new Set([...listings.map((listing) => listing.word), ...partialIds])]);

  const isKanaTyped = /[ぁ-ヶｦ-ﾝ]/.test(text);
  const whole = rank(matchListings(listings, candidates, words), (match) => [
    Math.min(match.candidate.steps, 1),
    match.cost + match.candidate.steps * STEP_COST + (isKanaTyped ? scriptCost(text, match) : 0),
  ]);
  const chains = new Map(whole.map(({ word, candidate }) => [word.id, candidate.chain]));
  return [...new Set([...chains.keys(), ...partialIds])]
    .slice(0, limit)
    .flatMap((id) => words.get(id) ?? [])
    .map((word) => toHit(word, chains.get(word.id) ?? []));
}
