import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Example } from '@/shared/content/types';

import { Ruby } from './Ruby';
import { Txt } from './Txt';

export function Translation({ english }: { english: string }): ReactElement {
  return (
    <Txt face="reading" tone="secondary">
      {english}
    </Txt>
  );
}

export function ExampleLine({ example }: { example: Example }): ReactElement {
  return (
    <View>
      <Ruby markup={example.jp} />
      <Translation english={example.en} />
    </View>
  );
}
