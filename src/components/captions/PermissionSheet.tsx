import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListCard } from '@/components/ui/ListCard';
import { Sheet } from '@/components/ui/Sheet';
import type { CaptionPermission, CaptionSource } from '@/services/captions/captionState';
import { SPACING } from '@/theme';

import { PrivacyNote } from './PrivacyNote';

interface Step {
  name: 'microphone' | 'audio' | 'overlay' | 'capture';
  icon: IconName;
  /** Absent for the consent that Android asks for on every run. */
  permission?: CaptionPermission;
}

const STEPS_BY_SOURCE: Record<CaptionSource, Step[]> = {
  microphone: [{ name: 'microphone', icon: 'mic-outline', permission: 'microphone' }],
  apps: [
    { name: 'audio', icon: 'volume-high-outline', permission: 'microphone' },
    { name: 'overlay', icon: 'albums-outline', permission: 'overlay' },
    { name: 'capture', icon: 'phone-portrait-outline' },
  ],
};

interface PermissionSheetProps {
  source: CaptionSource;
  missingPermissions: CaptionPermission[];
  onContinue(): void;
  onClose(): void;
}

/** Says what the system is about to ask for, and why. */
export function PermissionSheet({
  source,
  missingPermissions,
  onContinue,
  onClose,
}: PermissionSheetProps): ReactElement {
  const { t } = useTranslation('captions');
  const footer = <Button label={t('explainer.continue')} onPress={onContinue} />;
  return (
    <Sheet title={t('explainer.title')} onClose={onClose} footer={footer}>
      <ListCard>
        {STEPS_BY_SOURCE[source].map(({ name, icon, permission }) => {
          const isGranted = permission !== undefined && !missingPermissions.includes(permission);
          return (
            <View key={name} style={styles.step}>
              <IconTile icon={isGranted ? 'checkmark' : icon} tone={isGranted ? 'success' : 'primary'} />
              <View style={styles.texts}>
                <BaseText variant="bodyStrong">{t(`explainer.${name}.title`)}</BaseText>
                <BaseText variant="caption" color="onSurfaceVariant">
                  {t(isGranted ? 'explainer.allowed' : `explainer.${name}.message`)}
                </BaseText>
              </View>
            </View>
          );
        })}
      </ListCard>
      <PrivacyNote />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1 },
});
