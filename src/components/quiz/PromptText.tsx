import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { useColors, type ColorRole } from '@/theme';

const BLANK = '_____';

interface PromptTextProps extends Omit<AppTextProps, 'children'> {
  /** A question, or a sentence with a blank. */
  prompt: string;
  /** Fills the blank. */
  answer: string | undefined;
  answerColor: ColorRole;
}

export function PromptText({ prompt, answer, answerColor, ...textProps }: PromptTextProps): ReactElement {
  const { t } = useTranslation('quiz');
  const colors = useColors();
  const parts = prompt.split(BLANK);
  return (
    <AppText
      {...textProps}
      accessibilityLabel={parts.length > 1 ? parts.join(answer ?? t('question.blank')) : undefined}
    >
      {parts.map((part, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text style={[{ color: colors[answerColor] }, answer !== undefined && styles.answer]}>
              {answer ?? BLANK}
            </Text>
          )}
          {part}
        </Fragment>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({ answer: { textDecorationLine: 'underline' } });
