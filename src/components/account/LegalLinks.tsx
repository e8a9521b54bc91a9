import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useExternalPages } from '@/hooks/useExternalPages';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation('account');
  const { openLegalPage } = useExternalPages();
  return (
    <View style={styles.row}>
      <Button label={t('legal.terms')} variant="text" isCompact onPress={() => openLegalPage('terms')} />
      <Button label={t('legal.privacy')} variant="text" isCompact onPress={() => openLegalPage('privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
