import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppLogo } from '@/components/ui/AppLogo';
import { BaseText } from '@/components/ui/BaseText';
import { HighlightedHeading } from '@/components/ui/HighlightedHeading';
import { SPACING } from '@/theme';

const MIN_HEIGHT_WITH_LOGO = 820;

interface PaywallHeaderProps {
  title: string;
  message: string;
  children?: ReactNode;
}

export function PaywallHeader({ title, message, children }: PaywallHeaderProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.header}>
      {height / fontScale >= MIN_HEIGHT_WITH_LOGO && (
        <View style={styles.logo}>
          <AppLogo size={60} />
        </View>
      )}
      <HighlightedHeading isCentered>{title}</HighlightedHeading>
      <BaseText color="onSurfaceVariant" align="center" style={styles.message}>
        {message}
      </BaseText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.xs },
  logo: { transform: [{ rotate: '-4deg' }] },
  message: { maxWidth: 320 },
});
