import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabEmptyState } from '@/components/item/TabEmptyState';
import { TabScrollView } from '@/components/item/TabScrollView';
import { useItemScreen } from '@/hooks/useItemScreen';
import { useQuizzes } from '@/hooks/useNotes';

import { QuestionView } from './QuestionView';
import { QuizResult } from './QuizResult';
import { QuizSetup } from './QuizSetup';

export function QuizTab(): ReactElement {
  const { t } = useTranslation('quiz');
  const { item } = useItemScreen();
  const quizzes = useQuizzes(item.id) ?? [];
  const [openQuizId, setOpenQuizId] = useState<string | null>(null);
  const quiz = quizzes.find(({ id }) => id === openQuizId);
  const closeQuiz = (): void => setOpenQuizId(null);

  if (item.transcriptVersion === 0) {
    return (
      <TabScrollView>
        <TabEmptyState icon="school-outline" title={t('waiting.title')} message={t('waiting.message')} />
      </TabScrollView>
    );
  }
  if (!quiz) return <QuizSetup quizzes={quizzes} onOpenQuiz={setOpenQuizId} />;

  const questionIndex = quiz.questions.findIndex(({ chosenIndex }) => chosenIndex === null);
  const question = quiz.questions[questionIndex];
  return question ? (
    <QuestionView
      key={questionIndex}
      quiz={quiz}
      question={question}
      questionIndex={questionIndex}
      onClose={closeQuiz}
    />
  ) : (
    <QuizResult quiz={quiz} onOpenQuiz={setOpenQuizId} onClose={closeQuiz} />
  );
}
