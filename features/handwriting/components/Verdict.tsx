import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { layout } from '@/shared/components/layout';
import { useSurface } from '@/shared/components/Panel';
import { Press } from '@/shared/components/Press';
import { Txt } from '@/shared/components/Txt';
import { radius, space } from '@/theme/measures';

import { PASSED } from '../hooks/useDrawing';
import { LARGEST_TYPE } from '../lib/pad/measures';
import type { CheckResult, StrokeError } from '../types';

interface Props {
  result: CheckResult | null;
  /** Said while there is no result. */
  hint: string;
  focus: StrokeError | undefined;
  onFocus: (error: StrokeError) => void;
}

/** The check in words. Tapping an error shows it on the pad. */
export function Verdict({ result, hint, focus, onFocus }: Props): ReactElement {
  const surface = useSurface();
  return (
    <ScrollView style={layout.fill} tabIndex={0}>
      <View testID="verdict" role="status">
        {(!result || result.refusal) && (
          <Txt maxFontSizeMultiplier={LARGEST_TYPE} size="small" tone={result ? 'vermilionText' : 'caption'} centred>
            {result?.refusal?.message ?? hint}
          </Txt>
        )}
        {result?.pass && (
          <View style={[surface, styles.line]}>
            <Icon name="check-circle" tone="good" />
            <Txt maxFontSizeMultiplier={LARGEST_TYPE} face="medium" tone="good" style={layout.fill}>
              {PASSED}
            </Txt>
          </View>
        )}
        {result?.errors.map((error, nth) => (
          <Press
            key={nth}
            label={error.message}
            onPress={() => onFocus(error)}
            style={[error === focus && surface, styles.line]}
          >
            <Icon name="alert-circle" tone={error === focus ? 'vermilion' : 'caption'} />
            <Txt
              maxFontSizeMultiplier={LARGEST_TYPE}
              face="medium"
              tone={error === focus ? 'vermilionText' : 'secondary'}
              style={layout.fill}
            >
              {error.message}
            </Txt>
          </Press>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
});
