import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDirectionStyles, type DirectionStyles } from '@/components/item/directionStyles';
import { PlaybackChip } from '@/components/player/PlaybackChip';
import { BaseText } from '@/components/ui/BaseText';
import { Button } from '@/components/ui/Button';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { HighlightedHeading } from '@/components/ui/HighlightedHeading';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { useRetakeQuiz } from '@/hooks/useNotes';
import { toFailure } from '@/lib/appError';
import { isRightToLeftLang } from '@/lib/textDirection';
import { isAnsweredCorrectly } from '@/services/notes/quizzes';
import { RADIUS, SPACING, useColors } from '@/theme';
import type { Question, Quiz } from '@/types/notes';

import { PromptText } from './PromptText';
import { QuizPage } from './QuizPage';

const MIN_GOOD_SHARE = 0.6;

interface QuizResultProps {
  quiz: Quiz;
  onOpenQuiz(quizId: string): void;
  onClose(): void;
}

export function QuizResult({ quiz, onOpenQuiz, onClose }: QuizResultProps): ReactElement {
  const { t } = useTranslation('quiz');
  const colors = useColors();
  const retakeQuiz = useRetakeQuiz();
  const direction = getDirectionStyles(isRightToLeftLang(quiz.lang));
  const total = quiz.questions.length;
  const score = quiz.score ?? 0;
  const isPerfect = score === total;
  const grade = score / total >= MIN_GOOD_SHARE ? 'good' : 'low';
  const stampColor = grade === 'good' ? 'success' : 'primary';

  return (
    <QuizPage action={{ label: t('result.new'), onPress: onClose }}>
      <View role="status" style={styles.summary}>
        <View style={[styles.ring, { borderColor: colors[stampColor] }]}>
          <View style={[styles.ring, styles.innerRing, { borderColor: colors[stampColor] }]}>
            <BaseText
              variant="display"
              color={stampColor}
              maxFontSizeMultiplier={1}
              accessibilityLabel={t('history.score', { score, total })}
              style={styles.score}
            >
              {`${score}/${total}`}
            </BaseText>
          </View>
        </View>
        <View style={styles.verdict}>
          <HighlightedHeading variant="heading">
            {t(isPerfect ? 'result.perfect' : `result.${grade}`)}
          </HighlightedHeading>
          <BaseText color="onSurfaceVariant">
            {isPerfect ? t('result.nothingToRewatch') : t('result.rewatch', { count: total - score })}
          </BaseText>
        </View>
      </View>
      <View role="list" aria-label={t('result.review')}>
        <ListCard>
          {quiz.questions.map((question, index) => (
            <ReviewRow key={index} question={question} direction={direction} />
          ))}
        </ListCard>
      </View>
      {retakeQuiz.error && <ErrorCard failure={toFailure(retakeQuiz.error)} />}
      <Button
        variant="secondary"
        icon="repeat"
        label={t('result.retake')}
        isLoading={retakeQuiz.isPending}
        onPress={() => retakeQuiz.mutate(quiz, { onSuccess: ({ id }) => onOpenQuiz(id) })}
      />
    </QuizPage>
  );
}

function ReviewRow({ question, direction }: { question: Question; direction: DirectionStyles }): ReactElement {
  const { t } = useTranslation('quiz');
  const { prompt, options, correctIndex, chosenIndex, sourceStartMs } = question;
  const isCorrect = isAnsweredCorrectly(question);
  return (
    <View role="listitem" style={[styles.review, direction.row]}>
      <View accessible role="img" aria-label={t(isCorrect ? 'result.correct' : 'result.wrong')}>
        <Icon
          name={isCorrect ? 'checkmark-circle' : 'close-circle'}
          size={22}
          color={isCorrect ? 'success' : 'error'}
        />
      </View>
      <View style={styles.reviewTexts}>
        <PromptText prompt={prompt} answer={options[correctIndex]} tone="success" style={direction.text} />
        <View style={[styles.answerRow, direction.row]}>
          <View style={styles.answers}>
            <BaseText variant="captionStrong" color="success" style={direction.text}>
              {t('result.answer', { answer: options[correctIndex] })}
            </BaseText>
            {!isCorrect && chosenIndex !== null && (
              <BaseText variant="caption" color="error" style={direction.text}>
                {t('result.chosen', { answer: options[chosenIndex] })}
              </BaseText>
            )}
          </View>
          <PlaybackChip positionMs={sourceStartMs} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.pill },
  innerRing: { width: 104, height: 104, alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  score: { paddingRight: SPACING.xs, transform: [{ rotate: '-6deg' }] },
  verdict: { flexShrink: 1, gap: 2 },
  review: { gap: 10, paddingVertical: 14 },
  reviewTexts: { flex: 1, gap: SPACING.sm },
  answerRow: { gap: SPACING.sm },
  answers: { flex: 1, justifyContent: 'center' },
});
