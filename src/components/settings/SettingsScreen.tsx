import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ModelSettings } from '@/components/models/ModelSettings';
import { BaseText } from '@/components/ui/BaseText';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useIsSessionExpired } from '@/hooks/useAuth';
import { useServices } from '@/hooks/useServices';
import { useRefreshUsageOnFocus } from '@/hooks/useUsage';
import { SCREEN_MARGIN, SPACING } from '@/theme';

import { AccountSection, ExpiredSessionNotice } from './AccountSection';
import { DeleteDataSheet } from './DeleteDataSheet';
import { GeneralSection } from './GeneralSection';
import { PlanCard } from './PlanCard';
import { PrivacySection } from './PrivacySection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { appVersion } = useServices().adapters;
  const isSessionExpired = useIsSessionExpired();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  useRefreshUsageOnFocus();

  return (
    <Screen edges={['top']}>
      <TabHeader title={t('title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.cards}>
          {isSessionExpired && !isDeletionOpen && <ExpiredSessionNotice />}
          <PlanCard />
        </View>
        <ModelSettings />
        <GeneralSection />
        <AccountSection />
        <PrivacySection onDeleteData={() => setIsDeletionOpen(true)} />
        <BaseText variant="caption" color="onSurfaceVariant" align="center" style={styles.version}>
          {t('version', { appVersion })}
        </BaseText>
      </ScrollView>
      {isDeletionOpen && <DeleteDataSheet onClose={() => setIsDeletionOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.xxl },
  cards: { gap: SPACING.md },
  version: { marginTop: SPACING.xl },
});
