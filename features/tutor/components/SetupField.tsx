import type { ReactElement } from 'react';
import { StyleSheet, type TextInputProps, View } from 'react-native';

import { Field } from '@/shared/components/Field';
import { layout } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';
import { radius } from '@/theme/measures';
import { FACES } from '@/theme/typography';

export function SetupField({
  label,
  problem,
  ...props
}: TextInputProps & { label: string; problem?: string }): ReactElement {
  return (
    <View style={layout.tight}>
      <Txt size="small" face="medium" tone="secondary">
        {label}
      </Txt>
      <Field label={label} autoCorrect={false} autoComplete="off" style={styles.field} {...props} />
      {problem && (
        <Txt role="alert" size="small" tone="vermilionText">
          {problem}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radius.control, fontFamily: FACES.regular.latin, fontSize: 16 },
});
