import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { BaseText } from './BaseText';

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <BaseText role="heading" variant="heading" color="onSurfaceVariant" style={styles.heading}>
      {children}
    </BaseText>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACING.md, paddingBottom: SPACING.sm } });
