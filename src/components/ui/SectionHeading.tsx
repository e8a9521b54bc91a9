import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { AppText } from './AppText';

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="heading" color="onSurfaceVariant" style={styles.heading}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm } });
