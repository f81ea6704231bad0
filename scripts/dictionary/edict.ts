import { noteLabel, partOfSpeechLabel } from '@/features/dictionary/lib/tags';
import type { TaggedSense } from '@/features/dictionary/lib/words';
import { foldJapanese } from '@/lib/japanese/fold';

import type { SnapshotEntry } from './snapshot';

/** One spelling with one reading. EDICT repeats a word's senses on a line for each such pair. */
export interface WordForm {
  spelling: string | null;
  reading: string;
  common: boolean;
  /** Tags such as oK (outdated kanji) and ik (irregular kana). */
  marks: string[];
  priorities: string[];
}

export interface EdictLine extends WordForm {
  senses: TaggedSense[];
}

const IRREGULAR_SPELLING = ['iK', 'oK', 'io'];
const IRREGULAR_READING = ['ik', 'ok', 'oik'];
const FORM_MARKS = [...IRREGULAR_SPELLING, ...IRREGULAR_READING, 'ateji', 'gikun'];

const isSenseNumber = (tag: string): boolean => /^\d{1,2}$/.test(tag);
const isTag = (tag: string): boolean =>
  isSenseNumber(tag) || FORM_MARKS.includes(tag) || Boolean(partOfSpeechLabel(tag) ?? noteLabel(tag));

/** Splits "(n) (2) (abbr) (clay) bed-warmer" into its tags and its gloss, whose own brackets stay. */
function splitTags(field: string): { tags: string[]; gloss: string } {
  const [opening, list] = /^\(([^\s()]+)\) /.exec(field) ?? [];
  const tags = list?.split(',').map((tag) => tag.replace(/:$/, ''));
  if (!opening || !tags?.every(isTag)) return { tags: [], gloss: field };
  const rest = splitTags(field.slice(opening.length));
  return { tags: [...tags, ...rest.tags], gloss: rest.gloss };
}

function parseLine(line: string): EdictLine | null {
  const [, head, reading, body] = /^(\S+) (?:\[(\S+)\] )?\/(.+)\/$/.exec(line) ?? [];
  if (!body) return null;
  const fields = body.split('/');
  const senses: TaggedSense[] = [];
  const marks: string[] = [];
  for (const field of fields.filter((text) => text !== '(P)')) {
    const { tags, gloss } = splitTags(field);
    const pos = tags.filter(partOfSpeechLabel);
    if (senses.length === 0 || pos.length > 0 || tags.some(isSenseNumber)) {
      senses.push({
        pos: pos.length > 0 ? pos : (senses.at(-1)?.pos ?? []),
        notes: tags.filter(noteLabel),
        glosses: [gloss],
      });
      marks.push(...tags.filter((tag) => FORM_MARKS.includes(tag)));
    } else senses[senses.length - 1].glosses.push(field);
  }
  const common = fields.includes('(P)');
  return { spelling: reading ? head : null, reading: reading ?? head, common, marks, priorities: [], senses };
}

export function parseEdict(text: string): { lines: EdictLine[]; date: string } {
  const [header, ...rows] = text.split('\n');
  const date = /Created: (\d{4}-\d\d-\d\d)/.exec(header)?.[1];
  if (!date) throw new Error('This is not an EDICT file: its first line has no "Created:" date.');
  return { lines: rows.flatMap((row) => parseLine(row) ?? []), date };
}

const unique = (texts: (string | null)[]): string[] => [...new Set(texts.filter((text) => text !== null))];

export function toEntry(forms: WordForm[], senses: TaggedSense[]): SnapshotEntry {
  const sorted = [...forms].sort((a, b) => Number(b.common) - Number(a.common) || a.marks.length - b.marks.length);
  const kanji = unique(sorted.map((form) => form.spelling));
  const readings = unique(sorted.map((form) => form.reading));
  const spellingsOf = (reading: string): string[] =>
    unique(sorted.filter((form) => form.reading === reading).map((form) => form.spelling));
  const marked = (marks: string[]): WordForm[] => forms.filter((form) => form.marks.some((m) => marks.includes(m)));
  return {
    kanji,
    readings,
    restrictions: Object.fromEntries(
      readings
        .map((reading) => [reading, spellingsOf(reading)] as const)
        .filter(([, spellings]) => spellings.length < kanji.length),
    ),
    senses,
    common: unique(sorted.filter((form) => form.common).flatMap((form) => [form.spelling, form.reading])),
    irregular: unique([
      ...marked(IRREGULAR_SPELLING).map((form) => form.spelling),
      ...marked(IRREGULAR_READING).map((form) => form.reading),
    ]),
    priorities: unique(forms.flatMap((form) => form.priorities)),
  };
}

const isLoanword = (form: WordForm): boolean => form.spelling === null && /^[ァ-ー]+$/.test(form.reading);

/**
 * Lines with the same senses may be mere synonyms. One word's lines also share a spelling or a reading, or are
 * katakana that starts or ends alike (バイオリン, ヴァイオリン).
 */
function areOneWord(a: WordForm, b: WordForm): boolean {
  return (
    (a.spelling !== null && a.spelling === b.spelling) ||
    foldJapanese(a.reading) === foldJapanese(b.reading) ||
    (isLoanword(a) && isLoanword(b) && (a.reading[0] === b.reading[0] || a.reading.at(-1) === b.reading.at(-1)))
  );
}

/** EDICT's lines are in code order. The usual spelling is likelier to be tagged, and to use the familiar kanji. */
function usualFirst(lines: EdictLine[]): EdictLine[] {
  const kanjiOf = (line: EdictLine): string[] => line.spelling?.match(/[一-鿿]/g) ?? [];
  const uses = new Map<string, number>();
  for (const kanji of lines.flatMap(kanjiOf)) uses.set(kanji, (uses.get(kanji) ?? 0) + 1);
  return lines
    .map((line) => ({
      line,
      tagged: Math.sign(line.priorities.length),
      familiarity: kanjiOf(line).length > 0 ? Math.min(...kanjiOf(line).map((kanji) => uses.get(kanji) ?? 0)) : 0,
    }))
    .sort(
      (a, b) =>
        b.tagged - a.tagged || b.familiarity - a.familiarity || b.line.priorities.length - a.line.priorities.length,
    )
    .map(({ line }) => line);
}

/** Gathers each word's lines back into one entry. */
export function regroup(lines: EdictLine[]): SnapshotEntry[] {
  const wordsBySenses = new Map<string, EdictLine[][]>();
  for (const line of lines) {
    const key = JSON.stringify(line.senses);
    const words = wordsBySenses.get(key) ?? [];
    const joined = words.filter((word) => word.some((other) => areOneWord(line, other)));
    wordsBySenses.set(key, [...words.filter((word) => !joined.includes(word)), [...joined.flat(), line]]);
  }
  const places = new Map(usualFirst(lines).map((line, place) => [line, place]));
  const byPlace = (a: EdictLine, b: EdictLine): number => (places.get(a) ?? 0) - (places.get(b) ?? 0);
  return [...wordsBySenses.values()].flat().map((word) => toEntry(word.sort(byPlace), word[0].senses));
}
