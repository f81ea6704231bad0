import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/shared/components/Icon';
import { layout } from '@/shared/components/layout';
import { useSurface } from '@/shared/components/Panel';
import { RoundButton } from '@/shared/components/RoundButton';
import { Txt } from '@/shared/components/Txt';
import { space } from '@/theme/measures';

import { useSync } from '../hooks/useSync';
import { SYNC_OFF } from '../lib/wording';

/** It takes its own room in the page, so that it covers nothing. */
export function SyncBanner(): ReactElement | null {
  const { outcome, isBannerDismissed, scheduler } = useSync();
  const surface = useSurface(true);
  if (outcome?.state !== 'unavailable' || isBannerDismissed) return null;
  return (
    <View role="status" style={[surface, layout.row, styles.banner]}>
      <Icon name="cloud-off" tone="secondary" />
      <Txt size="small" tone="secondary" style={layout.fill}>
        {SYNC_OFF}
      </Txt>
      <RoundButton label="Dismiss" icon="x" look="bare" onPress={scheduler.dismissBanner} />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingLeft: space.md } });
