import type { IpadicFeatures } from 'kuromoji';

import type { Candidate } from './candidates';
import { soundsLike, soundsOf } from './kana';
import { PARTICLE_SOUNDS, type Utterance } from './utterance';

type Token = Pick<IpadicFeatures, 'surface_form' | 'reading' | 'pronunciation'>;

const TRACE_SOUND_FIELD = 9;

/** What Open JTalk's trace says that it said. */
export const spokenIn = (trace: string): string =>
  soundsOf(
    trace
      .slice(0, trace.indexOf('[Output label]'))
      .split('\n')
      .map((line) => line.split(',')[TRACE_SOUND_FIELD] ?? '')
      .join(''),
  );

/** The places in the text of every は said わ and へ said え, by the tokens of an analyser other than the voice's. */
function particlePlaces(tokens: Token[]): Set<number> {
  const places = new Set<number>();
  let end = 0;
  for (const { surface_form: surface, reading = '', pronunciation = '' } of tokens) {
    end += surface.length;
    for (let back = 1; back <= surface.length; back++) {
      const sound = PARTICLE_SOUNDS[reading.at(-back) ?? ''];
      if (sound && sound === pronunciation.at(-back)) places.add(end - back);
    }
  }
  return places;
}

/** The furigana with each は and へ settled: by an authored word where there is one, or else by `tokens`. */
export function expectedSounds(utterance: Utterance, tokens: Token[], words: Candidate[]): string {
  const { kana, anchors, possibleParticles } = utterance;
  const particles = particlePlaces(tokens);
  const sounds = [...kana].map((written, index) =>
    particles.has(possibleParticles.get(index) ?? -1) ? PARTICLE_SOUNDS[written] : written,
  );
  // Last first, since a spoken form may differ in length from the furigana that it replaces.
  for (const { start, reading, sound } of words.filter(({ isAuthored }) => isAuthored).reverse()) {
    sounds.splice(anchors.get(start) ?? 0, reading.length, sound);
  }
  return sounds.join('');
}

/** Describes the first difference between what should be said and what was, or gives null if there is none. */
export function misreading(expected: string, spoken: string): string | null {
  const places = Array.from({ length: Math.max(expected.length, spoken.length) }, (_, index) => index);
  const wrong = places.find((index) => index >= spoken.length || !soundsLike(expected, index, spoken[index]));
  if (wrong === undefined) return null;
  const around = (kana: string): string => kana.slice(Math.max(0, wrong - 4), wrong + 5);
  return `the voice says ${around(spoken)} for ${around(expected)}`;
}
