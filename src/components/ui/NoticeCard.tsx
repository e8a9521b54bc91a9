import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors } from '@/theme';

import { BaseText } from './BaseText';
import { Icon, type IconName } from './Icon';
import { getToneColors, type Tone } from './StatusChip';

interface NoticeCardProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message: string;
  /** An icon button beside the title. */
  cornerAction?: ReactNode;
  /** The next steps, as buttons. */
  children?: ReactNode;
}

export function NoticeCard({ tone, icon, title, message, cornerAction, children }: NoticeCardProps): ReactElement {
  const colors = useColors();
  const { content, background } = getToneColors(tone);
  return (
    <View role={tone === 'error' ? 'alert' : 'status'} style={[styles.card, { backgroundColor: colors[background] }]}>
      <View style={styles.row}>
        <Icon name={icon} size={title === undefined ? 18 : 22} color={content} />
        <View style={styles.texts}>
          {title !== undefined && (
            <BaseText variant="bodyStrong" style={Boolean(cornerAction) && styles.titleBesideAction}>
              {title}
            </BaseText>
          )}
          <BaseText variant="caption">{message}</BaseText>
        </View>
      </View>
      {children}
      {Boolean(cornerAction) && <View style={styles.corner}>{cornerAction}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 14, borderRadius: RADIUS.card },
  row: { flexDirection: 'row', gap: 10 },
  titleBesideAction: { marginRight: SPACING.xxl },
  corner: { position: 'absolute', top: 0, right: 0 },
  texts: { flex: 1, gap: 2 },
});
