import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { SPACING } from '@/theme';

/** In a narrower window, measured at the default text size, the match controls get a row of their own. */
const MIN_SINGLE_ROW_WIDTH = 370;

interface TranscriptSearchFieldProps {
  query: string;
  matchIndex: number | null;
  matchCount: number;
  onFocus(): void;
  onChangeQuery(query: string): void;
  onStep(step: 1 | -1): void;
}

export function TranscriptSearchField({
  query,
  matchIndex,
  matchCount,
  onFocus,
  onChangeQuery,
  onStep,
}: TranscriptSearchFieldProps): ReactElement {
  const { t } = useTranslation('item');
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;

  const matchControls = matchIndex !== null && (
    <View style={styles.controls}>
      <BaseText
        role="status"
        variant="caption"
        color="onSurfaceVariant"
        style={[styles.count, !isSingleRow && styles.wideCount]}
      >
        {t('transcript.matchPosition', { position: matchIndex + 1, total: matchCount })}
      </BaseText>
      <IconButton icon="chevron-up" size={20} label={t('transcript.previousMatch')} onPress={() => onStep(-1)} />
      <IconButton icon="chevron-down" size={20} label={t('transcript.nextMatch')} onPress={() => onStep(1)} />
    </View>
  );

  return (
    <>
      <SearchField label={t('transcript.search')} value={query} onFocus={onFocus} onChangeText={onChangeQuery}>
        {isSingleRow && matchControls}
      </SearchField>
      {!isSingleRow && matchControls && <View style={styles.secondRow}>{matchControls}</View>}
      {matchIndex === null && query.trim() !== '' && (
        <BaseText role="status" variant="caption" color="onSurfaceVariant" style={styles.noMatch}>
          {t('transcript.noMatch')}
        </BaseText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center' },
  count: { fontVariant: ['tabular-nums'] },
  wideCount: { flex: 1, paddingLeft: SPACING.xs },
  secondRow: { marginBottom: -SPACING.md },
  noMatch: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
