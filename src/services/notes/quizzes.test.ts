import { BackendError } from '@test/backend/state';
import { createTestServices } from '@test/createTestServices';
import { createServicesWithTranscript } from '@test/notesFixtures';

async function answerQuestions({ services, item }, chosenIndexes) {
  for (const [questionIndex, chosenIndex] of chosenIndexes.entries()) {
    const [quiz] = await services.quizzes.list(item.id);
    await services.quizzes.answerQuestion(quiz, questionIndex, chosenIndex);
  }
}

async function createContextWithQuiz() {
  const context = await createServicesWithTranscript();
  return { ...context, quiz: await context.services.quizzes.create(context.item.id, 5, 'en') };
}

describe('quizzes', () => {
  it('resumes with its answers after a relaunch', async () => {
    const context = await createContextWithQuiz();
    await answerQuestions(context, [0, 3]);
    const { services } = await createTestServices(context);
    const [quiz] = await services.quizzes.list(context.item.id);
    expect(quiz.questions.map(({ chosenIndex }) => chosenIndex)).toEqual([0, 3, null, null, null]);
    expect(quiz.score).toBeNull();
  });

  it('is scored offline by the last answer', async () => {
    const context = await createContextWithQuiz();
    context.adapters.network.setState({ isOnline: false });
    await answerQuestions(context, [0, 1, 2, 0, 0]);
    expect(await context.services.quizzes.list(context.item.id)).toMatchObject([
      { score: 4, takenAt: expect.any(Number) },
    ]);
  });

  it('keeps the earlier score when it is retaken', async () => {
    const context = await createContextWithQuiz();
    const { services, item } = context;
    await answerQuestions(context, [0, 1, 2, 3, 0]);
    await services.quizzes.retake((await services.quizzes.list(item.id))[0]);
    expect((await services.quizzes.list(item.id)).map(({ score }) => score)).toEqual([5, null]);
  });

  it('moves each correct answer to another position when it is retaken', async () => {
    const { services, quiz } = await createContextWithQuiz();
    const { questions } = await services.quizzes.retake(quiz);
    for (const [index, { options, correctIndex }] of quiz.questions.entries()) {
      expect(questions[index].correctIndex).not.toBe(correctIndex);
      expect(questions[index].options[questions[index].correctIndex]).toBe(options[correctIndex]);
    }
  });

  it('stores nothing when the transcript is too short', async () => {
    const { services, backend, item } = await createServicesWithTranscript();
    backend.failOnce('POST /items/{id}/quiz', new BackendError(422, 'transcript_too_short'));
    await expect(services.quizzes.create(item.id, 15, 'en')).rejects.toMatchObject({ code: 'transcript_too_short' });
    expect(await services.quizzes.list(item.id)).toEqual([]);
  });
});
