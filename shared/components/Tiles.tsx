import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radius, space } from '@/theme/measures';

import { useSurface } from './Panel';
import { Press } from './Press';

/** More than any row holds. */
const FILLERS = 7;

interface Props {
  /** The least width of a tile, at normal type size. */
  width: number;
  tiles: { id: string; label: string; face: ReactNode }[];
  onOpen: (id: string) => void;
}

/** A grid of equal tiles, as many to a row as fit. */
export function Tiles({ width, tiles, onOpen }: Props): ReactElement {
  const surface = useSurface();
  const cell = { flexGrow: 1, flexBasis: width * useWindowDimensions().fontScale };
  return (
    <View style={styles.grid}>
      {tiles.map(({ id, label, face }) => (
        <View key={id} style={cell}>
          <Press label={label} onPress={() => onOpen(id)} style={[surface, styles.tile]}>
            {face}
          </Press>
        </View>
      ))}
      {/* These stop the last row's tiles from stretching. */}
      {Array.from({ length: FILLERS }, (_, nth) => (
        <View key={nth} style={cell} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    marginBottom: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
});
