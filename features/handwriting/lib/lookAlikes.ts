import type { KanjiReference } from '../types';
import { place } from './alignment';
import type { Drawing } from './drawing';
import type { Finding, Hint } from './findings';
import { angleBetween, chord, pathLength } from './geometry';
import { libertiesOf, modelOf, type Model } from './model';
import { findMatch, misfits, type Match } from './pairing';
import { compare, nameFlaw } from './shape';
import { judgeStrokes } from './strokeVerdicts';

/** How much better a look-alike must fit than the kanji asked for. Raise it to loosen. */
const RIVAL_MARGIN = 0.35;
/** Strokes within this many degrees count as parallel. */
const PARALLEL = 20;
/** How many times longer one parallel stroke must be than another for the difference to be a feature. */
const CLEARLY_LONGER = 1.15;
/** With this many strokes closer to the look-alike, it is a whole component that differs. */
const MANY_STROKES = 3;
const NOTABLE_GAIN = 0.6;

/** Two parallel strokes whose lengths were exchanged, as in 未 and 末: the one that should be shorter comes first. */
function exchangedLengths({ bodies }: Drawing, model: Model, { pairing }: Match, worst: number): number[] | undefined {
  const own = model.bodies[pairing[worst]];
  return pairing
    .flatMap((j, i) =>
      Math.abs(angleBetween(chord(own), chord(model.bodies[j]))) < PARALLEL
        ? [
            [worst, i],
            [i, worst],
          ]
        : [],
    )
    .find(
      ([a, b]) =>
        pathLength(model.bodies[pairing[b]]) > CLEARLY_LONGER * pathLength(model.bodies[pairing[a]]) &&
        pathLength(bodies[a]) > CLEARLY_LONGER * pathLength(bodies[b]),
    );
}

function explain(drawing: Drawing, model: Model, match: Match, rival: Model, rivalMatch: Match): Finding {
  const { pairing, alignment } = match;
  const theirs = misfits(drawing.sketches, rivalMatch.pairing, rivalMatch.alignment);
  const gains = misfits(drawing.sketches, pairing, alignment).map((cost, i) => cost - theirs[i]);
  const worst = gains.indexOf(Math.max(...gains));
  const finding = (drawn: number, hint: Hint): Finding => ({
    kind: 'look-alike',
    stroke: pairing[drawn],
    drawn,
    rival: rival.reference.char,
    hint,
  });
  const isSameOrder = pairing.every((j, i) => j === rivalMatch.pairing[i]);
  const many = gains.filter((gain) => gain > NOTABLE_GAIN).length >= MANY_STROKES;
  if (many && model.blockCount > 1) return finding(worst, { kind: 'part' });
  const pair = isSameOrder && exchangedLengths(drawing, model, match, worst);
  if (pair) return finding(pair[0], { kind: 'shorter', than: pairing[pair[1]] });
  const guide = place(alignment.frames[model.blocks[pairing[worst]]], model.bodies[pairing[worst]]);
  const found = compare(
    drawing.bodies[worst],
    guide,
    alignment.scale,
    libertiesOf(model.reference.strokes[pairing[worst]], guide),
  );
  return finding(worst, { kind: 'flaw', flaw: nameFlaw(drawing.bodies[worst], guide, alignment.scale, found) });
}

/** The look-alike that the ink fits clearly better than the kanji asked for, if there is one. */
export function findLookAlike(drawing: Drawing, model: Model, match: Match, rivals: KanjiReference[]): Finding | null {
  const count = drawing.strokes.length;
  if (count !== model.blocks.length) return null;
  const winner = rivals
    .filter(({ strokes }) => strokes.length === count)
    .map(modelOf)
    .map((rival) => ({ rival, rivalMatch: findMatch(drawing.sketches, rival) }))
    .filter(({ rivalMatch }) => rivalMatch.cost + RIVAL_MARGIN < match.cost)
    .sort((a, b) => a.rivalMatch.cost - b.rivalMatch.cost)
    .find(
      ({ rival, rivalMatch: { pairing, alignment } }) =>
        judgeStrokes(drawing, rival, pairing, alignment).findings.length === 0,
    );
  return winner ? explain(drawing, model, match, winner.rival, winner.rivalMatch) : null;
}
