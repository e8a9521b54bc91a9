import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SCREEN_MARGIN } from '@/theme';

export function DeletedItemScreen(): ReactElement {
  const { t } = useTranslation('item');
  const router = useRouter();
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="trash-outline" title={t('deleted.title')} message={t('deleted.message')}>
          <Button label={t('deleted.action')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center', padding: SCREEN_MARGIN } });
