import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/theme';

export function PrivacyNote(): ReactElement {
  const { t } = useTranslation('captions');
  return (
    <View style={styles.row}>
      <Icon name="lock-closed-outline" size={16} color="onSurfaceVariant" />
      <AppText variant="caption" color="onSurfaceVariant" style={styles.text}>
        {t('privacy')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
});
