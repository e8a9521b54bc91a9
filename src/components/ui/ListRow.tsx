import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, SPACING, type ColorRole } from '@/theme';

import { BaseText } from './BaseText';
import { Icon, type IconName } from './Icon';
import { PressableView } from './PressableView';

interface ListRowProps {
  title: string;
  description?: string;
  /** The current setting, shown at the end of the row. */
  value?: string;
  icon?: IconName;
  color?: ColorRole;
  onPress?(): void;
  /** A row with `onPress` ends in a chevron unless this is another icon or null. */
  trailingIcon?: IconName | null;
  /** Controls at the end of a row that has no `onPress`. */
  children?: ReactNode;
}

export function ListRow({
  title,
  description,
  value,
  icon,
  color = 'onSurface',
  onPress,
  trailingIcon = onPress ? 'chevron-forward' : null,
  children,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={color} />}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <BaseText variant="bodyStrong" color={color}>
            {title}
          </BaseText>
          {description !== undefined && (
            <BaseText variant="caption" color="onSurfaceVariant">
              {description}
            </BaseText>
          )}
        </View>
        {value !== undefined && <BaseText color="onSurfaceVariant">{value}</BaseText>}
      </View>
      {children}
      {trailingIcon && <Icon name={trailingIcon} size={18} color="onSurfaceVariant" />}
    </>
  );
  return onPress ? (
    <PressableView onPress={onPress} style={styles.row}>
      {content}
    </PressableView>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: 10 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  titles: { flexShrink: 1 },
});
