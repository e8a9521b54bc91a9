import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { getToneColors, type Tone } from './StatusChip';

interface NoticeCardProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  /** The next steps, as buttons. */
  children?: ReactNode;
}

export function NoticeCard({ tone, icon, title, message, children }: NoticeCardProps): ReactElement {
  const colors = useColors();
  const { content, background } = getToneColors(tone);
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.card, { backgroundColor: colors[background] }]}>
      <View style={styles.row}>
        <Icon name={icon} size={title === undefined ? 18 : 22} color={content} />
        <View style={styles.texts}>
          {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
          <AppText variant="caption">{message}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 14, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', gap: 10 },
  texts: { flex: 1, gap: 2 },
});
