export type Scope = { kind: 'book'; bookId: string } | { kind: 'cards' } | { kind: 'full' };

export interface Sense {
  /** Readable labels, such as "godan verb". Empty for the few entries that have no part of speech. */
  partsOfSpeech: string[];
  /** Readable labels for usage, field and dialect, such as "humble". */
  notes: string[];
  glosses: string[];
}

interface Found {
  /** The inflections that lead from the word to what was typed or tapped. Empty when there are none. */
  inflections: string[];
}

export interface CardHit extends Found {
  kind: 'card';
  id: string;
  headword: string;
  reading: string;
  meanings: string[];
}

export interface EntryHit extends Found {
  kind: 'entry';
  /** Changes whenever the dictionary does, so it may key a list but must never be saved. */
  id: number;
  /** The spelling that was looked up, or else the way the word is usually written, which may be in kana. */
  headword: string;
  /** Empty for a word that is only written in kana. */
  kanji: string[];
  readings: string[];
  /** The glosses of all the senses, in order. */
  glosses: string[];
  senses: Sense[];
}

export type Hit = CardHit | EntryHit;

export type SearchResult = { kind: 'hits'; hits: Hit[] } | { kind: 'tooLong'; maxLength: number };

export interface DictionaryInfo {
  count: number;
  /** The day on which the dictionary's source was made, as YYYY-MM-DD. */
  date: string;
}

export interface Dictionary {
  /** The best hits, at most `limit` and never more than 100. A blank query has none. */
  search(query: string, scope: Scope, limit: number): Promise<SearchResult>;
  /** The cards that a tapped word is a form of, else the entries. `reading` is the whole surface in kana. */
  resolve(surface: string, reading: string | null): Promise<Hit[]>;
  info(): Promise<DictionaryInfo>;
  /** Loads the inflection rules, which the first search would otherwise wait for. */
  prepare(): Promise<void>;
}
