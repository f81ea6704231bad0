import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { kanjiReadings } from '@/shared/content/names';
import type { Kanji } from '@/shared/content/types';
import { space } from '@/theme/measures';

import { layout } from './layout';
import { LevelChip } from './LevelChip';
import { Txt } from './Txt';

/** A kanji over its level, with its meanings, readings and stroke count beside it. */
export function KanjiFacts({ kanji }: { kanji: Kanji }): ReactElement {
  const { on, kun } = kanjiReadings(kanji);
  const facts = [on && `On  ${on}`, kun && `Kun  ${kun}`, kanji.strokeCount && `Strokes  ${kanji.strokeCount}`];
  return (
    <View style={styles.facts}>
      <View style={styles.glyph}>
        <Txt size="hero" maxFontSizeMultiplier={1.2}>
          {kanji.char}
        </Txt>
        {kanji.level && <LevelChip level={kanji.level} />}
      </View>
      <View style={layout.fill}>
        <Txt face="bold">{kanji.meanings.join(', ')}</Txt>
        <Txt size="small" tone="secondary">
          {facts.filter(Boolean).join('\n')}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  glyph: { alignItems: 'center' },
});
