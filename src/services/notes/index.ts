import { createNoteRepository } from '@/db/noteRepository';
import { chatMessageSchema, quizSchema, summarySchema } from '@/types/notes';

import type { AccountServices } from '../account';
import type { CoreServices } from '../core';
import { createChatService, type ChatService } from './chat';
import { createQuizService, type QuizService } from './quizzes';
import { createSummaryService, type SummaryService } from './summaries';
import { createTranscriptSync, type TranscriptSync } from './transcriptSync';

export interface NotesServices {
  summaries: SummaryService;
  quizzes: QuizService;
  chat: ChatService;
  editSegment: TranscriptSync['editSegment'];
  allowNewCharge: TranscriptSync['allowNewCharge'];
  /** Deletes an item's summaries, quizzes and chat. Delete the item first, so that a late response is not stored. */
  deleteNotes(itemId: string): Promise<void>;
}

export async function createNotesServices(dependencies: CoreServices & AccountServices): Promise<NotesServices> {
  const { records, items } = dependencies;
  const transcriptSync = createTranscriptSync(dependencies);
  const summaryRepository = createNoteRepository(records.openTable('summary', summarySchema), items);
  const quizRepository = createNoteRepository(records.openTable('quiz', quizSchema), items);
  const chatRepository = createNoteRepository(records.openTable('chatMessage', chatMessageSchema), items);

  return {
    summaries: createSummaryService(dependencies, summaryRepository, transcriptSync),
    quizzes: createQuizService(dependencies, quizRepository, transcriptSync),
    chat: createChatService(dependencies, chatRepository, transcriptSync),
    editSegment: transcriptSync.editSegment,
    allowNewCharge: transcriptSync.allowNewCharge,
    async deleteNotes(itemId) {
      const repositories = [summaryRepository, quizRepository, chatRepository];
      await Promise.all(repositories.map((repository) => repository.deleteByItem(itemId)));
    },
  };
}
