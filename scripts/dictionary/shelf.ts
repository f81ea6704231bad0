import type { Database } from 'better-sqlite3';

import { glossKeywordsOf, phraseOf, VERB_MARK } from '@/features/dictionary/lib/english';
import type { Listing } from '@/features/dictionary/lib/store';
import { MAX_HITS, type Word } from '@/features/dictionary/lib/words';
import { foldJapanese } from '@/lib/japanese/fold';

import { glossCost } from './costs';

export interface CostedWord {
  word: Word;
  cost: number;
  costOfForm: (form: string) => number;
}

/** A prefix with more terms than this has its best words listed, so that no search scans further. */
const CROWDED = 400;

function listingsOf({ word, cost, costOfForm }: CostedWord): Listing[] {
  const costs = new Map<string, number>();
  const list = (term: string, termCost: number): unknown => costs.set(term, Math.min(termCost, costs.get(term) ?? 999));
  for (const form of [...word.spellings, ...word.readings]) list(foldJapanese(form), costOfForm(form));
  word.senses.forEach(({ glosses }, senseIndex) =>
    glosses.forEach((gloss, glossIndex) => {
      const { phrase, isVerb } = phraseOf(gloss);
      list(isVerb ? phrase + VERB_MARK : phrase, cost + glossCost(senseIndex, glossIndex));
    }),
  );
  costs.delete('');
  return [...costs].map(([term, termCost]) => ({ term, word: word.id, cost: termCost }));
}

/** The best words under each crowded prefix that is longer than `start`. Takes listings under `start`, best first. */
function crowdedPrefixes(listings: Listing[], start: string): Listing[] {
  const groups = new Map<number, Listing[]>();
  for (const listing of listings) {
    const next = listing.term.codePointAt(start.length);
    if (next !== undefined) pushTo(groups, next, listing);
  }
  return [...groups]
    .filter(([, group]) => group.length > CROWDED)
    .flatMap(([next, group]) => {
      const prefix = start + String.fromCodePoint(next);
      const best = new Map<number, Listing>();
      for (const listing of group) {
        if (!best.has(listing.word)) best.set(listing.word, { ...listing, term: prefix });
        if (best.size === MAX_HITS) break;
      }
      return [...best.values(), ...crowdedPrefixes(group, prefix)];
    });
}

function pushTo<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

/** Indexes one scope's words, which must be in order of id. */
export function writeShelf(db: Database, shelf: string, words: CostedWord[]): void {
  const listings = words.flatMap(listingsOf).sort((a, b) => a.cost - b.cost);
  const addTerm = db.prepare('INSERT INTO dict_terms VALUES (?, ?, ?, ?)');
  for (const { term, word, cost } of listings) addTerm.run(shelf, term, word, cost);
  const addPrefix = db.prepare('INSERT INTO dict_prefixes VALUES (?, ?, ?, ?)');
  for (const { term, word, cost } of crowdedPrefixes(listings, '')) addPrefix.run(shelf, term, word, cost);

  const idsByKeyword = new Map<string, number[]>();
  for (const { word } of words) {
    const glosses = word.senses.flatMap((sense) => sense.glosses).join(' ');
    for (const keyword of glossKeywordsOf(glosses)) pushTo(idsByKeyword, keyword, word.id);
  }
  const addKeyword = db.prepare('INSERT INTO dict_keywords VALUES (?, ?, ?)');
  for (const [keyword, ids] of idsByKeyword) {
    addKeyword.run(shelf, keyword, JSON.stringify(ids.map((id, index) => id - (ids[index - 1] ?? 0))));
  }
}
