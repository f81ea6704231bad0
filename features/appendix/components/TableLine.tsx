import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { layout } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';
import type { TableCell } from '@/shared/content/types';
import { radius, space } from '@/theme/measures';
import { usePalette } from '@/theme/paperTheme';
import type { TextSize } from '@/theme/typography';

import { CELL_GAP, type Line, sizeIn } from '../lib/arrange';

/** What the card's padding and border take from a line's width. */
export const CARD_EDGES = 2 * (space.md + 1);

function Cell({ cell, size }: { cell: TableCell; size: TextSize }): ReactElement {
  return (
    <>
      <Txt size={size} face={cell.isStressed ? 'bold' : 'regular'} tone={cell.isStressed ? 'vermilionText' : 'text'}>
        {cell.text}
      </Txt>
      {cell.details.length > 0 && (
        <Txt size="small" tone="caption">
          {cell.details.join('\n')}
        </Txt>
      )}
    </>
  );
}

function ColumnName({ children }: { children: ReactNode }): ReactElement {
  return (
    <Txt size="tiny" face="medium" tone="caption">
      {children}
    </Txt>
  );
}

/** One slice of a card, since a virtualised list cannot wrap its rows in a whole one. */
function Slice({
  isFirst,
  isLast,
  style,
  ...props
}: ViewProps & { isFirst?: boolean; isLast?: boolean }): ReactElement {
  const { card, hairline } = usePalette();
  const colours = { backgroundColor: card, borderColor: hairline };
  return <View {...props} style={[styles.slice, colours, isFirst && styles.first, isLast && styles.last, style]} />;
}

export const TableLine = memo(function TableLine({ line }: { line: Line }): ReactElement {
  const { title, notes, columns } = line.section;
  switch (line.kind) {
    case 'title':
      return (
        <View style={[layout.tight, styles.title]}>
          <Txt role="heading" aria-level={2} face="bold">
            {title}
          </Txt>
          {notes.map((note) => (
            <Txt key={note} size="small" tone="secondary">
              {note}
            </Txt>
          ))}
        </View>
      );
    case 'columns':
      return (
        <Slice isFirst style={styles.across}>
          {columns.map(({ name }, nth) => (
            <View key={nth} style={{ width: line.widths[nth] }}>
              <ColumnName>{name}</ColumnName>
            </View>
          ))}
        </Slice>
      );
    case 'row':
      return (
        <Slice accessible testID="table-row" isLast={line.isLast} style={styles.across}>
          {line.cells.map((cell, nth) => (
            <View key={nth} style={{ width: line.widths[nth] }}>
              <Cell cell={cell} size={sizeIn(columns[nth])} />
            </View>
          ))}
        </Slice>
      );
    case 'block': {
      const [head, ...cells] = line.cells;
      return (
        <Slice accessible testID="table-row" isFirst={line.isFirst} isLast={line.isLast} style={styles.block}>
          <View style={layout.wrap}>
            <Txt size="large" face="bold">
              {head.text}
            </Txt>
            <Txt size="small" tone="secondary" style={styles.gloss}>
              {head.details.join(' · ')}
            </Txt>
          </View>
          <View style={styles.grid}>
            {cells.map((cell, nth) => (
              <View key={nth} style={{ width: line.width }}>
                <ColumnName>{columns[nth + 1].name}</ColumnName>
                <Cell cell={cell} size={sizeIn(columns[nth + 1])} />
              </View>
            ))}
          </View>
        </Slice>
      );
    }
  }
});

const styles = StyleSheet.create({
  title: { paddingTop: space.lg, paddingBottom: space.sm },
  slice: { paddingHorizontal: space.md, paddingVertical: space.sm, borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  across: { flexDirection: 'row', columnGap: CELL_GAP },
  block: { gap: space.sm, paddingVertical: space.md },
  gloss: { flexShrink: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: CELL_GAP },
});
