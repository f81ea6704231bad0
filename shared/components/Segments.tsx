import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/theme/measures';
import { usePalette } from '@/theme/paperTheme';

import { Press } from './Press';
import { Txt } from './Txt';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  chosen: Value;
  onChoose: (value: Value) => void;
  /** Stacks the segments, for a side column. */
  vertical?: boolean;
}

/** A segmented switch. It wraps rather than cut a label short. */
export function Segments<Value>({ label, options, chosen, onChoose, vertical }: Props<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[
        styles.track,
        !vertical && styles.across,
        { backgroundColor: palette.inset, borderColor: palette.hairline },
      ]}
    >
      {options.map((option) => {
        const isChosen = option.value === chosen;
        return (
          <Press
            key={option.label}
            role="tab"
            aria-selected={isChosen}
            label={option.label}
            onPress={() => onChoose(option.value)}
            style={[styles.segment, isChosen && { backgroundColor: palette.card, borderColor: palette.decoration }]}
          >
            <Txt
              size={options.length > 5 && !vertical ? 'tiny' : 'small'}
              face="medium"
              tone={isChosen ? 'text' : 'secondary'}
              maxFontSizeMultiplier={1.5}
              centred
            >
              {option.label}
            </Txt>
          </Press>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderWidth: 1, borderRadius: 26 },
  across: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xs - 1,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.sheet,
  },
});
