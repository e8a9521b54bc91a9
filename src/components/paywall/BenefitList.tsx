import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Tape } from '@/components/ui/Tape';
import type { PaywallTrigger } from '@/services/account/paywall';
import { SPACING } from '@/theme';

const BENEFITS = [
  { kind: 'minutes', icon: 'infinite-outline' },
  { kind: 'captions', icon: 'chatbox-ellipses-outline' },
  { kind: 'ads', icon: 'eye-off-outline' },
] as const;

interface BenefitListProps {
  /** The benefit that answers this trigger is listed first. */
  triggerKind: PaywallTrigger['kind'];
  isUnlocked?: boolean;
}

export function BenefitList({ triggerKind, isUnlocked = false }: BenefitListProps): ReactElement {
  const { t } = useTranslation('paywall');
  const benefits = [...BENEFITS].sort((a, b) => Number(b.kind === triggerKind) - Number(a.kind === triggerKind));
  return (
    <Card style={styles.card}>
      <Tape />
      {benefits.map(({ kind, icon }) => (
        <View key={kind} style={styles.row}>
          <IconTile icon={icon} tone={isUnlocked ? 'success' : 'primary'} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{t(`benefits.${kind}.title`)}</AppText>
            <AppText variant="caption" color="onSurfaceVariant">
              {t(`benefits.${kind}.description`)}
            </AppText>
          </View>
          {isUnlocked && <Icon name="checkmark" color="success" />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginTop: SPACING.sm, paddingTop: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
