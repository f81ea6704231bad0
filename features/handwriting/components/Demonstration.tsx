import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { G } from 'react-native-svg';

import { usePalette } from '@/theme/paperTheme';

import { pathLength } from '../lib/geometry';
import type { KanjiReference } from '../types';
import { Line, PadLayer, StrokeNumber } from './PadLayer';

const STROKE_MS = 620;
/** The rest of each stroke's time is a pause, with the pen lifted. */
const PEN_DOWN_SHARE = 0.75;

/** How many strokes have been written, the one under way as a fraction. With reduced motion they appear whole. */
function useStrokesWritten(count: number): number {
  const [written, setWritten] = useState(0);
  useEffect(() => {
    const startedAt = performance.now();
    let isStepped = false;
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => (isStepped = isReduced));
    let frame = requestAnimationFrame(function advance() {
      const elapsed = Math.min(count, (performance.now() - startedAt) / STROKE_MS);
      setWritten(isStepped ? Math.ceil(elapsed) : elapsed);
      if (elapsed < count) frame = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frame);
  }, [count]);
  return written;
}

/** Writes the kanji stroke by stroke, numbering each, and leaves it on show. */
export function Demonstration({ reference }: { reference: KanjiReference }): ReactElement {
  const palette = usePalette();
  const written = useStrokesWritten(reference.strokes.length);
  const begun = reference.strokes.slice(0, Math.ceil(written));
  return (
    <PadLayer>
      <G testID="demonstration">
        {begun.map(({ path, points }, index) => {
          const share = (written - index) / PEN_DOWN_SHARE;
          const length = pathLength(points);
          return share < 1 ? (
            <Line key={path} d={path} stroke={palette.vermilion} strokeDasharray={[length * share, length * 2]} />
          ) : (
            <Line key={path} d={path} stroke={palette.text} />
          );
        })}
        {begun.map(({ path, points }, index) => (
          <StrokeNumber
            key={path}
            number={index + 1}
            points={points}
            fill={palette.inset}
            color={palette.vermilionText}
          />
        ))}
      </G>
    </PadLayer>
  );
}
