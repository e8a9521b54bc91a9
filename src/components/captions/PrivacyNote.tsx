import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/theme';

export function PrivacyNote(): ReactElement {
  const { t } = useTranslation('captions');
  return (
    <View style={styles.row}>
      <Icon name="lock-closed-outline" size={16} color="onSurfaceVariant" />
      <BaseText variant="caption" color="onSurfaceVariant" style={styles.text}>
        {t('privacy')}
      </BaseText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
});
