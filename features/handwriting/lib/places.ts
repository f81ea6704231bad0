import type { KanjiReference, Point } from '../types';
import { angleBetween, boxAround, chord, distance, pathLength, type Box } from './geometry';

/** The outer share of a box, on each side, that counts as its top, bottom, left or right. */
const EDGE = 0.3;
/** A component whose centre is this far off the middle, as a share of the kanji, is on that side. */
const OFF_CENTRE = 0.13;
/** A stroke whose ends are closer than this share of its length turns a corner. */
const STRAIGHTNESS = 0.86;
const DOT_LENGTH = 24;
const ORDINALS = ['second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth', 'tenth'];

/** The strokes of the component that holds a stroke. Empty when none does. */
export function partStrokes({ strokes }: KanjiReference, stroke: number): number[] {
  const { component } = strokes[stroke];
  return component === null ? [] : strokes.map((_, j) => j).filter((j) => strokes[j].component === component);
}

export function labelOf({ strokes, components }: KanjiReference, stroke: number): string | null {
  const { component } = strokes[stroke];
  return component === null ? null : components[component].label;
}

function boxOf({ strokes }: KanjiReference, among: number[]): Box {
  return boxAround(among.map((j) => strokes[j].points));
}

function everyStroke({ strokes }: KanjiReference): number[] {
  return strokes.map((_, j) => j);
}

/** The centre of `inner`, from 0 to 1 across and down `outer`. */
function within(inner: Box, outer: Box): Point {
  return [
    ((inner.left + inner.right) / 2 - outer.left) / (outer.right - outer.left || 1),
    ((inner.top + inner.bottom) / 2 - outer.top) / (outer.bottom - outer.top || 1),
  ];
}

function regionName([x, y]: Point, edge: number): string {
  const row = y < edge ? 'top' : y > 1 - edge ? 'bottom' : '';
  const column = x < edge ? 'left' : x > 1 - edge ? 'right' : '';
  return `${row} ${column}`.trim() || 'middle';
}

function at(region: string): string {
  if (region === 'middle') return 'in the middle';
  return `${region === 'left' || region === 'right' ? 'on' : 'at'} the ${region}`;
}

/** Where some strokes lie in the whole kanji: "on the right". */
export function sideOf(reference: KanjiReference, among: number[]): string {
  return at(regionName(within(boxOf(reference, among), boxOf(reference, everyStroke(reference))), 0.5 - OFF_CENTRE));
}

/** The named component that holds a stroke, and where it is: "己, on the right". Null without a name to give. */
export function partName(reference: KanjiReference, stroke: number): string | null {
  const label = labelOf(reference, stroke);
  if (label === null) return null;
  const { position } = reference.components[reference.strokes[stroke].component ?? 0];
  const side = sideOf(reference, partStrokes(reference, stroke));
  const encloses = position === 'kamae' || position === 'tare' || position === 'nyo';
  const isRepeated = reference.components.filter((component) => component.label === label).length > 1;
  if (encloses || (side === at('middle') && position === null && !isRepeated)) return label;
  return `${label}, ${side}`;
}

export function turnsCorner(points: Point[]): boolean {
  return distance(points[0], points[points.length - 1]) < STRAIGHTNESS * pathLength(points);
}

function nounOf({ strokes }: KanjiReference, stroke: number): string {
  const { points, kind } = strokes[stroke];
  const heading = angleBetween([1, 0], chord(points));
  if (kind.startsWith('㇚')) return 'vertical';
  if (/^[㇁㇂㇃]/.test(kind)) return 'hooked curve';
  if (/^[㇖]/.test(kind)) return 'hooked horizontal';
  if (kind.startsWith('㇀') && heading < -10) return 'rising stroke';
  if (kind.startsWith('㇔') && pathLength(points) < DOT_LENGTH) return 'dot';
  if (kind.startsWith('㇒')) return 'leftward sweep';
  if (turnsCorner(points)) return 'bent stroke';
  if (kind.startsWith('㇏')) return 'rightward sweep';
  if (Math.abs(heading) < 20) return 'horizontal';
  if (heading < 0) return 'rising stroke';
  if (kind.startsWith('㇑') || Math.abs(heading - 90) < 15) return 'vertical';
  return heading < 90 ? 'rightward sweep' : 'leftward sweep';
}

/** Picks a stroke out from others by its kind and rank: "the upper horizontal". */
export function strokeName(reference: KanjiReference, stroke: number, among = everyStroke(reference)): string {
  const noun = nounOf(reference, stroke);
  const peers = among.filter((j) => nounOf(reference, j) === noun);
  if (peers.length === 1) return `the ${noun}`;
  const centres = peers.map((j): Point => {
    const { left, right, top, bottom } = boxOf(reference, [j]);
    return [(left + right) / 2, (top + bottom) / 2];
  });
  const spread = boxAround([centres]);
  const axis = spread.right - spread.left > spread.bottom - spread.top ? 0 : 1;
  const own = centres[peers.indexOf(stroke)][axis];
  const rank = centres.filter((centre) => centre[axis] < own).length;
  const [first, last] = axis === 0 ? ['left', 'right'] : peers.length === 2 ? ['upper', 'lower'] : ['top', 'bottom'];
  if (rank === 0) return `the ${first} ${noun}`;
  if (rank === peers.length - 1) return `the ${last} ${noun}`;
  if (peers.length === 3) return `the middle ${noun}`;
  return rank <= ORDINALS.length ? `the ${ORDINALS[rank - 1]} ${noun} from the ${first}` : `a ${noun} near the ${last}`;
}

/** Where a stroke belongs: "the top of 己, on the right", or without a component to name, "the upper horizontal". */
export function whereIs(reference: KanjiReference, stroke: number): string {
  const part = partName(reference, stroke);
  if (part === null) {
    const { strokes } = reference;
    const block = everyStroke(reference).filter((j) => strokes[j].block === strokes[stroke].block);
    const side = sideOf(reference, block);
    return side === at('middle') ? strokeName(reference, stroke) : `${strokeName(reference, stroke, block)}, ${side}`;
  }
  const among = partStrokes(reference, stroke);
  const box = boxOf(reference, among);
  const regions = among.map((j) => regionName(within(boxOf(reference, [j]), box), EDGE));
  const region = regions[among.indexOf(stroke)];
  const isAlone = regions.filter((other) => other.includes(region)).length === 1;
  const isEnd = isAlone && (region === 'top' || region === 'bottom');
  return `${isEnd ? `the ${region}` : strokeName(reference, stroke, among)} of ${part}`;
}
