import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusChip, type Tone } from '@/components/ui/StatusChip';
import { useItemProgress } from '@/hooks/useItemProgress';
import { SPACING } from '@/theme';
import type { Item, ItemStatus } from '@/types/item';

const CHIP_STYLES: Record<ItemStatus | 'cancelled', { tone: Tone; icon: IconName }> = {
  queued: { tone: 'neutral', icon: 'hourglass-outline' },
  fetching: { tone: 'warning', icon: 'arrow-down' },
  transcribing: { tone: 'warning', icon: 'pulse' },
  summarizing: { tone: 'warning', icon: 'pencil-outline' },
  ready: { tone: 'success', icon: 'checkmark' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
  cancelled: { tone: 'neutral', icon: 'stop-circle-outline' },
};

export function ItemStatusLine({ item, style }: { item: Item; style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation('library');
  const progress = useItemProgress(item.id);
  const status = item.failure?.code === 'cancelled' ? 'cancelled' : item.status;
  const label = t(`statuses.${status}`);
  const { tone, icon } = CHIP_STYLES[status];
  return (
    <View style={[styles.line, style]}>
      {progress ? (
        <>
          <StatusChip tone={tone} label={t('progress', { label, percent: Math.floor(progress.fraction * 100) })} />
          <ProgressBar fraction={progress.fraction} label={label} style={styles.bar} />
        </>
      ) : (
        <StatusChip tone={tone} icon={icon} label={label} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: SPACING.xs },
  bar: { flexGrow: 1, minWidth: 32 },
});
