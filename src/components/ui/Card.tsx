import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, useColors } from '@/theme';

/** The surface, border and shadow of a card, for controls that look like one. */
export function useCardStyle(): StyleProp<ViewStyle> {
  const colors = useColors();
  return [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.outlineVariant, boxShadow: `0 2px 6px ${colors.shadow}` },
  ];
}

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useCardStyle(), style]} />;
}

const styles = StyleSheet.create({ card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACING.lg } });
