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
  'order',
  'joined',
  'split',
  'missing',
  'extra',
  'direction',
  'shape',
  'crossing',
];

/** Whatever accounts for a wrong stroke count is the root cause. Misshapen strokes go worst first. */
function rank(findings: Finding[], surplus: number): Finding[] {
  const counted: Finding['kind'][] = surplus < 0 ? ['joined', 'missing'] : surplus > 0 ? ['split', 'extra'] : [];
  const kinds = [...counted, ...PRECEDENCE];
  return findings.sort((a, b) =>
    a.kind === 'shape' && b.kind === 'shape' ? b.severity - a.severity : kinds.indexOf(a.kind) - kinds.indexOf(b.kind),
  );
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
    findings: rank(
      [...count.findings, ...judgeOrder(count.sequence), ...strokes.findings, ...crossings],
      drawing.strokes.length - reference.strokes.length,
    ),
    guides: strokes.alignment === match.alignment ? guides : guidesOf(model, strokes.alignment),
  };
}
