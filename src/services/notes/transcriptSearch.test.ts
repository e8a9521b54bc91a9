import { array, assert, nat, property, stringMatching } from 'fast-check';

import { foldQuery } from '@/lib/searchText';

import { buildSearchIndex, getMatchSegmentIndex, listHighlights, searchTranscript } from './transcriptSearch';

function listHighlightedText(texts, query) {
  const result = searchTranscript(buildSearchIndex(texts), query);
  return texts.map((text, index) => listHighlights(result, index).map(({ start, end }) => text.slice(start, end)));
}

describe('transcript search', () => {
  it.each([
    ['cafe', 'Meet at the Café today', 'Café'],
    ['café', 'Meet at the cafe\u0301 today', 'cafe\u0301'],
    ['C++', 'We use C and C++ here', 'C++'],
    ['(', 'A function f(x)', '('],
    ['%', 'About 90% of it', '%'],
    ['瑚', '珊瑚礁正在白化', '瑚'],
    ['strasse', 'Die Straße ist groß', 'Straße'],
    ['  reef   is ', '🪸 The reef is warm', 'reef is'],
    ["it's", 'Now it’s warm', 'it’s'],
  ])('highlights the range of %j', (query, text, expected) => {
    expect(listHighlightedText(['Nothing', text], query)).toEqual([[], [expected]]);
  });

  it('highlights both parts of a phrase across two segments', () => {
    expect(listHighlightedText(['Heat makes the coral', 'expel its algae'], 'the coral expel')).toEqual([
      ['the coral'],
      ['expel'],
    ]);
  });

  it('finds a phrase across two segments in a script without spaces', () => {
    expect(listHighlightedText(['珊瑚礁', '正在白化'], '礁正在')).toEqual([['礁'], ['正在']]);
  });

  it('counts a phrase across two segments once, in the segment where it starts', () => {
    const result = searchTranscript(buildSearchIndex(['Intro', 'warm', 'water']), 'warm water');
    expect(result.matchOffsets).toHaveLength(1);
    expect(getMatchSegmentIndex(result, 0)).toBe(1);
  });

  it('numbers matches across the whole transcript', () => {
    const result = searchTranscript(buildSearchIndex(['algae', 'algae and algae']), 'algae');
    expect(listHighlights(result, 1).map(({ matchIndex }) => matchIndex)).toEqual([1, 2]);
  });

  it('matches nothing for a blank query', () => {
    expect(listHighlightedText(['two words'], '  ')).toEqual([[]]);
  });

  it('highlights exactly the query for any run of words in the transcript', () => {
    const word = stringMatching(/^[a-cA-CéÉ+(%]{1,4}$/);
    const segmentWords = array(array(word, { minLength: 1, maxLength: 4 }), { minLength: 1, maxLength: 5 });
    assert(
      property(segmentWords, nat(), nat(3), (wordsBySegment, seed, extraWordCount) => {
        const texts = wordsBySegment.map((words) => words.join(' '));
        const start = seed % wordsBySegment.flat().length;
        const query = wordsBySegment
          .flat()
          .slice(start, start + 1 + extraWordCount)
          .join(' ');
        const result = searchTranscript(buildSearchIndex(texts), query);
        const firstMatchParts = texts.flatMap((text, index) =>
          listHighlights(result, index)
            .filter(({ matchIndex }) => matchIndex === 0)
            .map((range) => text.slice(range.start, range.end)),
        );
        expect(foldQuery(firstMatchParts.join(' '))).toBe(foldQuery(query));
      }),
    );
  });
});
