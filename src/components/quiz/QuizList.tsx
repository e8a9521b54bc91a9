import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { getLanguageName } from '@/types/language';
import type { Quiz } from '@/types/notes';

const DATE_FORMAT = { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' } as const;

/** Earlier scores and unfinished quizzes, newest first. */
export function QuizList({ quizzes, onOpenQuiz }: { quizzes: Quiz[]; onOpenQuiz(quizId: string): void }): ReactElement {
  const { t, i18n } = useTranslation('quiz');

  function renderQuiz({ id, lang, questions, score, takenAt, createdAt }: Quiz): ReactElement {
    const total = questions.length;
    const position = questions.findIndex(({ chosenIndex }) => chosenIndex === null) + 1;
    const date = new Date(takenAt ?? createdAt).toLocaleString(i18n.language, DATE_FORMAT);
    return (
      <ListRow
        key={id}
        icon={score === null ? 'play-circle-outline' : 'ribbon-outline'}
        color={score === null ? 'primary' : 'onSurface'}
        title={score === null ? t('history.continue', { position, total }) : t('history.score', { score, total })}
        description={`${date} · ${getLanguageName(lang)}`}
        onPress={() => onOpenQuiz(id)}
      />
    );
  }

  return <ListCard>{quizzes.map(renderQuiz).reverse()}</ListCard>;
}
