import { foldJapanese } from '@/lib/japanese/fold';
import { romajiToKana } from '@/lib/japanese/romaji';

import { keywordsOf, phraseOf, VERB_MARK } from './english';

/** Everything that a query may mean, folded as the index is. */
export interface Query {
  /** Japanese forms, to match exactly or deinflected. The likeliest is first. */
  forms: string[];
  /** English terms that a whole gloss may equal. */
  phrases: string[];
  /** English words that an entry's glosses may all contain. */
  keywords: string[];
  prefixes: string[];
  /** The kana before a syllable that is still being typed: たべ for "tabet". */
  unfinished: string[];
}

const JAPANESE = /[\u3005-\u3007\u3041-\u30ff\u3400-\u9fff\uf900-\ufaff\uff66-\uff9f\ud840-\ud888]/;
const SURROUNDING_PUNCTUATION = /^[「『("'“〜~…]+|[」』)"'”〜~…。、,.!?]+$/g;
const UNFINISHED_SYLLABLE = /(?:[bcdfghjklmprstvwxyz]{1,3}|ん|ny)$/;

const distinct = (texts: string[]): string[] => [...new Set(texts)].filter((text) => text !== '');
const hasLatin = (text: string): boolean => /[a-zāīūēōâîûêô]/.test(text);

function readEnglish(text: string): Pick<Query, 'phrases' | 'keywords' | 'prefixes'> {
  const { phrase, isVerb } = phraseOf(text);
  // Compounds are written open, closed or hyphenated, and the index holds the last two closed.
  const spellings = distinct([phrase, phraseOf(text.replace(/-/g, ' ')).phrase, phrase.replace(/ /g, '')]);
  return {
    phrases: spellings.flatMap((term) => (isVerb ? [term + VERB_MARK] : [term, term + VERB_MARK])),
    keywords: keywordsOf(text),
    prefixes: distinct([phrase]),
  };
}

export function readQuery(text: string): Query {
  const folded = foldJapanese(text);
  const bare = text.normalize('NFKC').trim().replace(SURROUNDING_PUNCTUATION, '');
  const kana = hasLatin(folded) ? romajiToKana(bare).map(foldJapanese) : [];
  const forms = distinct([folded, foldJapanese(bare), ...kana.filter((spelling) => !hasLatin(spelling))]);
  const english = readEnglish(JAPANESE.test(text) ? '' : text);
  const unfinished = distinct(kana.map((spelling) => spelling.replace(UNFINISHED_SYLLABLE, '')));
  // The folded text has lost its spaces, and "go o" is no start of "good".
  const japanesePrefixes = forms.filter((form) => JAPANESE.test(form) || english.prefixes.length === 0);
  return {
    ...english,
    forms,
    prefixes: [...japanesePrefixes, ...english.prefixes],
    unfinished: unfinished.filter((start) => !hasLatin(start) && !forms.includes(start)),
  };
}
