import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { BaseText } from './BaseText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** Replaces the icon. */
  illustration?: ReactNode;
  /** The next steps, as buttons. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.tile}>
          <IconTile icon={icon} size={64} />
        </View>
      )}
      <BaseText role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </BaseText>
      {message !== undefined && (
        <BaseText color="onSurfaceVariant" align="center" style={styles.text}>
          {message}
        </BaseText>
      )}
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xxl },
  tile: { marginBottom: SPACING.md, transform: [{ rotate: '-4deg' }] },
  text: { maxWidth: 300, paddingHorizontal: SPACING.xs },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.lg },
});
