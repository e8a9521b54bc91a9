import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';

import type { TranscriptMatch } from '@/db/searchIndex';
import { findMatchRanges, foldQuery, foldText, type TextRange } from '@/lib/searchText';
import type { Item } from '@/types/item';

const RECENT_PERIODS = [
  { period: 'today', daysAgo: 0 },
  { period: 'yesterday', daysAgo: 1 },
  { period: 'lastWeek', daysAgo: 6 },
] as const;
/** The characters of a snippet before its match. A longer prefix would push the match past the visible lines. */
const SNIPPET_PREFIX_LENGTH = 32;

/** A recent period, or the first millisecond of a month. */
export type Period = 'today' | 'yesterday' | 'lastWeek' | number;

export type LibraryEntry = { kind: 'heading'; period: Period } | { kind: 'item'; period: Period; item: Item };

export interface SearchResult {
  item: Item;
  transcriptMatch: TranscriptMatch | null;
}

/** Returns the period that contains `createdAt`, and its first millisecond. */
function findPeriod(createdAt: number, now: number): { period: Period; startMs: number } {
  for (const { period, daysAgo } of RECENT_PERIODS) {
    const startMs = startOfDay(subDays(now, daysAgo)).getTime();
    if (createdAt >= startMs) return { period, startMs };
  }
  const startMs = startOfMonth(createdAt).getTime();
  return { period: startMs, startMs };
}

/** Inserts a heading before the first item of each period. `items` are sorted newest first. */
export function groupByPeriod(items: Item[], now: number): LibraryEntry[] {
  const entries: LibraryEntry[] = [];
  let section: ReturnType<typeof findPeriod> | null = null;
  for (const item of items) {
    if (section === null || item.createdAt < section.startMs) {
      section = findPeriod(item.createdAt, now);
      entries.push({ kind: 'heading', period: section.period });
    }
    entries.push({ kind: 'item', period: section.period, item });
  }
  return entries;
}

/** Returns the items whose title matches, then those that match only in the transcript, each in the given order. */
export function rankSearchResults(
  items: Item[],
  query: string,
  matchesByItemId: ReadonlyMap<string, TranscriptMatch>,
): SearchResult[] {
  const foldedQuery = foldQuery(query);
  const titleResults: SearchResult[] = [];
  const transcriptResults: SearchResult[] = [];
  for (const item of items) {
    const result = { item, transcriptMatch: matchesByItemId.get(item.id) ?? null };
    if (foldText(item.title).includes(foldedQuery)) titleResults.push(result);
    else if (result.transcriptMatch) transcriptResults.push(result);
  }
  return [...titleResults, ...transcriptResults];
}

/** Shortens the start of `excerpt`, at a word where the script has spaces, and locates `query` in the result. */
export function createSnippet(excerpt: string, query: string): { text: string; ranges: TextRange[] } {
  const matchStart = findMatchRanges(excerpt, query)[0]?.start ?? 0;
  const prefix = Array.from(excerpt.slice(0, matchStart));
  const shortPrefix = prefix
    .slice(-SNIPPET_PREFIX_LENGTH)
    .join('')
    .replace(/^\S*\s/, '');
  const text = prefix.length > SNIPPET_PREFIX_LENGTH ? `…${shortPrefix}${excerpt.slice(matchStart)}` : excerpt;
  return { text, ranges: findMatchRanges(text, query) };
}
