import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/shared/components/Icon';
import { Press } from '@/shared/components/Press';
import { Txt } from '@/shared/components/Txt';
import { space } from '@/theme/measures';

export function PadTool({
  icon,
  ...press
}: {
  label: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <Press {...press} style={styles.tool}>
      <Icon name={icon} size={16} />
      <Txt size="small" face="medium" tone="secondary" maxFontSizeMultiplier={1.15}>
        {press.label}
      </Txt>
    </Press>
  );
}

const styles = StyleSheet.create({
  tool: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs + 2 },
});
