import { createLineTranslator } from './lineTranslator';

test('only the three newest lines wait for a request in flight', () => {
  const onResult = jest.fn();
  const translator = createLineTranslator({
    api: { translateChunks: () => new Promise(() => undefined) },
    getTargetLang: () => 'en',
    onResult,
    onError: jest.fn(),
    signal: new AbortController().signal,
  });

  for (const id of [1, 2, 3, 4, 5]) translator.submitLine({ id, text: 'hola', lang: 'es' });

  expect(onResult.mock.calls).toEqual([[expect.objectContaining({ id: 2 }), null]]);
});
