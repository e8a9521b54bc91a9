import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';
import { CONTROL_HEIGHT, SPACING } from '@/theme';

import { BaseText } from './BaseText';
import { IconButton } from './IconButton';

/** The header of a pushed screen: a back button, a title, and `children` as actions. */
export function ScreenHeader({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('back')} onPress={goBack} />
      <BaseText role="heading" variant="readingStrong" numberOfLines={1} style={styles.title}>
        {title}
      </BaseText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  title: { flex: 1, marginHorizontal: SPACING.xs },
});
