import type { NoteReader, NoteRepository } from '@/db/noteRepository';
import type { Question, QuestionCount, Quiz } from '@/types/notes';

import type { CoreServices } from '../core';
import type { TranscriptSync } from './transcriptSync';

export interface QuizService extends NoteReader<Quiz> {
  create(itemId: string, count: QuestionCount, lang: string): Promise<Quiz>;
  /** Stores an unanswered copy of `quiz` with its options reordered. Needs no network. */
  retake(quiz: Quiz): Promise<Quiz>;
  /** Stores the answer at once, so that the quiz can be resumed. The last answer sets the score. */
  answerQuestion(quiz: Quiz, questionIndex: number, chosenIndex: number): Promise<void>;
}

export function createQuizService(
  { api, createId }: CoreServices,
  repository: NoteRepository<Quiz>,
  transcriptSync: TranscriptSync,
): QuizService {
  async function insertQuiz(itemId: string, lang: string, questions: Omit<Question, 'chosenIndex'>[]): Promise<Quiz> {
    const quiz = {
      id: createId(),
      itemId,
      lang,
      questions: questions.map((question) => ({ ...question, chosenIndex: null })),
      score: null,
      takenAt: null,
      createdAt: Date.now(),
    };
    await repository.put(quiz);
    return quiz;
  }

  return {
    store: repository.store,
    list: repository.list,
    async create(itemId, count, lang) {
      const { result } = await transcriptSync.runGeneration(itemId, () => api.createQuiz(itemId, { count, lang }));
      return insertQuiz(itemId, lang, result.questions);
    },
    retake: (quiz) => insertQuiz(quiz.itemId, quiz.lang, quiz.questions.map(rotateOptions)),
    async answerQuestion(quiz, questionIndex, chosenIndex) {
      const questions = quiz.questions.map((question, index) =>
        index === questionIndex ? { ...question, chosenIndex } : question,
      );
      const isComplete = questions.every((question) => question.chosenIndex !== null);
      const result = isComplete ? { score: questions.filter(isAnsweredCorrectly).length, takenAt: Date.now() } : {};
      await repository.put({ ...quiz, questions, ...result });
    },
  };
}

export function isAnsweredCorrectly(question: Question): boolean {
  return question.chosenIndex === question.correctIndex;
}

/** Moves every option, by a distance that differs between neighbouring questions. */
function rotateOptions(question: Question, questionIndex: number): Question {
  const { options, correctIndex } = question;
  const distance = 1 + (questionIndex % (options.length - 1));
  return {
    ...question,
    options: [...options.slice(-distance), ...options.slice(0, -distance)],
    correctIndex: (correctIndex + distance) % options.length,
  };
}
