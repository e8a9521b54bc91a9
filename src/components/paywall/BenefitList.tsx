import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { TapeStrip } from '@/components/ui/TapeStrip';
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
      <TapeStrip />
      {benefits.map(({ kind, icon }) => (
        <View key={kind} style={styles.row}>
          <IconTile icon={icon} tone={isUnlocked ? 'success' : 'primary'} />
          <View style={styles.texts}>
            <BaseText variant="bodyStrong">{t(`benefits.${kind}.title`)}</BaseText>
            <BaseText variant="caption" color="onSurfaceVariant">
              {t(`benefits.${kind}.description`)}
            </BaseText>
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
