import { BackendError } from '@test/backend/state';
import { holdCalls, startCaptionTest } from '@test/captionFixtures';

const ROUTE = 'POST /translate';

test('the original shows before its translation arrives', async () => {
  const { backend, playSentence, getState } = await startCaptionTest();
  const heldRequests = holdCalls(backend.routes, ROUTE);

  await playSentence('hola');
  expect(getState().lines).toMatchObject([{ original: 'hola', translation: null, isTranslating: true }]);
  await heldRequests[0]();

  expect(getState().lines).toMatchObject([{ original: 'hola', translation: '[en] hola', isTranslating: false }]);
});

test('a line that grows keeps its earlier translation until the next arrives', async () => {
  const { backend, playSpeech, getState } = await startCaptionTest();
  await playSpeech('uno', 3);
  holdCalls(backend.routes, ROUTE);

  await playSpeech('dos', 3);

  expect(getState().lines).toMatchObject([{ original: 'uno dos', translation: '[en] uno', isTranslating: true }]);
});

test('lines that waited for a slow request are sent together, in order', async () => {
  const { backend, playSentence, listTranslations } = await startCaptionTest();
  const heldRequests = holdCalls(backend.routes, ROUTE);

  for (const word of ['uno', 'dos', 'tres']) await playSentence(word);
  await heldRequests[0]();
  await heldRequests[1]();

  expect(listTranslations()).toEqual(['[en] uno', '[en] dos', '[en] tres']);
});

test('a response that arrives out of order does not replace a newer translation', async () => {
  const { backend, playSpeech, playSilence, listTranslations } = await startCaptionTest();
  const heldRequests = holdCalls(backend.routes, ROUTE);
  await playSpeech('uno dos', 6);
  await playSilence(9);

  await heldRequests[1]();
  await heldRequests[0]();

  expect(listTranslations()).toEqual(['[en] uno dos']);
});

test('a request that is unanswered for 12 s is given up with a warning', async () => {
  const { backend, playSentence, getState } = await startCaptionTest();
  holdCalls(backend.routes, ROUTE);

  for (const word of ['uno', 'dos', 'tres', 'cuatro', 'cinco']) await playSentence(word);

  expect(getState().warning).toBe('translation_unavailable');
  expect(getState().lines[0]).toMatchObject({ translation: null, isTranslating: false });
});

test('the warning about an unavailable translation ends with the next success', async () => {
  const { backend, playSentence, getState, listTranslations } = await startCaptionTest();
  backend.failOnce(ROUTE, new BackendError(503, 'translation_unavailable'));

  await playSentence('uno');
  expect(getState().warning).toBe('translation_unavailable');
  await playSentence('dos');

  expect(getState().warning).toBeNull();
  expect(listTranslations()).toEqual([null, '[en] dos']);
});

test('going offline warns at once and keeps the originals coming', async () => {
  const { adapters, playSentence, getState, listOriginals } = await startCaptionTest();

  adapters.network.setState({ isOnline: false });
  expect(getState().warning).toBe('offline');
  await playSentence('uno');

  expect(listOriginals()).toEqual(['uno']);
});

test('lines heard offline are not queued for the reconnection', async () => {
  const { adapters, playSentence, getState, listTranslations } = await startCaptionTest();
  adapters.network.setState({ isOnline: false });
  await playSentence('uno');

  adapters.network.setState({ isOnline: true });
  await playSentence('dos');

  expect(listTranslations()).toEqual([null, '[en] dos']);
  expect(getState().warning).toBeNull();
});

test('speech in the target language is not sent to the server', async () => {
  const { services, backend, playSentence } = await startCaptionTest();
  await services.settings.update({ captionLang: 'es' });

  await playSentence('hola');

  expect(backend.listRequests(ROUTE)).toEqual([]);
});

test('a new target language applies from the next line', async () => {
  const { services, playSentence, listTranslations } = await startCaptionTest();
  await playSentence('uno');

  await services.settings.update({ captionLang: 'de' });
  await playSentence('dos');

  expect(listTranslations()).toEqual(['[en] uno', '[de] dos']);
});
