import type { CheckResult, ErrorType, KanjiReference, Point, Refusal, StrokeError } from '../types';
import { meanDistance, resample } from './geometry';

/** The most strokes that one drawing may have. The largest jōyō kanji has 29. */
export const MAX_STROKES = 64;

function refuse(refusal: Refusal): CheckResult {
  return { pass: false, errors: [], guides: [], refusal };
}

export function checkKanji(ink: Point[][], reference: KanjiReference, rivals: KanjiReference[]): CheckResult {
  if (ink.length === 0) return refuse({ reason: 'empty', message: 'Write the kanji first.' });
  if (ink.length > MAX_STROKES) {
    return refuse({ reason: 'too-many-strokes', message: `That is more than ${MAX_STROKES} strokes. Undo or clear.` });
  }
  const { strokes, components } = reference;
  const errors: StrokeError[] = [];
  const report = (type: ErrorType, i: number, message: string): void => {
    const owner = strokes[i]?.component ?? null;
    errors.push({
      type,
      stroke: i + 1,
      part: owner === null ? null : { element: components[owner].element, position: components[owner].position },
      message,
      drawn: i < ink.length ? [i] : [],
      expected: i < strokes.length ? [i] : [],
      partStrokes: strokes.flatMap((stroke, j) => (owner !== null && stroke.component === owner ? [j] : [])),
    });
  };
  ink.slice(0, strokes.length).forEach((points, i) => {
    const model = resample(strokes[i].points, 32);
    const forward = meanDistance(resample(points, 32), model);
    const backward = meanDistance(resample([...points].reverse(), 32), model);
    if (Math.min(forward, backward) > 12) report('shape', i, `Wrong shape: stroke ${i + 1} is out of place.`);
    else if (backward < forward) report('direction', i, `Wrong direction: stroke ${i + 1} is backwards.`);
  });
  if (ink.length < strokes.length) report('missing', ink.length, `Missing stroke ${ink.length + 1}.`);
  if (ink.length > strokes.length) report('extra', strokes.length, `Extra stroke ${strokes.length + 1}.`);
  return { pass: errors.length === 0, errors, guides: strokes.map(({ points }) => points), refusal: null };
}
