import type { Book, Kanji, Part } from './types';

const NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X'];

export const bookName = ({ number }: Book): string => `Book ${NUMERALS[number - 1] ?? number}`;

export const PART_NAMES: Record<Part, string> = {
  overview: 'Overview',
  words: 'Words',
  text: 'Text',
  grammar: 'Grammar',
  workbook: 'Workbook',
  kanji: 'Kanji',
};

/** KANJIDIC2 writes おく.れる, and repeats readings with a hyphen for their use in compounds. */
export function kanjiReadings({ onyomi, kunyomi }: Kanji, most = Infinity): { on: string; kun: string } {
  const list = (readings: string[]): string =>
    [...new Set(readings.map((reading) => reading.replaceAll('-', '').replace(/\.(.+)/, '（$1）')))]
      .slice(0, most)
      .join('、');
  return { on: list(onyomi), kun: list(kunyomi) };
}
