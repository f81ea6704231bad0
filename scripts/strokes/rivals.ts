import { meanDistance, resample } from '@/features/handwriting/lib/geometry';
import type { KanjiReference } from '@/features/handwriting/types';

const MAX_RIVALS = 4;
/** Mean stroke distance within which two kanji count as look-alikes. Raise it to compare more pairs at each check. */
const RIVAL_DISTANCE = 8;
/** Added to that, divided by the stroke count: in a simple kanji, one differing stroke weighs more. */
const SPARSE_ALLOWANCE = 36;
const SKETCH_POINTS = 4;

/** How far each stroke is from the nearest stroke of the other kanji, whatever the order, averaged both ways. */
function separation(a: number[][], b: number[][]): number {
  const nearestToB = b.map(() => Infinity);
  let sum = 0;
  for (const stroke of a) {
    let nearest = Infinity;
    for (let j = 0; j < b.length; j++) {
      const distance = meanDistance(stroke, b[j]);
      if (distance < nearest) nearest = distance;
      if (distance < nearestToB[j]) nearestToB[j] = distance;
    }
    sum += nearest;
  }
  return nearestToB.reduce((total, distance) => total + distance, sum) / (2 * a.length);
}

/** The look-alikes of each kanji among the others with its stroke count, nearest first. */
export function findRivals(kanji: Omit<KanjiReference, 'rivals'>[]): string[][] {
  const sketches = kanji.map(({ strokes }) => strokes.map(({ points }) => resample(points, SKETCH_POINTS)));
  const near = kanji.map((): { char: string; distance: number }[] => []);
  for (let i = 0; i < kanji.length; i++) {
    for (let j = 0; j < i; j++) {
      if (sketches[i].length !== sketches[j].length) continue;
      const distance = separation(sketches[i], sketches[j]);
      if (distance > RIVAL_DISTANCE + SPARSE_ALLOWANCE / sketches[i].length) continue;
      near[i].push({ char: kanji[j].char, distance });
      near[j].push({ char: kanji[i].char, distance });
    }
  }
  return near.map((list) =>
    list
      .sort((a, b) => a.distance - b.distance)
      .slice(0, MAX_RIVALS)
      .map(({ char }) => char),
  );
}
