import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExampleLine } from '@/shared/components/ExampleLine';
import { layout } from '@/shared/components/layout';
import { Panel } from '@/shared/components/Panel';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { Txt } from '@/shared/components/Txt';
import type { GrammarFamily, GrammarPattern } from '@/shared/content/types';
import { space } from '@/theme/measures';
import { usePalette } from '@/theme/paperTheme';

/** A family's patterns side by side. Each example spans its row, so that the table fits a phone. */
export function ContrastTable({
  family,
  patterns,
}: {
  family: GrammarFamily;
  patterns: GrammarPattern[];
}): ReactElement {
  const rule = { borderColor: usePalette().hairline };
  return (
    <Panel>
      <View style={styles.cells}>
        <View style={layout.fill}>
          <SectionLabel label="Pattern and form" />
        </View>
        <View style={layout.fill}>
          <SectionLabel label="Choose it when" />
        </View>
      </View>
      {patterns.map(({ id, pattern, formation, choose, contrast }) => (
        <View key={id} style={[styles.row, rule]}>
          <View style={styles.cells}>
            <View style={layout.fill}>
              <Txt face="bold" tone="vermilionText">
                {pattern.replaceAll('・', '\n')}
              </Txt>
              <Txt size="small" tone="caption">
                {formation}
              </Txt>
            </View>
            <Txt style={layout.fill}>{choose}</Txt>
          </View>
          <ExampleLine example={contrast} />
        </View>
      ))}
      <Panel inset>
        <SectionLabel label="How to choose" />
        <Txt>{family.test}</Txt>
      </Panel>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.md, borderTopWidth: 1 },
  cells: { flexDirection: 'row', gap: space.md },
});
