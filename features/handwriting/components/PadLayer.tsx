import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, type PathProps, Text } from 'react-native-svg';

import { FACES } from '@/theme/typography';

import { PAD_SIZE } from '../lib/geometry';
import { labelPoint } from '../lib/pad/paths';
import type { Point } from '../types';

/** A transparent drawing surface over the whole pad, in the kanji's own 0–109 box. */
export function PadLayer({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg viewBox={`0 0 ${PAD_SIZE} ${PAD_SIZE}`} width="100%" height="100%" style={styles.layer}>
      {children}
    </Svg>
  );
}

export function Line(props: PathProps): ReactElement {
  return <Path fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" {...props} />;
}

interface NumberProps {
  number: number;
  /** The stroke that it labels. */
  points: Point[];
  fill: string;
  color: string;
}

export function StrokeNumber({ number, points, fill, color }: NumberProps): ReactElement {
  const [x, y] = labelPoint(points);
  return (
    <G>
      <Circle cx={x} cy={y} r={3.4} fill={fill} />
      <Text x={x} y={y + 1.5} fontSize={4.3} fontFamily={FACES.bold.latin} textAnchor="middle" fill={color}>
        {String(number)}
      </Text>
    </G>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
