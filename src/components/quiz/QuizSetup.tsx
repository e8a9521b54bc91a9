import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GenerationErrorCard } from '@/components/item/GenerationErrorCard';
import { LanguageButton } from '@/components/item/LanguageButton';
import { BaseText } from '@/components/ui/BaseText';
import { Card } from '@/components/ui/Card';
import { ErrorCard } from '@/components/ui/ErrorCard';
import { HighlightedHeading } from '@/components/ui/HighlightedHeading';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TapeStrip } from '@/components/ui/TapeStrip';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useItemScreen, useSelectedSummary } from '@/hooks/useItemScreen';
import { useCreateQuiz } from '@/hooks/useNotes';
import { toFailure } from '@/lib/appError';
import { SPACING } from '@/theme';
import { QUESTION_COUNTS, type QuestionCount, type Quiz } from '@/types/notes';

import { CountPicker } from './CountPicker';
import { QuestionSkeleton } from './QuestionSkeleton';
import { QuizList } from './QuizList';
import { QuizPage } from './QuizPage';

export function QuizSetup({
  quizzes,
  onOpenQuiz,
}: {
  quizzes: Quiz[];
  onOpenQuiz(quizId: string): void;
}): ReactElement {
  const { t } = useTranslation(['quiz', 'errors']);
  const { item } = useItemScreen();
  const isOnline = useIsOnline();
  const createQuiz = useCreateQuiz(item.id);
  const summaryLang = useSelectedSummary().lang;
  const [count, setCount] = useState<QuestionCount>(QUESTION_COUNTS[0]);
  const [chosenLang, setChosenLang] = useState<string | null>(null);
  const lang = chosenLang ?? summaryLang;
  const failure = createQuiz.error && toFailure(createQuiz.error);
  const hasQuizInProgress = quizzes.at(-1)?.score === null;
  const earlierQuizzes = hasQuizInProgress ? quizzes.slice(0, -1) : quizzes;

  function startQuiz(quizLang: string): void {
    setChosenLang(quizLang);
    createQuiz.mutate({ count, lang: quizLang }, { onSuccess: (quiz) => onOpenQuiz(quiz.id) });
  }

  function selectCount(nextCount: QuestionCount): void {
    createQuiz.reset();
    setCount(nextCount);
  }

  function renderNotice(): ReactElement | null {
    if (failure?.code === 'transcript_too_short') {
      const message = count === QUESTION_COUNTS[0] ? t('setup.tooShortForAny') : t('setup.tooShort', { total: count });
      return <ErrorCard failure={failure} message={message} />;
    }
    if (failure)
      return <GenerationErrorCard failure={failure} onRetry={() => startQuiz(lang)} onSelectLang={startQuiz} />;
    if (isOnline) return null;
    return (
      <NoticeCard
        tone="warning"
        icon="cloud-offline-outline"
        title={t('errors:codes.offline.title')}
        message={t('setup.offline')}
      />
    );
  }

  // Each key gives its page a scroll position of its own, so that a failure appears in view.
  if (createQuiz.isPending) {
    return (
      <QuizPage key="pending" action={{ label: t('setup.start'), isLoading: true, onPress: () => startQuiz(lang) }}>
        <QuestionSkeleton count={count} />
      </QuizPage>
    );
  }
  return (
    <QuizPage key="form" action={{ label: t('setup.start'), onPress: () => startQuiz(lang) }}>
      {renderNotice()}
      {hasQuizInProgress && <QuizList quizzes={quizzes.slice(-1)} onOpenQuiz={onOpenQuiz} />}
      <Card style={styles.card}>
        <TapeStrip />
        <HighlightedHeading variant="heading">{t('setup.title')}</HighlightedHeading>
        <BaseText color="onSurfaceVariant">{t('setup.message')}</BaseText>
        <CountPicker value={count} onChange={selectCount} />
        <View style={styles.language}>
          <BaseText variant="bodyStrong">{t('setup.language')}</BaseText>
          <LanguageButton title={t('setup.languageTitle')} lang={lang} onSelect={setChosenLang} />
        </View>
      </Card>
      {earlierQuizzes.length > 0 && (
        <View>
          <SectionHeading>{t('history.title')}</SectionHeading>
          <QuizList quizzes={earlierQuizzes} onOpenQuiz={onOpenQuiz} />
        </View>
      )}
    </QuizPage>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginTop: SPACING.sm, paddingTop: SPACING.xl },
  language: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
