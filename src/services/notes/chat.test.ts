import { CANNED_ANSWER } from '@test/backend/cannedResponses';
import { createTestServices } from '@test/createTestServices';
import { createServicesWithTranscript } from '@test/notesFixtures';

import { groupExchanges } from './chat';

const CHAT_ROUTE = 'POST /items/{id}/chat';

const listExchanges = async (services, item) => groupExchanges(await services.chat.list(item.id));
const getLastHistory = (backend) => backend.listRequests(CHAT_ROUTE).at(-1).body.history;

describe('chat', () => {
  it('keeps a question and its cited answer across a relaunch', async () => {
    const context = await createServicesWithTranscript();
    await context.services.chat.send(context.item.id, ' What feeds a coral? ');
    const { services } = await createTestServices(context);
    expect(await listExchanges(services, context.item)).toMatchObject([
      { question: { text: 'What feeds a coral?' }, answer: { text: CANNED_ANSWER.text, citationsMs: [48_000] } },
    ]);
  });

  it('sends the previous exchange with a follow-up', async () => {
    const { services, backend, item } = await createServicesWithTranscript();
    await services.chat.send(item.id, 'What is bleaching?');
    await services.chat.send(item.id, 'What causes it?');
    expect(getLastHistory(backend)).toEqual([
      { role: 'user', text: 'What is bleaching?' },
      { role: 'assistant', text: CANNED_ANSWER.text },
    ]);
  });

  it('leaves uncovered questions out of the history', async () => {
    const { services, backend, item } = await createServicesWithTranscript();
    backend.routes[CHAT_ROUTE] = () => ({ ...CANNED_ANSWER, isCovered: false, citationsMs: [] });
    await services.chat.send(item.id, 'What does a permit cost?');
    await services.chat.send(item.id, 'What is bleaching?');
    expect(getLastHistory(backend)).toEqual([]);
  });

  it('sends only the latest 20 turns', async () => {
    const { services, backend, item } = await createServicesWithTranscript();
    for (let index = 0; index < 13; index++) await services.chat.send(item.id, `Question ${index}`);
    expect(getLastHistory(backend)).toHaveLength(20);
    expect(getLastHistory(backend)[0].text).toBe('Question 2');
  });

  it('stores a question that was asked offline as failed', async () => {
    const { services, adapters, item } = await createServicesWithTranscript();
    adapters.network.setState({ isOnline: false });
    await services.chat.send(item.id, 'What is bleaching?');
    expect(await listExchanges(services, item)).toMatchObject([
      { question: { failure: { code: 'offline' } }, answer: null },
    ]);
  });

  it('moves a retried question to the end without duplicating it', async () => {
    const { services, backend, item } = await createServicesWithTranscript();
    backend.failOnce(CHAT_ROUTE, 'timeout');
    await services.chat.send(item.id, 'First');
    await services.chat.send(item.id, 'Second');
    const [{ question }] = await listExchanges(services, item);
    await Promise.all([services.chat.retry(question), services.chat.retry(question)]);
    expect((await services.chat.list(item.id)).map(({ text }) => text)).toEqual([
      'Second',
      CANNED_ANSWER.text,
      'First',
      CANNED_ANSWER.text,
    ]);
  });

  it('leaves a question unanswered and not pending when the app is killed during the request', async () => {
    const context = await createServicesWithTranscript();
    await new Promise((resolve) => {
      context.backend.routes[CHAT_ROUTE] = () => new Promise(() => resolve());
      void context.services.chat.send(context.item.id, 'What is bleaching?');
    });
    const { services } = await createTestServices(context);
    expect(await listExchanges(services, context.item)).toMatchObject([{ answer: null }]);
    expect(services.chat.pendingStore.getState().questionIds).toEqual([]);
  });

  it('refuses a message of more than 2,000 characters', async () => {
    const { services, item } = await createServicesWithTranscript();
    await expect(services.chat.send(item.id, 'a'.repeat(2001))).rejects.toMatchObject({ code: 'invalid_request' });
  });
});
