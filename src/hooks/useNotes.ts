import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { NoteReader } from '@/db/noteRepository';
import { groupExchanges, type ChatExchange } from '@/services/notes/chat';
import type { Note, QuestionCount, Quiz, Summary, UserMessage } from '@/types/notes';

import { useServices } from './useServices';

/** Returns undefined until the notes are read from storage. */
function useNotes<Value extends Note>(kind: string, reader: NoteReader<Value>, itemId: string): Value[] | undefined {
  useQuery({ queryKey: ['notes', kind, itemId], queryFn: () => reader.list(itemId), gcTime: 0, throwOnError: true });
  return useStore(reader.store, (state) => state.notesByItemId[itemId]);
}

export function useSummaries(itemId: string): Summary[] | undefined {
  return useNotes('summary', useServices().summaries, itemId);
}

export function useCreateSummary(
  itemId: string,
): UseMutationResult<Summary, Error, { lang: string; regenerate: boolean }> {
  const { summaries } = useServices();
  return useMutation({ mutationFn: ({ lang, regenerate }) => summaries.create(itemId, lang, { regenerate }) });
}

export function useQuizzes(itemId: string): Quiz[] | undefined {
  return useNotes('quiz', useServices().quizzes, itemId);
}

export function useCreateQuiz(itemId: string): UseMutationResult<Quiz, Error, { count: QuestionCount; lang: string }> {
  const { quizzes } = useServices();
  return useMutation({ mutationFn: ({ count, lang }) => quizzes.create(itemId, count, lang) });
}

export function useRetakeQuiz(): UseMutationResult<Quiz, Error, Quiz> {
  return useMutation({ mutationFn: useServices().quizzes.retake });
}

export function useAnswerQuestion(quiz: Quiz, questionIndex: number): UseMutationResult<void, Error, number> {
  const { quizzes } = useServices();
  return useMutation({ mutationFn: (chosenIndex) => quizzes.answerQuestion(quiz, questionIndex, chosenIndex) });
}

export function useChatExchanges(itemId: string): ChatExchange[] | undefined {
  const messages = useNotes('chat', useServices().chat, itemId);
  return useMemo(() => messages && groupExchanges(messages), [messages]);
}

export function useIsQuestionPending(questionId: string): boolean {
  return useStore(useServices().chat.pendingStore, (state) => state.questionIds.includes(questionId));
}

export function useSendQuestion(itemId: string): UseMutationResult<void, Error, string> {
  const { chat } = useServices();
  return useMutation({ mutationFn: (text) => chat.send(itemId, text) });
}

export function useRetryQuestion(): UseMutationResult<void, Error, UserMessage> {
  return useMutation({ mutationFn: useServices().chat.retry });
}
