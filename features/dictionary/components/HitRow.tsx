import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/shared/components/layout';
import { useSurface } from '@/shared/components/Panel';
import { Press } from '@/shared/components/Press';
import { Txt } from '@/shared/components/Txt';
import { space } from '@/theme/measures';

import type { Hit } from '../types';

export const HitRow = memo(function HitRow({
  hit,
  isTop,
  onOpen,
}: {
  hit: Hit;
  isTop: boolean;
  onOpen: (hit: Hit) => void;
}): ReactElement {
  const surface = useSurface();
  const [headword, reading, meanings] =
    hit.kind === 'card' ? [hit.headword, hit.reading, hit.meanings] : [hit.headword, hit.readings[0], hit.glosses];
  const notes = [hit.kind === 'card' && 'card', ...hit.inflections].filter(Boolean).join(' · ');
  return (
    <Press
      testID={`${hit.kind}-hit`}
      label={`${headword}, ${reading}, ${meanings[0]}`}
      onPress={() => onOpen(hit)}
      style={[styles.row, isTop && surface]}
    >
      <View style={[layout.wrap, styles.names]}>
        <Txt size="title" face="bold" tone={isTop ? 'vermilionText' : 'text'}>
          {headword}
        </Txt>
        {reading !== headword && <Txt tone="secondary">{reading}</Txt>}
        {notes ? (
          <Txt size="small" tone="caption">
            {notes}
          </Txt>
        ) : null}
      </View>
      <Txt size="small" tone="secondary" numberOfLines={2}>
        {meanings.join('; ')}
      </Txt>
    </Press>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
  names: { alignItems: 'baseline', rowGap: 0 },
});
