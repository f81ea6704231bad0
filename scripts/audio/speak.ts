import { type Analyser, hiragana } from '../content/morphemes';
import { withSoundChanges } from './candidates';
import { expectedSounds, misreading, spokenIn } from './comparison';
import { cheapestPath } from './path';
import { authoredCandidates, type Pronunciation, PRONUNCIATIONS_FILE } from './pronunciations';
import { toEntries, withNumbersInKana } from './sentenceDictionary';
import { type Dictionary, synthesise } from './tools';
import { toUtterance } from './utterance';

export interface Speaker {
  dictionary: Dictionary;
  pronunciations: Pronunciation[];
  analyser: Analyser;
}

const advice = (line: string): string =>
  `Correct the furigana, or add one line for the whole word to ${PRONUNCIATIONS_FILE}: "word: ${line}" (see docs/audio.md)`;

/** Says `ruby` into `folder`. Returns what is wrong with the reading, or null if it is as authored. */
export async function speak(ruby: string, folder: string, speaker: Speaker): Promise<string | null> {
  const { dictionary, pronunciations, analyser } = speaker;
  const utterance = toUtterance(ruby);
  const candidates = withSoundChanges([
    ...(await dictionary.candidatesIn(utterance.text, folder)),
    ...authoredCandidates(utterance, pronunciations),
  ]);
  const path = cheapestPath(utterance, candidates, dictionary.connection);
  if ('unspelt' in path) {
    const word = path.unspelt.replace(/\[.*\]/, hiragana);
    return `the voice's dictionary lacks ${word}. ${advice(`${word} <accent>`)}`;
  }

  const expected = expectedSounds(utterance, analyser.tokenize(utterance.text), path.words);
  let fault: string | null = null;
  for (const words of [path.words, withNumbersInKana(path.words)]) {
    fault = misreading(expected, spokenIn(await synthesise(toEntries(words), folder)));
    if (!fault) return null;
  }
  return `${fault}. ${advice('<word with furigana> <accent> [spoken form]')}`;
}
