import type { ApiSchemas } from '@/types/api';

export const CANNED_LINK_TRANSCRIPT: ApiSchemas['Transcript'] = {
  title: 'Sample link',
  durationSec: 690,
  sourceLang: 'en',
  transcriptVersion: 1,
  segments: [
    { startMs: 0, endMs: 6000, text: 'This is a sample transcript from the fake server.' },
    { startMs: 48_000, endMs: 54_000, text: 'Algae in the tissue of a coral supply most of its food.' },
    { startMs: 252_000, endMs: 258_000, text: 'Four weeks of warm water make the coral expel the algae.' },
  ],
};

export const CANNED_SUMMARY: Omit<ApiSchemas['Summary'], 'lang'> = {
  engine: 'llm',
  overview: 'This is a sample summary from the fake server.',
  keyPoints: [
    { text: 'Algae supply most of the food of a coral.', startMs: 48_000 },
    { text: 'Warm water makes corals expel their algae.', startMs: 252_000 },
  ],
  chapters: [
    { title: 'How corals feed', startMs: 0 },
    { title: 'Heat stress', startMs: 252_000 },
  ],
};

export const CANNED_ANSWER: ApiSchemas['ChatAnswer'] = {
  engine: 'llm',
  text: 'This is a sample answer from the fake server.',
  isCovered: true,
  citationsMs: [48_000],
};

export function createCannedQuiz(questionCount: number): ApiSchemas['Quiz'] {
  return {
    engine: 'llm',
    questions: Array.from({ length: questionCount }, (_, index) => ({
      prompt: `Sample question ${index + 1}`,
      options: ['First', 'Second', 'Third', 'Fourth'],
      correctIndex: index % 4,
      sourceStartMs: 48_000,
    })),
  };
}
