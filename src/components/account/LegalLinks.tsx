import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useExternalPages } from '@/hooks/useExternalPages';

/** `children` are further compact buttons before the two links. */
export function LegalLinks({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation('account');
  const { openLegalPage } = useExternalPages();
  return (
    <View style={styles.row}>
      {children}
      <View style={styles.row}>
        <Button label={t('legal.terms')} variant="text" isCompact onPress={() => openLegalPage('terms')} />
        <Button label={t('legal.privacy')} variant="text" isCompact onPress={() => openLegalPage('privacy')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
