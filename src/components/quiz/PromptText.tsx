import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { BaseText, type BaseTextProps } from '@/components/ui/BaseText';
import { getToneColors, type Tone } from '@/components/ui/StatusChip';
import { FONT_FAMILY, useColors } from '@/theme';

const BLANK = '_____';

interface PromptTextProps extends Omit<BaseTextProps, 'children'> {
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
    <BaseText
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
    </BaseText>
  );
}

const styles = StyleSheet.create({ blank: { fontFamily: FONT_FAMILY.semibold } });
