import { countMorae, isKana, katakana, soundsOf } from './kana';

/** One way to read a stretch of a sentence, in the terms of Open JTalk's dictionary. */
export interface Candidate {
  surface: string;
  start: number;
  leftId: number;
  rightId: number;
  cost: number;
  /** Four levels of part of speech, the conjugation and its form, joined by commas. */
  grammar: string;
  base: string;
  reading: string;
  sound: string;
  /** The mora after which the pitch falls, and the number of morae: `1/3`. */
  accent: string;
  /** How its accent joins that of the word before. */
  joining: string;
  isAuthored?: boolean;
}

export const MECAB_FORMAT = '%m\\t%ps\\t%phl\\t%phr\\t%c\\t%H\\n';

export const endOf = ({ start, surface }: Candidate): number => start + surface.length;

export const isNumeral = ({ grammar }: Candidate): boolean => grammar.startsWith('名詞,数,');

export const isCounter = ({ grammar }: Candidate): boolean => grammar.startsWith('名詞,接尾,助数詞');

/** A word in kana that the dictionary lacks takes the accent of most loanwords, on the third mora from its end. */
function guessFrom(surface: string): Pick<Candidate, 'base' | 'reading' | 'sound' | 'accent' | 'joining'> {
  const sound = isKana(surface) ? katakana(surface) : surface;
  const morae = countMorae(sound);
  return { base: surface, reading: sound, sound, accent: `${Math.max(1, morae - 2)}/${morae}`, joining: 'C1' };
}

/** Reads what `mecab --all-morphs` prints for `text` in `MECAB_FORMAT`. */
export function parseCandidates(text: string, output: string): Candidate[] {
  const bytes = Buffer.from(text);
  return output
    .split('\n')
    .map((line) => line.split('\t'))
    .filter(([surface, offset]) => surface && offset)
    .map(([surface, offset, leftId, rightId, cost, feature]) => {
      const fields = feature.split(',');
      const [base, reading, sound, accent, joining] = fields.slice(6);
      return {
        surface,
        start: bytes.subarray(0, Number(offset)).toString().length,
        leftId: Number(leftId),
        rightId: Number(rightId),
        cost: Number(cost),
        grammar: fields.slice(0, 6).join(','),
        ...(accent ? { base, reading, sound, accent, joining } : guessFrom(surface)),
      };
    });
}

const NUMERAL_FORMS: Record<string, string[]> = {
  一: ['イッ'],
  二: ['ニー'],
  四: ['ヨ', 'シ'],
  五: ['ゴー'],
  六: ['ロッ'],
  七: ['シチ'],
  八: ['ハッ'],
  九: ['ク'],
  十: ['ジュッ', 'ジッ'],
  百: ['ヒャッ', 'ビャク', 'ビャッ', 'ピャク', 'ピャッ'],
  千: ['ゼン'],
};
const VOICING_MARKS = ['\u3099', '\u309a'];

function changedSounds(candidate: Candidate): string[] {
  if (isNumeral(candidate)) return NUMERAL_FORMS[candidate.surface] ?? [];
  if (!isCounter(candidate)) return [];
  const sound = soundsOf(candidate.sound);
  return VOICING_MARKS.map((mark) => (sound[0].replace('ワ', 'ハ') + mark).normalize('NFC'))
    .filter((first) => first.length === 1)
    .map((first) => first + sound.slice(1));
}

/** Adds the forms that numerals and counters take together, as in いっぽん, which the dictionary does not list. */
export const withSoundChanges = (candidates: Candidate[]): Candidate[] =>
  candidates.flatMap((candidate) => [
    candidate,
    ...changedSounds(candidate).map((sound) => {
      const morae = countMorae(sound);
      return { ...candidate, sound, accent: `${Math.min(parseInt(candidate.accent), morae)}/${morae}` };
    }),
  ]);
