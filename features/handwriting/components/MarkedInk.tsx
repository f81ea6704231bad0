import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { usePalette } from '@/theme/paperTheme';

import type { DrawnStroke } from '../hooks/useDrawing';
import { arrowhead, smoothPath } from '../lib/pad/paths';
import type { CheckResult, Point, StrokeError } from '../types';
import { Line, PadLayer, StrokeNumber } from './PadLayer';

/** A stroke as it should be: a dot where the pen lands, and an arrow where it lifts. */
function Guide({ points, isMissing }: { points: Point[]; isMissing: boolean }): ReactElement {
  const { good, card } = usePalette();
  const path = smoothPath(points);
  return (
    <G testID={isMissing ? 'missing-guide' : 'guide'}>
      {!isMissing && <Line d={path} stroke={card} strokeWidth={1.8} />}
      <Line
        d={path}
        stroke={good}
        strokeWidth={isMissing ? 1.6 : 1.1}
        strokeDasharray={isMissing ? '1.6 3' : undefined}
      />
      <Circle cx={points[0][0]} cy={points[0][1]} r={2} fill={good} stroke={card} strokeWidth={0.4} />
      <Path d={arrowhead(points)} fill={good} stroke={card} strokeWidth={0.4} />
    </G>
  );
}

interface Props {
  strokes: DrawnStroke[];
  result: CheckResult | null;
  /** The one error that is shown in full. The strokes of the others are only red. */
  focus: StrokeError | undefined;
}

/** The learner's own ink, never moved or tidied, with the marks of a check on top. */
export function MarkedInk({ strokes, result, focus }: Props): ReactElement {
  const palette = usePalette();
  const guides = result?.guides ?? [];
  const wrong = new Set(result?.errors.flatMap(({ drawn }) => drawn));
  const isMissing = focus?.type === 'missing';
  return (
    <PadLayer>
      {focus && (
        <G testID="part-tint" opacity={0.22}>
          {focus.partStrokes.map((index) => (
            <Line key={index} d={smoothPath(guides[index])} stroke={palette.caution} strokeWidth={13} />
          ))}
        </G>
      )}
      {strokes.map(({ points }, index) => (
        <Line
          key={index}
          testID={wrong.has(index) ? 'wrong-stroke' : 'stroke'}
          d={smoothPath(points)}
          stroke={wrong.has(index) ? palette.vermilion : result?.pass ? palette.good : palette.text}
        />
      ))}
      {focus?.expected.map((index) => (
        <Guide key={index} points={guides[index]} isMissing={isMissing} />
      ))}
      {focus?.expected
        .filter((index) => isMissing || index + 1 !== focus.stroke)
        .map((index) => (
          <StrokeNumber
            key={index}
            number={index + 1}
            points={guides[index]}
            fill={palette.good}
            color={palette.card}
          />
        ))}
      {result?.errors
        .filter(({ type, drawn }) => type !== 'missing' && drawn.length > 0)
        .map(({ stroke, drawn }, nth) => (
          <StrokeNumber
            key={nth}
            number={stroke}
            points={strokes[drawn[0]].points}
            fill={palette.vermilion}
            color={palette.onVermilion}
          />
        ))}
    </PadLayer>
  );
}
