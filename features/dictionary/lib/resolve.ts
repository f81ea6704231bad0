import type { SqlReader } from '@/lib/db/sql';
import type { Candidate, Deinflector } from '@/lib/japanese/deinflect';
import { foldJapanese } from '@/lib/japanese/fold';

import type { Hit } from '../types';
import { fitsWord, isInSameScript, type Match, matchListings, rank } from './matches';
import { findTerms, readWords } from './store';
import { isUsuallyKana, shelfOf, toHit, UNCOMMON_COST } from './words';

const SHELVES = [shelfOf({ kind: 'cards' }), shelfOf({ kind: 'full' })];

/** Whether the word is normally written as the text has it: は is the particle, as 歯 would have been in kanji. */
function isWrittenAs(surface: string, { word, candidate }: Match): boolean {
  const isSpelling = word.spellings.some((spelling) => foldJapanese(spelling) === candidate.base);
  return (isSpelling || isUsuallyKana(word)) && isInSameScript(surface, candidate.base, word);
}

/** An auxiliary inflects on the end of its verb, so とき on its own is not a form of とく. */
function isStrandedAuxiliary({ word, candidate }: Match): boolean {
  return candidate.steps > 0 && word.senses[0].pos.includes('aux-v');
}

/** Keeps the words that are read as the furigana says, unless none is, as with a name or a sound change. */
function preferReading(matches: Match[], readings: Candidate[]): Match[] {
  const confirmed = matches.filter(({ word }) =>
    readings.some((reading) => word.readings.map(foldJapanese).includes(reading.base) && fitsWord(reading, word)),
  );
  return confirmed.length > 0 ? confirmed : matches;
}

export async function resolve(
  { sql, deinflect }: { sql: SqlReader; deinflect: Deinflector },
  surface: string,
  reading: string | null,
): Promise<Hit[]> {
  const candidates = deinflect(foldJapanese(surface));
  const listings = await findTerms(sql, SHELVES, [...new Set(candidates.map((candidate) => candidate.base))]);
  const words = await readWords(sql, [...new Set(listings.map((listing) => listing.word))]);
  const found = matchListings(listings, candidates, words);

  const matches = rank(reading ? preferReading(found, deinflect(foldJapanese(reading))) : found, (match) => [
    match.cost < UNCOMMON_COST ? 0 : 1,
    isWrittenAs(surface, match) && !isStrandedAuxiliary(match) ? 0 : 1,
    match.candidate.steps,
    match.cost,
  ]);
  const entries = matches.filter(({ word }) => word.cardId === null);
  // Kana opens a card that is spelt in kanji only when the dictionary, too, takes it for that word.
  const cards = matches.filter(
    (match) =>
      match.word.cardId !== null &&
      (isWrittenAs(surface, match) || entries[0]?.word.spellings.includes(match.word.spellings[0])),
  );
  return (cards.length > 0 ? cards : entries).map(({ word, candidate }) => toHit(word, candidate));
}
