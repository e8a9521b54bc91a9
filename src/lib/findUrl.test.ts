import * as fc from 'fast-check';

import { findUrl, getHostName } from './findUrl';

describe('findUrl', () => {
  it.each([
    ['Watch this! https://example.org/v/1 via App', 'https://example.org/v/1'],
    ['  https://example.org/v/1\n', 'https://example.org/v/1'],
    ['HTTPS://example.org/V/1', 'https://example.org/V/1'],
    ['example.org/v/1?t=5', 'https://example.org/v/1?t=5'],
    ['See www.example.org.', 'https://www.example.org'],
    ['It is at example.org/v/1, I think', 'https://example.org/v/1'],
    ['From example.com: https://example.org/v/1', 'https://example.org/v/1'],
    ['Great.Really example.org/v/1', 'https://example.org/v/1'],
    ['(https://example.org/v/1).', 'https://example.org/v/1'],
    ['https://example.org/wiki/Reef_(coral)', 'https://example.org/wiki/Reef_(coral)'],
    ['<https://example.org/watch?v=X&list=Y>', 'https://example.org/watch?v=X&list=Y'],
    ['看这个https://example.org/v/1，很好', 'https://example.org/v/1'],
    ['https://example.org/v/1\u200e', 'https://example.org/v/1'],
    ['http://localhost:8080/samples/', 'http://localhost:8080/samples/'],
  ])('finds the URL in %j', (text, url) => {
    expect(findUrl(text)).toBe(url);
  });

  it.each(['', 'coral reefs', 'https://', 'file:///videos/talk.mp4', 'ftp://example.org/a', 'user@example.org', '1.5'])(
    'finds none in %j',
    (text) => expect(findUrl(text)).toBeNull(),
  );

  it('returns nothing but http(s) URLs without spaces', () => {
    const textArbitrary = fc.array(fc.oneof(fc.string(), fc.webUrl(), fc.domain())).map((parts) => parts.join(' '));
    fc.assert(fc.property(textArbitrary, (text) => /^https?:\/\/\S+$/.test(findUrl(text) ?? 'https://none')));
  });
});

describe('getHostName', () => {
  it('omits credentials, www and the port', () => {
    expect(getHostName('https://user:secret@www.Example.org:8443/v/1')).toBe('example.org');
  });
});
