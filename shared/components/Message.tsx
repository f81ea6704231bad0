import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme/measures';

import { Txt } from './Txt';

/** An empty or failed state: what happened, and what to do next. */
export function Message({
  title,
  detail,
  children,
}: {
  title: string;
  detail: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.message}>
      <Txt role="heading" size="title" face="bold" centred>
        {title}
      </Txt>
      <Txt tone="secondary" centred>
        {detail}
      </Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    maxWidth: 420,
    padding: space.xl,
    gap: space.md,
  },
});
