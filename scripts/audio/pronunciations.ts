import { z } from 'zod';

import { asKana, withoutRuby } from '@/lib/japanese/ruby';

import { type Fault, many, readRecords, validate } from '../content/records';
import type { Candidate } from './candidates';
import { countMorae, isKana, katakana } from './kana';
import type { Utterance } from './utterance';

export const PRONUNCIATIONS_FILE = 'content/pronunciations.txt';

export type Pronunciation = Omit<Candidate, 'start'>;

/** Each kind's part of speech, with its context id from the dictionary's left-id.def. */
const KINDS: Record<string, { grammar: string; id: number; joining: string }> = {
  noun: { grammar: '名詞,一般,*,*,*,*', id: 1345, joining: 'C1' },
  surname: { grammar: '名詞,固有名詞,人名,姓,*,*', id: 1350, joining: 'C1' },
  name: { grammar: '名詞,固有名詞,人名,名,*,*', id: 1351, joining: 'C1' },
  place: { grammar: '名詞,固有名詞,地域,一般,*,*', id: 1353, joining: 'C1' },
  adverb: { grammar: '名詞,副詞可能,*,*,*,*', id: 1375, joining: 'C1' },
  suffix: { grammar: '名詞,接尾,一般,*,*,*', id: 1358, joining: 'C3' },
  counter: { grammar: '名詞,接尾,助数詞,*,*,*', id: 1360, joining: 'C3' },
};
const KIND_NAMES = Object.keys(KINDS).join('|');
const LINE = new RegExp(`^(\\S+)\\s+(\\d+)(?:\\s+(${KIND_NAMES}))?(?:\\s+([ぁ-ゖァ-ヺー]+))?$`);

export const pronunciationSchema = z.string().transform((line, context): Pronunciation => {
  const [, ruby = '', accent, kind = 'noun', spoken] = LINE.exec(line) ?? [];
  const reading = katakana(asKana(ruby));
  const sound = spoken ? katakana(spoken) : reading;
  const morae = countMorae(sound);
  if (!isKana(reading)) context.addIssue(`expected "<word with furigana> <accent> [${KIND_NAMES}] [spoken form]"`);
  else if (Number(accent) > morae) context.addIssue(`the accent is past the last of the word's ${morae} morae`);
  const { grammar, id, joining } = KINDS[kind];
  const surface = withoutRuby(ruby);
  return {
    surface,
    base: surface,
    reading,
    sound,
    accent: `${accent}/${morae}`,
    grammar,
    joining,
    leftId: id,
    rightId: id,
    cost: 0,
    isAuthored: true,
  };
});

export const readPronunciations = (faults: Fault[]): Pronunciation[] =>
  readRecords(PRONUNCIATIONS_FILE, faults)
    .flatMap((record) => validate(record, z.object({ word: many(pronunciationSchema) }), faults))
    .flatMap(({ word }) => word);

/** Places each authored word wherever it is spelt, short of splitting a pair of furigana brackets. */
export const authoredCandidates = ({ text, anchors }: Utterance, pronunciations: Pronunciation[]): Candidate[] =>
  pronunciations.flatMap((word) =>
    [...anchors.keys()]
      .filter((start) => text.startsWith(word.surface, start) && anchors.has(start + word.surface.length))
      .map((start) => ({ ...word, start })),
  );
