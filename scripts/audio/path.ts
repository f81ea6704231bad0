import { type Candidate, endOf } from './candidates';
import { soundsLike, soundsOf } from './kana';
import { PARTICLE_SOUNDS, type Utterance } from './utterance';

/** The dictionary's cost for one word following another. */
export type ConnectionCost = (rightId: number, leftId: number) => number;

/** Either the words to say, or the stretch of furigana that no word spells. */
export type Path = { words: Candidate[] } | { unspelt: string };

interface Step {
  words: Candidate[];
  kanaEnd: number;
  cost: number;
}

const SENTENCE_EDGE = 0;

/** Where in the reading `candidate` ends if it starts at `kanaStart`, or null if it does not spell the furigana. */
function spell(utterance: Utterance, candidate: Candidate, kanaStart: number): number | null {
  const { kana, anchors, possibleParticles } = utterance;
  const sound = soundsOf(candidate.isAuthored ? candidate.reading : candidate.sound);
  const fits = [...sound].every((said, nth) => {
    const index = kanaStart + nth;
    return soundsLike(kana, index, said) || (possibleParticles.has(index) && PARTICLE_SOUNDS[kana[index]] === said);
  });
  const kanaEnd = kanaStart + sound.length;
  return fits && (anchors.get(endOf(candidate)) ?? kanaEnd) === kanaEnd ? kanaEnd : null;
}

function unspeltAt({ text, kana, anchors }: Utterance, position: number): string {
  const places = [...anchors.keys()];
  const start = Math.max(...places.filter((place) => place <= position));
  const end = Math.min(...places.filter((place) => place > position));
  return `${text.slice(start, end)}[${kana.slice(anchors.get(start), anchors.get(end))}]`;
}

/** MeCab's own search, held to the furigana: it gives MeCab's analysis wherever that already reads correctly. */
export function cheapestPath(utterance: Utterance, candidates: Candidate[], connection: ConnectionCost): Path {
  const costOnward = (step: Step, leftId: number): number =>
    step.cost + connection(step.words.at(-1)?.rightId ?? SENTENCE_EDGE, leftId);
  const stepsTo = new Map<number, Step[]>([[0, [{ words: [], kanaEnd: 0, cost: 0 }]]]);

  for (const candidate of [...candidates].sort((a, b) => a.start - b.start)) {
    const best = new Map<number, Step>();
    for (const step of stepsTo.get(candidate.start) ?? []) {
      const kanaEnd = spell(utterance, candidate, step.kanaEnd);
      const cost = costOnward(step, candidate.leftId) + candidate.cost;
      if (kanaEnd !== null && cost < (best.get(kanaEnd)?.cost ?? Infinity)) {
        best.set(kanaEnd, { words: [...step.words, candidate], kanaEnd, cost });
      }
    }
    if (best.size > 0) stepsTo.set(endOf(candidate), [...(stepsTo.get(endOf(candidate)) ?? []), ...best.values()]);
  }

  const complete = stepsTo.get(utterance.text.length);
  if (!complete) return { unspelt: unspeltAt(utterance, Math.max(...stepsTo.keys())) };
  return { words: complete.sort((a, b) => costOnward(a, SENTENCE_EDGE) - costOnward(b, SENTENCE_EDGE))[0].words };
}
