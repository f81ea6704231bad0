import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExampleLine } from '@/shared/components/ExampleLine';
import { layout } from '@/shared/components/layout';
import { LevelChip } from '@/shared/components/LevelChip';
import { Panel } from '@/shared/components/Panel';
import { ReviewButton } from '@/shared/components/ReviewButton';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { Txt } from '@/shared/components/Txt';
import type { GrammarPattern } from '@/shared/content/types';

export function PatternSummary({ pattern }: { pattern: GrammarPattern }): ReactElement {
  return (
    <View>
      <View style={layout.row}>
        <Txt size="title" face="bold" style={layout.fill}>
          {pattern.pattern}
        </Txt>
        <LevelChip level={pattern.level} />
      </View>
      <Txt tone="secondary">{pattern.meaning}</Txt>
    </View>
  );
}

export function PatternCard({ pattern }: { pattern: GrammarPattern }): ReactElement {
  return (
    <Panel testID="pattern">
      <PatternSummary pattern={pattern} />
      <Panel inset>
        <SectionLabel label="Form" gloss="接続" />
        <Txt>{pattern.formation}</Txt>
      </Panel>
      {[pattern.explanation, ...pattern.notes].map((paragraph) => (
        <Txt key={paragraph}>{paragraph}</Txt>
      ))}
      <View style={layout.tight}>
        <SectionLabel label="Examples" gloss="例文" />
        {pattern.examples.map((example) => (
          <ExampleLine key={example.jp} example={example} />
        ))}
      </View>
      <ReviewButton type="grammar" refId={pattern.id} label="Mark as weak" kind="quiet" />
    </Panel>
  );
}
