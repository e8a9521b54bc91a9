import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getDirectionStyles, type DirectionStyles } from '@/components/item/directionStyles';
import { useIsLargeText } from '@/components/item/useIsLargeText';
import { PlaybackChip } from '@/components/player/PlaybackChip';
import { BaseText } from '@/components/ui/BaseText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DashedDivider } from '@/components/ui/DashedDivider';
import { HighlightedHeading } from '@/components/ui/HighlightedHeading';
import { TapeStrip } from '@/components/ui/TapeStrip';
import { useCopyText, useNoteHeadings } from '@/hooks/useItemActions';
import { isRightToLeftLang } from '@/lib/textDirection';
import { formatTimestamp } from '@/lib/time';
import { formatSummaryText } from '@/services/notes/export/plainText';
import { SPACING, type TextVariant } from '@/theme';
import type { Summary } from '@/types/notes';

const CHIP_PADDING_WIDTH = 31;
const CHIP_CHARACTER_WIDTH = 6.5;

export function SummaryCard({ title, summary }: { title: string; summary: Summary }): ReactElement {
  const { t } = useTranslation('item');
  const headings = useNoteHeadings();
  const copyText = useCopyText();
  const direction = getDirectionStyles(isRightToLeftLang(summary.lang));

  return (
    <Card style={styles.card}>
      <TapeStrip />
      <BaseText testID="summary-overview" selectable variant="reading" style={direction.text}>
        {summary.overview}
      </BaseText>
      <SummarySection
        heading={headings.keyPoints}
        note={summary.engine === 'extractive' ? t('summary.quoted') : undefined}
        entries={summary.keyPoints}
        variant="body"
        direction={direction}
      />
      <SummarySection
        heading={headings.chapters}
        entries={summary.chapters.map((chapter) => ({ text: chapter.title, startMs: chapter.startMs }))}
        variant="bodyStrong"
        direction={direction}
      />
      <Button
        variant="secondary"
        isCompact
        icon="copy-outline"
        label={t('summary.copy')}
        onPress={() => copyText.mutate(formatSummaryText(title, summary, headings))}
      />
    </Card>
  );
}

interface SummarySectionProps {
  heading: string;
  note?: string;
  entries: Summary['keyPoints'];
  variant: TextVariant;
  direction: DirectionStyles;
}

function SummarySection({ heading, note, entries, variant, direction }: SummarySectionProps): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  if (entries.length === 0) return null;
  // The longest timestamp sets the width of the column, so that all texts start on one line.
  const characterCount = Math.max(...entries.map(({ startMs }) => formatTimestamp(startMs).length));
  const chipColumnStyle = { minWidth: CHIP_PADDING_WIDTH + characterCount * CHIP_CHARACTER_WIDTH * fontScale };

  return (
    <>
      <DashedDivider />
      <View style={styles.heading}>
        <HighlightedHeading variant="heading">{heading}</HighlightedHeading>
        {note !== undefined && (
          <BaseText variant="caption" color="onSurfaceVariant">
            {note}
          </BaseText>
        )}
      </View>
      <View role="list" aria-label={heading} style={styles.entries}>
        {entries.map(({ text, startMs }, index) => (
          <View key={index} role="listitem" style={[styles.entry, !isLargeText && direction.row]}>
            <View style={[chipColumnStyle, direction.row]}>
              <PlaybackChip positionMs={startMs} />
            </View>
            <BaseText selectable variant={variant} style={[!isLargeText && styles.text, direction.text]}>
              {text}
            </BaseText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginTop: SPACING.sm, paddingTop: SPACING.xl },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  entries: { gap: SPACING.xl, paddingBottom: SPACING.sm },
  entry: { gap: 10 },
  text: { flex: 1 },
});
