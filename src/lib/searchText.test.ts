import * as fc from 'fast-check';

import { findMatchRanges } from './searchText';

const findMatches = (text, query) => findMatchRanges(text, query).map(({ start, end }) => text.slice(start, end));

test.each([
  ['Un café noir', 'cafe', ['café']],
  ['Un cafe\u0301 noir', 'CAFÉ', ['cafe\u0301']],
  ['C++ and C', 'c++', ['C++']],
  ['f(x) is 5%', '(', ['(']],
  ['f(x) is 5%', '%', ['%']],
  ['珊瑚礁白化', '礁', ['礁']],
  ['Die Straße', 'strasse', ['Straße']],
  ['Maß', 's', ['ß']],
  ['Wait…', '.', ['…']],
  ['It’s here', "it's", ['It’s']],
  ['😀 algae and Algae', ' algae ', ['algae', 'Algae']],
  ['algae', '  ', []],
])('in %j the query %j matches %j', (text, query, expectedMatches) => {
  expect(findMatches(text, query)).toEqual(expectedMatches);
});

test('a word is found after any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (prefix) => {
      expect(findMatches(`${prefix} Zürich`, 'zurich').at(-1)).toBe('Zürich');
    }),
  );
});
