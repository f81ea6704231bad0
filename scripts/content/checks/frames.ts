import { withoutRuby } from '@/lib/japanese/ruby';

import type { Fault, Place } from '../records';
import { solved, type Sources } from '../sources';

/** The share of sentences that may have the same frame as two or more others. */
const LIMITS = { exercises: 0.03, 'card examples': 0.1 };
type Kind = keyof typeof LIMITS;

/** What is left of a sentence once its kanji and katakana words are blanked. Templates leave the same. */
export const frameOf = (markup: string): string => withoutRuby(markup).replace(/[\p{Script=Han}ァ-ヺー]+/gu, '□');

export function sharedFrames(sources: Sources): { kind: Kind; share: number; flagged: Fault[] }[] {
  const measure = (kind: Kind, sentences: [string, Place][]): { kind: Kind; share: number; flagged: Fault[] } => {
    const framed = sentences.map(([markup, place]) => ({ frame: frameOf(markup), place }));
    const uses = new Map<string, number>();
    for (const { frame } of framed) uses.set(frame, (uses.get(frame) ?? 0) + 1);
    const flagged = framed
      .filter(({ frame }) => (uses.get(frame) ?? 0) >= 3)
      .map(({ frame, place }) => ({ ...place, message: `too many ${kind} share a frame, such as ${frame}` }));
    return { kind, share: flagged.length / Math.max(1, framed.length), flagged };
  };
  return [
    measure(
      'exercises',
      sources.chapters.flatMap(({ exercises }) => exercises).map((exercise) => [solved(exercise), exercise.at()]),
    ),
    measure(
      'card examples',
      sources.cards.map(({ example, at }) => [example, at('example')]),
    ),
  ];
}

export const checkFrames = (sources: Sources): Fault[] =>
  sharedFrames(sources).flatMap(({ kind, share, flagged }) => (share > LIMITS[kind] ? flagged : []));
