import { createTestItem } from '@test/createTestItem';

import { createSnippet, groupByPeriod, rankSearchResults } from './libraryEntries';

describe('groupByPeriod', () => {
  it('starts a section for today, yesterday, the last week and each earlier month', () => {
    const dates = ['03-10T00:05', '03-09T23:55', '03-08T12:00', '03-04T12:00', '03-03T12:00', '02-27T12:00'];
    const items = dates.map((date) => createTestItem({ createdAt: new Date(`2027-${date}`).getTime() }));
    const entries = groupByPeriod(items, new Date('2027-03-10T00:10').getTime());
    expect(entries.map((entry) => (entry.kind === 'heading' ? entry.period : 'item'))).toEqual([
      ...['today', 'item', 'yesterday', 'item', 'lastWeek', 'item', 'item'],
      ...[new Date(2027, 2).getTime(), 'item', new Date(2027, 1).getTime(), 'item'],
    ]);
  });
});

describe('rankSearchResults', () => {
  it('lists title matches before transcript matches, and nothing else', () => {
    const items = ['Lunch', 'Dinner', 'Café talk'].map((title) => createTestItem({ id: title, title }));
    const results = rankSearchResults(items, 'cafe', new Map([['Lunch', { startMs: 0, excerpt: 'A cafe.' }]]));
    expect(results.map(({ item }) => item.title)).toEqual(['Café talk', 'Lunch']);
  });
});

describe('createSnippet', () => {
  it('keeps a short prefix', () => {
    expect(createSnippet('We met at the café.', 'cafe')).toEqual({
      text: 'We met at the café.',
      ranges: [{ start: 14, end: 18 }],
    });
  });

  it('cuts a long prefix at a word', () => {
    const { text } = createSnippet('After a very long walk through the old harbour we met at the café.', 'cafe');
    expect(text).toBe('…the old harbour we met at the café.');
  });

  it('cuts a long prefix that has no spaces', () => {
    expect(createSnippet(`${'海'.repeat(50)}珊瑚`, '珊').text).toBe(`…${'海'.repeat(32)}珊瑚`);
  });
});
