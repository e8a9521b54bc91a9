import { useTranslation } from 'react-i18next';

import { UI_LANGUAGE_CODES } from '@/types/language';

import { useItemScreen, useSelectedSummary } from './useItemScreen';

export interface ChatSuggestion {
  topic: string;
  question: string;
}

/** Returns a question about the whole recording, then one for each chapter. */
export function useChatSuggestions(): ChatSuggestion[] {
  const { t, i18n } = useTranslation('chat');
  const { sourceLang } = useItemScreen().item;
  const { summaries, summary: selectedSummary } = useSelectedSummary();
  // The extractive engine matches the words of a question, so questions for it are in the spoken language.
  const summary =
    summaries?.find(({ engine, lang }) => engine === 'extractive' && lang === sourceLang) ?? selectedSummary;
  const lng = summary?.engine === 'extractive' ? UI_LANGUAGE_CODES.find((code) => code === sourceLang) : i18n.language;
  const topics = [...new Set(summary?.chapters.map(({ title }) => title))];

  // Without a template in the spoken language, a chapter's keywords are the question.
  if (lng === undefined) return topics.map((topic) => ({ topic, question: topic }));
  const overviewQuestion = t('suggestions.overview', { lng });
  // A chapter's title is a keyword phrase, or a question that the speaker asks.
  return [
    { topic: overviewQuestion, question: overviewQuestion },
    ...topics.map((topic) => ({
      topic,
      question: topic.endsWith('?') ? topic : t('suggestions.topic', { lng, topic }),
    })),
  ];
}
