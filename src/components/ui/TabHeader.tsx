import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/theme';

import { HighlightedHeading } from './HighlightedHeading';

/** The title of a tab. `children` appear at the end of the row. */
export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      <HighlightedHeading>{title}</HighlightedHeading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
});
