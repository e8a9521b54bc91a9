import { createStore } from 'zustand/vanilla';

import type { NoteReader, NoteRepository } from '@/db/noteRepository';
import { AppError, toFailure } from '@/lib/appError';
import type { ApiSchemas } from '@/types/api';
import { MAX_CHAT_MESSAGE_LENGTH, type AssistantMessage, type ChatMessage, type UserMessage } from '@/types/notes';
import type { ReadonlyStore } from '@/types/store';

import type { CoreServices } from '../core';
import type { TranscriptSync } from './transcriptSync';

/** The API accepts 20 turns of 8,000 characters. */
const MAX_HISTORY_EXCHANGE_COUNT = 10;
const MAX_TURN_LENGTH = 8000;

export interface ChatExchange {
  question: UserMessage;
  /** Null while the request is pending, after a failure, and after a process kill during the request. */
  answer: AssistantMessage | null;
}

export interface ChatService extends NoteReader<ChatMessage> {
  pendingStore: ReadonlyStore<{ questionIds: readonly string[] }>;
  /** Stores the question, then requests its answer. A failed request is stored in the question's `failure`. */
  send(itemId: string, text: string): Promise<void>;
  /** Sends an unanswered question again, as the newest message. */
  retry(question: UserMessage): Promise<void>;
}

export function createChatService(
  { api, createId }: CoreServices,
  repository: NoteRepository<ChatMessage>,
  transcriptSync: TranscriptSync,
): ChatService {
  const pendingStore = createStore<{ questionIds: string[] }>(() => ({ questionIds: [] }));

  async function requestAnswer(question: UserMessage, history: ApiSchemas['ChatTurn'][]): Promise<void> {
    const { id: questionId, itemId, text: message, createdAt } = question;
    try {
      const { result } = await transcriptSync.runGeneration(itemId, () =>
        api.answerQuestion(itemId, { message, history }),
      );
      const { text, isCovered, citationsMs } = result;
      const answer = { id: createId(), itemId, questionId, text, isCovered, citationsMs, createdAt: createdAt + 1 };
      await repository.put({ ...answer, role: 'assistant' });
    } catch (error) {
      await repository.put({ ...question, failure: toFailure(error) });
    }
  }

  async function askQuestion({ id, itemId, text }: Pick<UserMessage, 'id' | 'itemId' | 'text'>): Promise<void> {
    if (pendingStore.getState().questionIds.includes(id)) return;
    pendingStore.setState(({ questionIds }) => ({ questionIds: [...questionIds, id] }));
    try {
      const messages = await repository.list(itemId);
      // Keeps the order of messages when the device's clock is set back.
      const createdAt = Math.max(Date.now(), (messages.at(-1)?.createdAt ?? 0) + 1);
      const question: UserMessage = { id, itemId, role: 'user', text, failure: null, createdAt };
      await repository.put(question);
      await requestAnswer(question, buildHistory(messages));
    } finally {
      pendingStore.setState(({ questionIds }) => ({ questionIds: questionIds.filter((other) => other !== id) }));
    }
  }

  return {
    store: repository.store,
    list: repository.list,
    pendingStore,
    retry: askQuestion,
    async send(itemId, text) {
      const { length } = text.trim();
      if (length === 0 || length > MAX_CHAT_MESSAGE_LENGTH) {
        throw new AppError(
          'invalid_request',
          `text has ${length} characters; expected 1 to ${MAX_CHAT_MESSAGE_LENGTH}.`,
        );
      }
      await askQuestion({ id: createId(), itemId, text: text.trim() });
    },
  };
}

export function groupExchanges(messages: ChatMessage[]): ChatExchange[] {
  const answers = messages.filter((message) => message.role === 'assistant');
  const answersByQuestionId = new Map(answers.map((answer) => [answer.questionId, answer]));
  return messages
    .filter((message) => message.role === 'user')
    .map((question) => ({ question, answer: answersByQuestionId.get(question.id) ?? null }));
}

/** Omits questions without a covered answer: a follow-up with "it" refers to the last topic that was answered. */
function buildHistory(messages: ChatMessage[]): ApiSchemas['ChatTurn'][] {
  return groupExchanges(messages)
    .flatMap(({ question, answer }) => (answer?.isCovered ? [question, answer] : []))
    .slice(-2 * MAX_HISTORY_EXCHANGE_COUNT)
    .map(({ role, text }) => ({ role, text: text.slice(0, MAX_TURN_LENGTH) }));
}
