import { type ReactElement, useEffect, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '@/shared/components/layout';
import { Message } from '@/shared/components/Message';
import { useSurface } from '@/shared/components/Panel';
import { RoundButton } from '@/shared/components/RoundButton';
import { Page } from '@/shared/components/Screen';
import { Sheet } from '@/shared/components/Sheet';
import { space, TARGET } from '@/theme/measures';

import type { Lookup, Subject } from '../hooks/useLookup';
import { SubjectDetail } from './SubjectDetail';

interface Props {
  lookup: Lookup;
  trail: Subject[];
}

function Trail({ lookup, trail }: Props): ReactElement {
  const subject = trail[trail.length - 1];
  const page = useRef<ScrollView>(null);
  useEffect(() => page.current?.scrollTo({ y: 0, animated: false }), [subject]);
  return (
    <View testID="lookup" style={layout.fill}>
      <Page ref={page}>
        {trail.length > 1 && (
          <View style={styles.back}>
            <RoundButton label="Back to the word" icon="chevron-left" onPress={lookup.back} />
          </View>
        )}
        <SubjectDetail subject={subject} lookup={lookup} />
      </Page>
      <View style={styles.close}>
        <RoundButton label="Close" icon="x" onPress={lookup.close} />
      </View>
    </View>
  );
}

/** On a phone, a looked-up word rises over the page. */
export function LookupSheet(props: Props): ReactElement | null {
  if (props.trail.length === 0) return null;
  return (
    <Sheet label="Word" onClose={props.lookup.close}>
      <Trail {...props} />
    </Sheet>
  );
}

/** On a tablet, it has a column of its own. */
export function LookupPanel({ width, ...props }: Props & { width: number }): ReactElement {
  const margins = { width: width - space.lg, marginBottom: useSafeAreaInsets().bottom + space.lg };
  return (
    <View style={[useSurface(), styles.panel, margins]}>
      {props.trail.length > 0 ? <Trail {...props} /> : <Message title="Cards" detail="Tap a word to open it here." />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: space.sm, marginRight: space.lg, paddingTop: space.sm, overflow: 'hidden' },
  back: { width: TARGET },
  close: { position: 'absolute', top: space.sm, right: space.md },
});
