import { type Candidate, isCounter, isNumeral } from './candidates';

/** A word as Open JTalk is given it. */
export interface Entry {
  surface: string;
  feature: string;
}

const OPENING_QUOTE = /^[「『]+$/;
const CLOSING_BRACKET = /^[」』）]+$/;
const LEANS_ON_WORD_BEFORE = /^(助詞|助動詞),/;
const NEW_PHRASE = 0;
const FORBIDDEN = 30_000;

/** Open JTalk pauses at every bracket. A speaker runs on into a quotation, and out of it into a particle. */
export function toEntries(words: Candidate[]): Entry[] {
  return words.flatMap(({ surface, grammar, base, reading, sound, accent, joining }, index) => {
    if (OPENING_QUOTE.test(surface)) return [];
    if (CLOSING_BRACKET.test(surface) && LEANS_ON_WORD_BEFORE.test(words[index + 1]?.grammar ?? '')) return [];
    const phrasing = OPENING_QUOTE.test(words[index - 1]?.surface ?? '') ? [NEW_PHRASE] : [];
    return [{ surface, feature: [grammar, base, reading, sound, accent, joining, ...phrasing].join(',') }];
  });
}

/** Open JTalk rereads numbers and counters by their kanji. Spelt in kana, they stay as the furigana has them. */
export const withNumbersInKana = (words: Candidate[]): Candidate[] =>
  words.map((word, index) =>
    isNumeral(word) || isCounter(word) || (index > 0 && isNumeral(words[index - 1]))
      ? { ...word, surface: word.reading, base: word.reading }
      : word,
  );

/** The sources of a MeCab dictionary whose only cheap path is these entries in order: each has its own context id. */
export function dictionarySources(entries: Entry[]): Record<string, string> {
  const size = entries.length + 1;
  const ids = Array.from({ length: size }, (_, id) => id);
  const matrix = ids.flatMap((from) => ids.map((to) => `${from} ${to} ${to === (from + 1) % size ? 0 : FORBIDDEN}`));
  const file = (lines: string[]): string => `${lines.join('\n')}\n`;
  return {
    'words.csv': file(entries.map(({ surface, feature }, nth) => `${surface},${nth + 1},${nth + 1},0,${feature}`)),
    'matrix.def': file([`${size} ${size}`, ...matrix]),
    'char.def': file(['DEFAULT 0 1 0', 'SPACE 0 1 0', '0x0020 SPACE']),
    'unk.def': file(['DEFAULT', 'SPACE'].map((kind) => `${kind},0,0,${FORBIDDEN},記号,一般,*,*,*,*,*`)),
  };
}
