import { CANNED_SUMMARY } from '@test/backend/cannedResponses';
import { BackendError } from '@test/backend/state';
import { createTestServices } from '@test/createTestServices';
import { createServicesWithTranscript } from '@test/notesFixtures';

import { isSummaryOutdated, selectInitialLang } from './summaries';

const SUMMARY_ROUTE = 'POST /items/{id}/summary';

describe('summaries', () => {
  it('keeps one summary a language across a relaunch', async () => {
    const context = await createServicesWithTranscript();
    for (const lang of ['en', 'de', 'de']) await context.services.summaries.create(context.item.id, lang);
    const { services } = await createTestServices(context);
    const summaries = await services.summaries.list(context.item.id);
    expect(summaries.map(({ lang }) => lang).sort()).toEqual(['de', 'en']);
  });

  it('replaces the stored summary when it is regenerated', async () => {
    const { services, backend, item } = await createServicesWithTranscript();
    await services.summaries.create(item.id, 'en');
    backend.routes[SUMMARY_ROUTE] = ({ lang, regenerate }) => ({ ...CANNED_SUMMARY, lang, overview: `${regenerate}` });
    await services.summaries.create(item.id, 'en', { regenerate: true });
    expect(await services.summaries.list(item.id)).toMatchObject([{ overview: 'true' }]);
  });

  it.each([
    ['timeout', 'timeout'],
    ['offline', 'unreachable'],
    ['generation_failed', new BackendError(502, 'generation_failed')],
    ['translation_unavailable', new BackendError(503, 'translation_unavailable')],
  ])('keeps the stored summary when regenerating fails with %s', async (code, failure) => {
    const { services, backend, item } = await createServicesWithTranscript();
    const summary = await services.summaries.create(item.id, 'en');
    backend.failOnce(SUMMARY_ROUTE, failure);
    await expect(services.summaries.create(item.id, 'en', { regenerate: true })).rejects.toMatchObject({ code });
    expect(await services.summaries.list(item.id)).toEqual([summary]);
  });

  it('is outdated when a segment is edited while the server writes it', async () => {
    const { services, backend, item } = await createServicesWithTranscript();
    const [segment] = await services.segments.list(item.id);
    backend.routes[SUMMARY_ROUTE] = async ({ lang }) => {
      await services.editSegment(item.id, segment.id, 'Corrected text.');
      return { ...CANNED_SUMMARY, lang };
    };
    const summary = await services.summaries.create(item.id, 'en');
    expect(isSummaryOutdated(summary, services.items.get(item.id))).toBe(true);
  });

  it('is current when it is written after an edit', async () => {
    const { services, item } = await createServicesWithTranscript();
    const [segment] = await services.segments.list(item.id);
    await services.editSegment(item.id, segment.id, 'Corrected text.');
    const summary = await services.summaries.create(item.id, 'en');
    expect(isSummaryOutdated(summary, services.items.get(item.id))).toBe(false);
  });

  it('drops a response that arrives after the item was deleted', async () => {
    const { services, backend, item } = await createServicesWithTranscript();
    backend.routes[SUMMARY_ROUTE] = async ({ lang }) => {
      await services.items.delete(item.id);
      return { ...CANNED_SUMMARY, lang };
    };
    await services.summaries.create(item.id, 'en');
    expect(await services.summaries.list(item.id)).toEqual([]);
  });
});

describe('selectInitialLang', () => {
  it('prefers the default language when it is stored', () => {
    expect(selectInitialLang([{ lang: 'en' }, { lang: 'de' }], 'en')).toBe('en');
  });

  it('takes the newest stored language otherwise', () => {
    expect(selectInitialLang([{ lang: 'sv' }, { lang: 'de' }], 'en')).toBe('de');
  });
});

describe('deleteNotes', () => {
  it('removes the summaries, quizzes and chat from storage', async () => {
    const { services, adapters, item } = await createServicesWithTranscript();
    await services.summaries.create(item.id, 'en');
    await services.quizzes.create(item.id, 5, 'en');
    await services.chat.send(item.id, 'What is this about?');
    await services.deleteNotes(item.id);
    const keys = await adapters.keyValueStore.getAllKeys();
    expect(keys.filter((key) => /^(summary|quiz|chatMessage):/.test(key))).toEqual([]);
  });
});
