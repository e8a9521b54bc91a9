import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useColors } from '@/theme';

import { BaseText } from './BaseText';

interface HighlightedHeadingProps {
  children: string;
  variant?: 'display' | 'heading';
  isCentered?: boolean;
}

/** A handwritten heading over a marker stroke. */
export function HighlightedHeading({
  children,
  variant = 'display',
  isCentered = false,
}: HighlightedHeadingProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.container, isCentered && styles.centered]}>
      <View style={[styles.stroke, { backgroundColor: colors.highlight, height: variant === 'display' ? 17 : 12 }]} />
      <BaseText role="heading" variant={variant} align={isCentered ? 'center' : undefined} style={styles.text}>
        {children}
      </BaseText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-start', flexShrink: 1, maxWidth: '100%' },
  centered: { alignSelf: 'center' },
  stroke: { position: 'absolute', left: -6, right: -2, bottom: 3, borderRadius: 2, transform: [{ rotate: '-1.5deg' }] },
  // The last slanted letter extends past its advance width, and Android clips it without padding.
  text: { paddingRight: SPACING.sm },
});
