import simplify from 'simplify-js';
import type { Point } from '../types';
import { angleBetween, clamp, distance, PAD_SIZE, pathLength, reversed } from './geometry';

/** Wobble smaller than this is tremor, not shape. Raise it to forgive shakier hands. */
const TREMOR = 1.6;
/** Points this close together are averaged. Raise it to smooth more. */
const HUDDLE = 2;
/** Longer strokes are thinned to about this many points, which bounds the time of a check. */
const MAX_POINTS = 100;
/** How far off the pad ink is followed. */
const REACH = 3 * PAD_SIZE;
/** The longest entry tick or pen-lift flick. Raise it to forgive longer ones. */
const FLICK_LENGTH = 9;
/** On a second look, a flick on a long stroke may be this long, within this share of it. Raise them to loosen. */
const LONG_FLICK_LENGTH = 14;
const LONG_FLICK_SHARE = 0.3;
/** The share of a rising stroke that its lead-in may take. Raise it to loosen. */
const LEAD_IN_SHARE = 0.6;
/** The least turn, in degrees, that sets a flick apart from its stroke. Lower it to forgive gentler ones. */
const FLICK_TURN = 30;
/** The share of a stroke that is dropped as a flick without a second look. */
const PLAIN_FLICK_SHARE = 0.36;
/** The share of a stroke that may be a flick at the very most, as on a dot. Raise it to forgive more. */
const MAX_FLICK_SHARE = 0.7;

/** The ends of a stroke, and between them the mean of each huddle of points: a slow pen reports many. */
function steady(raw: Point[]): { x: number; y: number }[] {
  const points: { x: number; y: number }[] = [];
  let x = 0, y = 0, sumX = 0, sumY = 0, count = 0; // prettier-ignore
  for (let i = 0; i < raw.length; i++) {
    if (!Number.isFinite(raw[i][0] + raw[i][1])) continue;
    x = clamp(raw[i][0], -REACH, REACH);
    y = clamp(raw[i][1], -REACH, REACH);
    if (count === 0) {
      points.push({ x, y });
    } else if ((x - sumX / count) ** 2 + (y - sumY / count) ** 2 > HUDDLE * HUDDLE) {
      points.push({ x: sumX / count, y: sumY / count });
      sumX = sumY = count = 0;
    }
    sumX += x;
    sumY += y;
    count++;
  }
  if (count > 0) points.push({ x, y });
  return points;
}

/** A raw stroke as a short polyline without tremor. Empty if it has no usable point. */
export function tidy(raw: Point[]): Point[] {
  const points = steady(raw);
  const stride = Math.ceil(points.length / MAX_POINTS);
  const thinned = stride > 1 ? points.filter((_, i) => i % stride === 0 || i === points.length - 1) : points;
  return simplify(thinned, TREMOR, true).map(({ x, y }): Point => [x, y]);
}

/** The vertices at which a short tail may be cut off the end of a stroke, sharpest turn first. */
function tailCorners(points: Point[], longest: number): number[] {
  const last = points.length - 1;
  const corners: { at: number; turn: number }[] = [];
  for (let at = last - 1; at > 0 && distance(points[at], points[last]) <= longest; at--) {
    let before = at - 1;
    while (before > 0 && distance(points[before], points[at]) < FLICK_LENGTH / 2) before--;
    const arriving: Point = [points[at][0] - points[before][0], points[at][1] - points[before][1]];
    const leaving: Point = [points[last][0] - points[at][0], points[last][1] - points[at][1]];
    const turn = Math.abs(angleBetween(arriving, leaving));
    if (turn > FLICK_TURN) corners.push({ at, turn });
  }
  return corners.sort((a, b) => b.turn - a.turn).map(({ at }) => at);
}

/** A stroke without the hook or flick, up to `longest` units, that ends it. */
export function withoutTail(points: Point[], longest: number): Point[] {
  if (points.length < 3) return points;
  const corners = tailCorners(points, Math.min(longest, PLAIN_FLICK_SHARE * pathLength(points)));
  return corners.length > 0 ? points.slice(0, corners[0] + 1) : points;
}

/** The likeliest reading of a drawn stroke: without its entry tick and its closing flick. */
export function bodyOf(points: Point[]): Point[] {
  if (points.length < 3) return points;
  return withoutTail(reversed(withoutTail(reversed(points), FLICK_LENGTH)), FLICK_LENGTH);
}

/** Every fair reading of a drawn stroke, since a short leg may be a flick or may be meant. */
export function readingsOf(points: Point[], leadsIn: boolean): Point[][] {
  const last = points.length - 1;
  const length = pathLength(points);
  const longest = clamp(LONG_FLICK_SHARE * length, FLICK_LENGTH + 1, LONG_FLICK_LENGTH);
  const ends = [last, ...tailCorners(points, longest).slice(0, 2)];
  const starts = [
    0,
    ...tailCorners(reversed(points), leadsIn ? Math.max(longest, LEAD_IN_SHARE * length) : longest)
      .slice(0, 2)
      .map((at) => last - at),
  ];
  const shortest = (1 - MAX_FLICK_SHARE) * length;
  return starts
    .flatMap((start) => ends.map((end) => points.slice(start, end + 1)))
    .filter((reading) => reading.length > 0 && pathLength(reading) >= shortest);
}
