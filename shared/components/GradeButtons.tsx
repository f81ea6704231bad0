import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '@/theme/measures';
import { GRADE_FILLS, ON_GRADE } from '@/theme/palette';

import { Press } from './Press';
import { Txt } from './Txt';

interface Props<Grade> {
  grades: readonly { grade: Grade; label: string; fill: keyof typeof GRADE_FILLS; detail?: string }[];
  onGrade: (grade: Grade) => void;
}

export function GradeButtons<Grade>({ grades, onGrade }: Props<Grade>): ReactElement {
  return (
    <View style={styles.row}>
      {grades.map(({ grade, label, fill, detail }) => (
        <Press
          key={label}
          label={detail ? `${label}, ${detail}` : label}
          onPress={() => onGrade(grade)}
          style={[styles.grade, { backgroundColor: GRADE_FILLS[fill] }]}
        >
          <Txt face="bold" centred maxFontSizeMultiplier={1.4} style={styles.label}>
            {label}
          </Txt>
          {detail && (
            <Txt size="tiny" centred maxFontSizeMultiplier={1.4} style={styles.label}>
              {detail}
            </Txt>
          )}
        </Press>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  grade: { flex: 1, minHeight: 48, justifyContent: 'center', paddingVertical: space.xs, borderRadius: radius.stage },
  label: { color: ON_GRADE },
});
