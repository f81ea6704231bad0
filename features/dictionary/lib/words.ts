import type { Candidate } from '@/lib/japanese/deinflect';
import { foldJapanese } from '@/lib/japanese/fold';

import type { Hit, Scope } from '../types';
import { noteLabel, partOfSpeechLabel } from './tags';

export interface TaggedSense {
  /** JMdict's part-of-speech tags. */
  pos: string[];
  /** JMdict's usage, field and dialect tags. */
  notes: string[];
  glosses: string[];
}

/** A card or a dictionary entry, in the one shape in which both are stored and searched. */
export interface Word {
  id: number;
  cardId: string | null;
  spellings: string[];
  readings: string[];
  senses: TaggedSense[];
}

export type WordRow = [id: number, cardId: string | null, spellings: string, readings: string, senses: string];

/** The longest list of hits, and so the number of words that the index keeps for a crowded prefix. */
export const MAX_HITS = 100;

/** Index costs below this belong to cards and to the forms that the dictionary marks as common. */
export const UNCOMMON_COST = 60;

// ASCII's separators take 5 MB less than JSON's quotes and brackets.
const UNIT = '\x1f';
const RECORD = '\x1e';

const split = (text: string, separator: string): string[] => (text === '' ? [] : text.split(separator));

export function toRow({ id, cardId, spellings, readings, senses }: Word): WordRow {
  const packed = senses.map(({ pos, notes, glosses }) => [pos.join(' '), notes.join(' '), ...glosses].join(UNIT));
  return [id, cardId, spellings.join(UNIT), readings.join(UNIT), packed.join(RECORD)];
}

export function fromRow([id, cardId, spellings, readings, packed]: WordRow): Word {
  const senses = split(packed, RECORD).map((sense) => {
    const [pos, notes, ...glosses] = sense.split(UNIT);
    return { pos: split(pos, ' '), notes: split(notes, ' '), glosses };
  });
  return { id, cardId, spellings: split(spellings, UNIT), readings: split(readings, UNIT), senses };
}

/** Each scope has its own part of the index. The full dictionary's name is empty, as it is on nearly every row. */
export function shelfOf(scope: Scope): string {
  if (scope.kind === 'book') return `book ${scope.bookId}`;
  return scope.kind === 'cards' ? 'cards' : '';
}

export function isUsuallyKana({ spellings, senses }: Pick<Word, 'spellings' | 'senses'>): boolean {
  return spellings.length === 0 || senses[0].notes.includes('uk');
}

export function toHit({ id, cardId, spellings, readings, senses }: Word, candidate?: Candidate): Hit {
  const inflections = candidate?.chain ?? [];
  const glosses = senses.flatMap((sense) => sense.glosses);
  if (cardId !== null) {
    return { kind: 'card', id: cardId, headword: spellings[0], reading: readings[0], meanings: glosses, inflections };
  }
  const labelled = senses.map((sense) => ({
    partsOfSpeech: [...new Set(sense.pos.map((tag) => partOfSpeechLabel(tag) ?? tag))],
    notes: sense.notes.map((tag) => noteLabel(tag) ?? tag),
    glosses: sense.glosses,
  }));
  const [usual] = isUsuallyKana({ spellings, senses }) ? readings : spellings;
  const headword = spellings.find((spelling) => foldJapanese(spelling) === candidate?.base) ?? usual;
  return { kind: 'entry', id, headword, kanji: spellings, readings, glosses, senses: labelled, inflections };
}
