import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BaseText } from '@/components/ui/BaseText';
import { PressableView } from '@/components/ui/PressableView';
import { playHaptic } from '@/lib/haptics';
import { RADIUS, SPACING, useColors } from '@/theme';
import { QUESTION_COUNTS, type QuestionCount } from '@/types/notes';

export function CountPicker({
  value,
  onChange,
}: {
  value: QuestionCount;
  onChange(count: QuestionCount): void;
}): ReactElement {
  const { t } = useTranslation('quiz');
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };

  const selectCount = (count: QuestionCount): void => {
    playHaptic('selection');
    onChange(count);
  };

  return (
    <View role="radiogroup" aria-label={t('setup.count')} style={styles.row}>
      {QUESTION_COUNTS.map((count) => (
        <PressableView
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={`${count} ${t('setup.questions')}`}
          onPress={() => selectCount(count)}
          style={[styles.option, count === value ? selectedStyle : { borderColor: colors.outlineVariant }]}
        >
          <BaseText variant="figure" color={count === value ? 'primary' : 'onSurface'} maxFontSizeMultiplier={1.4}>
            {count}
          </BaseText>
          <BaseText variant="caption" color="onSurfaceVariant" numberOfLines={1} adjustsFontSizeToFit>
            {t('setup.questions')}
          </BaseText>
        </PressableView>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
  },
});
