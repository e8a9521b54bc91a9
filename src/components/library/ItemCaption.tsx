import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/theme';
import type { SourceType } from '@/types/item';

import { SOURCE_ICONS } from './sourceIcons';

/** The source of an item, followed by one detail such as its date. */
export function ItemCaption({ sourceType, detail }: { sourceType: SourceType; detail?: string }): ReactElement {
  const { t } = useTranslation('library');
  return (
    <View style={styles.row}>
      <Icon name={SOURCE_ICONS[sourceType]} size={14} color="onSurfaceVariant" />
      <BaseText variant="caption" color="onSurfaceVariant" style={styles.text}>
        {[t(`sources.${sourceType}`), detail].filter(Boolean).join(' · ')}
      </BaseText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});
