import type { KanjiReference, Point } from '../types';
import { place, UNPAIRED, type Alignment } from './alignment';
import { judgeCount } from './countVerdicts';
import { judgeCrossings } from './crossings';
import type { Drawing } from './drawing';
import type { Finding } from './findings';
import { findLookAlike } from './lookAlikes';
import { modelOf, type Model } from './model';
import { judgeOrder } from './orderVerdicts';
import { findMatch } from './pairing';
import { judgeStrokes } from './strokeVerdicts';

/** With this many misshapen strokes, and more than half of those drawn, listing them would not help. */
const HOPELESS_STROKES = 4;

const PRECEDENCE: Finding['kind'][] = [
  'joined',
  'split',
  'missing',
  'extra',
  'order',
  'direction',
  'shape',
  'crossing',
];

function byPrecedence(a: Finding, b: Finding): number {
  if (a.kind === 'shape' && b.kind === 'shape') return b.severity - a.severity;
  return PRECEDENCE.indexOf(a.kind) - PRECEDENCE.indexOf(b.kind);
}

function guidesOf({ reference }: Model, { frames }: Alignment): Point[][] {
  return reference.strokes.map(({ points, block }) => place(frames[block], points));
}

/** Everything that is wrong with a drawing, root cause first, and the reference laid over it. */
export function judge(
  drawing: Drawing,
  reference: KanjiReference,
  rivals: KanjiReference[],
): { findings: Finding[]; guides: Point[][] } {
  const model = modelOf(reference);
  const match = findMatch(drawing.sketches, model);
  const guides = guidesOf(model, match.alignment);
  const lookAlike = findLookAlike(drawing, model, match, rivals);
  if (lookAlike) return { findings: [lookAlike], guides };

  const count = judgeCount(drawing, model, match, guides);
  const strokes = judgeStrokes(drawing, model, count.whole, match.alignment);
  const misshapen = strokes.findings.filter((finding) => finding.kind === 'shape');
  if (misshapen.length >= HOPELESS_STROKES && 2 * misshapen.length > drawing.strokes.length) {
    const stroke = Math.min(...misshapen.map((finding) => finding.stroke));
    return { findings: [{ kind: 'unrecognised', stroke, drawn: misshapen.map(({ drawn }) => drawn) }], guides };
  }
  const sound = count.whole.map((j) => (misshapen.some(({ stroke }) => stroke === j) ? UNPAIRED : j));
  const crossings = judgeCrossings(drawing, model, sound, strokes.alignment.scale);
  return {
    findings: [...count.findings, ...judgeOrder(count.sequence), ...strokes.findings, ...crossings].sort(byPrecedence),
    guides: strokes.alignment === match.alignment ? guides : guidesOf(model, strokes.alignment),
  };
}
