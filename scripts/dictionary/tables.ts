import { existsSync, mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import Sqlite, { type Database } from 'better-sqlite3';

import { shelfOf, toRow } from '@/features/dictionary/lib/words';

import { fingerprint } from '../lib/fingerprint';
import { entryCost, formCost } from './costs';
import { ROOT } from './paths';
import { readInflectionRules } from './rules';
import { type CostedWord, writeShelf } from './shelf';
import { readSnapshot, type Snapshot } from './snapshot';

export interface IndexedCard {
  id: string;
  headword: string;
  reading: string;
  /** Other spellings of the headword. */
  spellings: string[];
  meanings: string[];
  pos: string[];
  bookIds: string[];
}

const DATABASE_FILE = join(ROOT, 'generated/dictionary.db');

/** Everything that decides what the database holds. */
const INPUTS = [
  'content/dictionary/about.json',
  'content/dictionary/entries.json.br',
  'content/inflections.txt',
  'features/dictionary/lib/english.ts',
  'features/dictionary/lib/words.ts',
  'lib/japanese/fold.ts',
  ...['costs', 'rules', 'shelf', 'tables'].map((name) => `scripts/dictionary/${name}.ts`),
];

const SCHEMA = `
  CREATE TABLE dict_info (count INTEGER, date TEXT, fingerprint TEXT);
  CREATE TABLE dict_rules (name TEXT, prefix TEXT, suffix TEXT, "replace" TEXT, fromPos TEXT, toPos TEXT);
  CREATE TABLE dict_words (id INTEGER PRIMARY KEY, card TEXT, spellings TEXT, readings TEXT, senses TEXT);
  CREATE TABLE dict_terms (shelf TEXT, term TEXT, word INTEGER, cost INTEGER, PRIMARY KEY (shelf, term, word)) WITHOUT ROWID;
  CREATE TABLE dict_prefixes (shelf TEXT, prefix TEXT, word INTEGER, cost INTEGER, PRIMARY KEY (shelf, prefix, word)) WITHOUT ROWID;
  CREATE TABLE dict_keywords (shelf TEXT, keyword TEXT, gaps TEXT, PRIMARY KEY (shelf, keyword)) WITHOUT ROWID;
`;

function writeWords(db: Database, words: CostedWord[]): void {
  const add = db.prepare('INSERT INTO dict_words VALUES (?, ?, ?, ?, ?)');
  for (const { word } of words) add.run(...toRow(word));
}

/** Builds the dictionary's tables in memory. Entries are numbered commonest first, which orders every list of ids. */
export function buildDictionaryDb({ entries, count, date }: Snapshot, digest = ''): Database {
  const words = entries
    .map((entry) => ({ entry, cost: entryCost(entry) }))
    .sort((a, b) => a.cost - b.cost)
    .map(({ entry, cost }, index) => ({
      word: { id: index + 1, cardId: null, spellings: entry.kanji, readings: entry.readings, senses: entry.senses },
      cost,
      costOfForm: (form: string) => formCost(entry, cost, form),
    }));
  const db = new Sqlite(':memory:').exec(SCHEMA);
  db.transaction(() => {
    db.prepare('INSERT INTO dict_info VALUES (?, ?, ?)').run(count, date, digest);
    const addRule = db.prepare('INSERT INTO dict_rules VALUES (@name, @prefix, @suffix, @replace, @fromPos, @toPos)');
    for (const rule of readInflectionRules()) addRule.run(rule);
    writeWords(db, words);
    writeShelf(db, shelfOf({ kind: 'full' }), words);
  })();
  return db.exec('VACUUM');
}

function builtFingerprint(): unknown {
  if (!existsSync(DATABASE_FILE)) return null;
  const db = new Sqlite(DATABASE_FILE, { readonly: true });
  const digest = db.prepare('SELECT fingerprint FROM dict_info').pluck().get();
  db.close();
  return digest;
}

/** The path of the dictionary database, which is first built if its inputs have changed. */
export function ensureDictionaryDb(): string {
  const digest = fingerprint(INPUTS.map((input) => join(ROOT, input)));
  if (builtFingerprint() !== digest) {
    const db = buildDictionaryDb(readSnapshot(), digest);
    // Other processes may be reading or building it too, so it only ever appears whole.
    const draft = `${DATABASE_FILE}.${process.pid}`;
    mkdirSync(dirname(draft), { recursive: true });
    writeFileSync(draft, db.serialize());
    renameSync(draft, DATABASE_FILE);
    db.close();
  }
  return DATABASE_FILE;
}

/** Makes the cards searchable in a copy of the dictionary database. Of two equal hits, the earlier card comes first. */
export function indexCards(db: Database, cards: readonly IndexedCard[]): void {
  const lastId = db.prepare('SELECT max(id) FROM dict_words').pluck().get() as number;
  const words = cards.map(({ id, headword, reading, spellings, meanings, pos }, index) => ({
    word: {
      id: lastId + index + 1,
      cardId: id,
      spellings: [headword, ...spellings],
      readings: [reading],
      senses: [{ pos, notes: [], glosses: meanings }],
    },
    cost: 0,
    costOfForm: () => 0,
  }));
  db.transaction(() => {
    writeWords(db, words);
    writeShelf(db, shelfOf({ kind: 'cards' }), words);
    for (const bookId of new Set(cards.flatMap((card) => card.bookIds))) {
      const inBook = words.filter((_, index) => cards[index].bookIds.includes(bookId));
      writeShelf(db, shelfOf({ kind: 'book', bookId }), inBook);
    }
  })();
}
