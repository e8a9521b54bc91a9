import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDirectionStyles } from '@/components/item/directionStyles';
import { useIsShortWindow } from '@/components/item/useIsShortWindow';
import { BaseText } from '@/components/ui/BaseText';
import { Card, useCardStyle } from '@/components/ui/Card';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { IconButton } from '@/components/ui/IconButton';
import { PressableView } from '@/components/ui/PressableView';
import { TapeStrip } from '@/components/ui/TapeStrip';
import { useAnswerQuestion } from '@/hooks/useNotes';
import { toFailure } from '@/lib/appError';
import { playHaptic } from '@/lib/haptics';
import { isRightToLeftLang } from '@/lib/textDirection';
import { CONTROL_HEIGHT, RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from '@/theme';
import type { Question, Quiz } from '@/types/notes';

import { PromptText } from './PromptText';
import { QuizPage } from './QuizPage';

const OPTION_LETTERS = 'ABCD';
/** A longer prompt is set smaller, so that the options stay in view. */
const MAX_LARGE_PROMPT_LENGTH = 90;

interface QuestionViewProps {
  quiz: Quiz;
  question: Question;
  questionIndex: number;
  onClose(): void;
}

export function QuestionView({ quiz, question, questionIndex, onClose }: QuestionViewProps): ReactElement {
  const { t } = useTranslation('quiz');
  const colors = useColors();
  const cardStyle = useCardStyle();
  const answerQuestion = useAnswerQuestion(quiz, questionIndex);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const isShortWindow = useIsShortWindow();
  const direction = getDirectionStyles(isRightToLeftLang(quiz.lang));
  const total = quiz.questions.length;
  const isLast = questionIndex === total - 1;
  const selectedStyle = { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` };

  function chooseOption(index: number): void {
    playHaptic('selection');
    setChosenIndex(index);
  }

  function submitAnswer(): void {
    if (chosenIndex === null) return;
    if (isLast) playHaptic('success');
    answerQuestion.mutate(chosenIndex);
  }

  return (
    <QuizPage
      action={{
        label: t(isLast ? 'question.finish' : 'question.next'),
        isDisabled: chosenIndex === null,
        onPress: submitAnswer,
      }}
    >
      {!isShortWindow && (
        <View aria-hidden style={styles.steps}>
          {quiz.questions.map((_, index) => (
            <View
              key={index}
              style={[
                styles.step,
                { backgroundColor: index <= questionIndex ? colors.primary : colors.outlineVariant },
              ]}
            />
          ))}
        </View>
      )}
      <Card style={[styles.prompt, isShortWindow && styles.densePrompt]}>
        <TapeStrip />
        <BaseText role="heading" variant="heading" color="onSurfaceVariant" style={styles.position}>
          {t('question.position', { position: questionIndex + 1, total })}
        </BaseText>
        <PromptText
          variant={isShortWindow || question.prompt.length > MAX_LARGE_PROMPT_LENGTH ? 'readingStrong' : 'title'}
          prompt={question.prompt}
          answer={chosenIndex === null ? undefined : question.options[chosenIndex]}
          tone="primary"
          style={direction.text}
        />
        <IconButton
          icon="close"
          size={20}
          color="onSurfaceVariant"
          label={t('question.leave')}
          onPress={onClose}
          style={styles.close}
        />
      </Card>
      <View role="radiogroup" aria-label={t('question.options')} style={styles.options}>
        {question.options.map((option, index) => {
          const isChosen = index === chosenIndex;
          return (
            <PressableView
              key={index}
              role="radio"
              aria-checked={isChosen}
              aria-label={option}
              onPress={() => chooseOption(index)}
              style={[
                cardStyle,
                styles.option,
                isShortWindow && styles.denseOption,
                direction.row,
                isChosen && selectedStyle,
              ]}
            >
              <View style={[styles.letter, { backgroundColor: isChosen ? colors.primary : colors.surfaceVariant }]}>
                <BaseText variant="label" color={isChosen ? 'onPrimary' : 'onSurface'} maxFontSizeMultiplier={1.4}>
                  {OPTION_LETTERS[index]}
                </BaseText>
              </View>
              <BaseText style={[styles.optionText, direction.text]}>{option}</BaseText>
            </PressableView>
          );
        })}
      </View>
      {answerQuestion.error && <ErrorCard failure={toFailure(answerQuestion.error)} />}
    </QuizPage>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: SPACING.xs, marginTop: SPACING.xs },
  step: { flex: 1, height: 6, borderRadius: RADIUS.pill },
  prompt: { gap: SPACING.xs, marginTop: SPACING.md, paddingVertical: SPACING.xl },
  densePrompt: { marginTop: SPACING.sm, paddingVertical: SPACING.md },
  position: { marginRight: SPACING.xxl },
  close: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
  options: { gap: 10 },
  option: {
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  denseOption: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: 6 },
  letter: { width: 28, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  optionText: { flex: 1 },
});
