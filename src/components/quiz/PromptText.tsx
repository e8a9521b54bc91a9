import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { getToneColors, type Tone } from '@/components/ui/StatusChip';
import { FONT_FAMILY, useColors } from '@/theme';

const BLANK = '_____';

interface PromptTextProps extends Omit<AppTextProps, 'children'> {
  /** A question, or a sentence with a blank. */
  prompt: string;
  /** Fills the blank. */
  answer: string | undefined;
  tone: Tone;
}

export function PromptText({ prompt, answer, tone, ...textProps }: PromptTextProps): ReactElement {
  const { t } = useTranslation('quiz');
  const colors = useColors();
  const { content, background } = getToneColors(tone);
  const parts = prompt.split(BLANK);
  return (
    <AppText
      {...textProps}
      accessibilityLabel={parts.length > 1 ? parts.join(answer ?? t('question.blank')) : undefined}
    >
      {parts.map((part, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text style={[styles.blank, { color: colors[content], backgroundColor: colors[background] }]}>
              {answer ?? BLANK}
            </Text>
          )}
          {part}
        </Fragment>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({ blank: { fontFamily: FONT_FAMILY.semibold } });
