import simplify from 'simplify-js';
import svgpath from 'svgpath';
import type { Point } from '@/features/handwriting/types';

const STEPS_PER_CURVE = 10;
/** How far the polyline may stray from the curve, in pad units. */
const TOLERANCE = 0.2;

function cubic(a: number, b: number, c: number, d: number, t: number): number {
  const u = 1 - t;
  return u * u * u * a + 3 * u * u * t * b + 3 * u * t * t * c + t * t * t * d;
}

/** A KanjiVG path (one move, then cubic curves) as a short polyline. */
export function flatten(path: string): Point[] {
  const points: { x: number; y: number }[] = [];
  svgpath(path)
    .abs()
    .unshort()
    .iterate((segment, _index, fromX, fromY) => {
      if (segment[0] === 'M') {
        points.push({ x: segment[1], y: segment[2] });
      } else if (segment[0] === 'C') {
        const [, x1, y1, x2, y2, x, y] = segment;
        for (let step = 1; step <= STEPS_PER_CURVE; step++) {
          const t = step / STEPS_PER_CURVE;
          points.push({ x: cubic(fromX, x1, x2, x, t), y: cubic(fromY, y1, y2, y, t) });
        }
      } else {
        throw new Error(`Unexpected command in KanjiVG path ${path}`);
      }
    });
  return simplify(points, TOLERANCE, true).map(({ x, y }) => [Math.round(x * 10) / 10, Math.round(y * 10) / 10]);
}
