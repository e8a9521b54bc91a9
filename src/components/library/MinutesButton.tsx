import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { useCardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableView } from '@/components/ui/PressableView';
import { useIsPro } from '@/hooks/useIsPro';
import { useUsage } from '@/hooks/useUsage';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/theme';

/** Shows today's remaining minutes, and opens Settings, where the meter is. */
export function MinutesButton(): ReactElement {
  const { t } = useTranslation('library');
  const { minutesLeft } = useUsage();
  const isPro = useIsPro();
  return (
    <PressableView onPress={() => router.navigate('/settings')} style={[useCardStyle(), styles.button]}>
      <Icon name={isPro ? 'infinite' : 'time-outline'} size={16} color="primary" />
      <BaseText variant="captionStrong">{isPro ? t('pro') : t('minutesLeft', { minutes: minutesLeft })}</BaseText>
    </PressableView>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 0,
    borderRadius: RADIUS.pill,
  },
});
