import type { KanjiReference, Point, ReferenceStroke } from '../types';
import { withoutTail } from './ink';
import { sketchOf, type Sketch } from './sketch';

/** KanjiVG's stroke classes that end in a hook, which handwriting may leave out. */
const HOOKED = /[㇁㇂㇃㇆㇈㇉㇖㇚㇟㇡㇓]/;
/** The longest hook that may be left out. Raise it to forgive more. */
const HOOK_LENGTH = 16;

/** A reference, prepared for comparison. */
export interface Model {
  reference: KanjiReference;
  /** Each stroke without its hook. */
  bodies: Point[][];
  sketches: Sketch[];
  blocks: number[];
  blockCount: number;
}

function withoutHook({ points, kind }: ReferenceStroke): Point[] {
  return HOOKED.test(kind) ? withoutTail(points, HOOK_LENGTH) : points;
}

export function modelOf(reference: KanjiReference): Model {
  const bodies = reference.strokes.map(withoutHook);
  const blocks = reference.strokes.map(({ block }) => block);
  return { reference, bodies, sketches: bodies.map(sketchOf), blocks, blockCount: Math.max(...blocks) + 1 };
}
