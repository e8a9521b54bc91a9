import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme';

import { Card } from './Card';
import { DashedDivider } from './DashedDivider';

/** A card that puts a dashed line between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <DashedDivider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
