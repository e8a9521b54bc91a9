import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SCREEN_MARGIN } from '@/theme';

/** Replaces a screen that could not be shown. `children` are further buttons. */
export function ErrorScreen({ onRetry, children }: { onRetry(): void; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="bandage-outline" title={t('errorScreen.title')} message={t('errorScreen.message')}>
          <Button label={t('retry')} icon="refresh" onPress={onRetry} />
          {children}
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center', padding: SCREEN_MARGIN } });
