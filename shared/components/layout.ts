import { StyleSheet } from 'react-native';

import { COLUMN_WIDTH, space } from '@/theme/measures';

/** The few arrangements that nearly every screen needs. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  stack: { gap: space.md },
  tight: { gap: space.xs },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: space.lg },
});
