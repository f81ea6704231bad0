import { type ReactElement, useMemo } from 'react';
import { FlatList, type ListRenderItem, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColumnStyle } from '@/shared/components/Screen';
import type { TableSection } from '@/shared/content/types';
import { COLUMN_WIDTH, space } from '@/theme/measures';

import { arrange, type Line } from '../lib/arrange';
import { CARD_EDGES, TableLine } from './TableLine';

/** About a phone's screenful of lines. */
const FIRST_ROWS = 12;
const FIRST_BLOCKS = 3;

const renderLine: ListRenderItem<Line> = ({ item }) => <TableLine line={item} />;

export function TableList({ sections }: { sections: TableSection[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const room = Math.min(COLUMN_WIDTH, width - left - right) - 2 * space.lg - CARD_EDGES;
  const lines = useMemo(() => arrange(sections, room, fontScale), [sections, room, fontScale]);
  const batch = lines[1]?.kind === 'block' ? FIRST_BLOCKS : FIRST_ROWS;
  return (
    <FlatList
      testID="table"
      tabIndex={0}
      data={lines}
      renderItem={renderLine}
      initialNumToRender={batch}
      maxToRenderPerBatch={batch}
      windowSize={7}
      contentContainerStyle={[useColumnStyle(), { paddingTop: 0 }]}
    />
  );
}
