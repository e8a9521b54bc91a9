import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useGoBack } from '@/hooks/useGoBack';
import { SPACING } from '@/theme';

/** `children` appear opposite the close button. */
export function PaywallToolbar({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.toolbar}>
      {children}
      <IconButton icon="close" label={t('close')} onPress={goBack} style={styles.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6, paddingTop: SPACING.xs },
  close: { marginLeft: 'auto' },
});
