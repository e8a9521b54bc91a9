import { z } from 'zod';

import type { Failure } from './errors';

export const QUESTION_COUNTS = [5, 10, 15] as const;
export const MAX_CHAT_MESSAGE_LENGTH = 2000;
export const MAX_SEGMENT_LENGTH = 5000;

/** The fields of every record that is generated from an item's transcript. */
const noteSchema = z.object({ id: z.string(), itemId: z.string(), createdAt: z.number() });

export const summarySchema = noteSchema.extend({
  lang: z.string(),
  /** The `extractive` engine quotes sentences of the transcript. */
  engine: z.enum(['extractive', 'llm']),
  overview: z.string(),
  keyPoints: z.array(z.object({ text: z.string(), startMs: z.number() })),
  chapters: z.array(z.object({ title: z.string(), startMs: z.number() })),
  /** The summary is outdated when the item has a higher version. */
  transcriptVersion: z.number(),
});

const questionSchema = z.object({
  prompt: z.string(),
  options: z.array(z.string()),
  correctIndex: z.number(),
  sourceStartMs: z.number(),
  chosenIndex: z.number().nullable(),
});

export const quizSchema = noteSchema.extend({
  lang: z.string(),
  questions: z.array(questionSchema),
  /** `score` and `takenAt` are null until every question is answered. */
  score: z.number().nullable(),
  takenAt: z.number().nullable(),
});

export const chatMessageSchema = z.discriminatedUnion('role', [
  noteSchema.extend({
    role: z.literal('user'),
    text: z.string(),
    /** Why the latest attempt got no answer. */
    failure: z.custom<Failure>().nullable(),
  }),
  noteSchema.extend({
    role: z.literal('assistant'),
    text: z.string(),
    questionId: z.string(),
    isCovered: z.boolean(),
    citationsMs: z.array(z.number()),
  }),
]);

export type Note = z.infer<typeof noteSchema>;
export type Summary = z.infer<typeof summarySchema>;
export type Question = z.infer<typeof questionSchema>;
export type Quiz = z.infer<typeof quizSchema>;
export type QuestionCount = (typeof QUESTION_COUNTS)[number];
export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type UserMessage = Extract<ChatMessage, { role: 'user' }>;
export type AssistantMessage = Extract<ChatMessage, { role: 'assistant' }>;
