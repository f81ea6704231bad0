import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { usePalette } from '@/theme/paperTheme';

import { PAD_CENTRE, PAD_SIZE } from '../lib/geometry';
import type { KanjiReference } from '../types';
import { Line, PadLayer } from './PadLayer';

/** The centre guides, and the kanji to trace if there is one. */
export function PadGrid({ ghost }: { ghost: KanjiReference | null }): ReactElement {
  const { decoration } = usePalette();
  return (
    <PadLayer>
      <Line
        d={`M${PAD_CENTRE} 0V${PAD_SIZE}M0 ${PAD_CENTRE}H${PAD_SIZE}`}
        stroke={decoration}
        strokeWidth={0.25}
        strokeDasharray="1.5 1.5"
      />
      {ghost && (
        <G testID="ghost" opacity={0.5}>
          {ghost.strokes.map(({ path }) => (
            <Line key={path} d={path} stroke={decoration} strokeWidth={4} />
          ))}
        </G>
      )}
    </PadLayer>
  );
}
