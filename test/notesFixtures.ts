import { array, constantFrom, oneof, string, type Arbitrary } from 'fast-check';

import type { Item } from '@/types/item';

import { CANNED_LINK_TRANSCRIPT } from './backend/cannedResponses';
import { createTestItem } from './createTestItem';
import { createTestServices, type TestServices } from './createTestServices';

const MARKUP_FRAGMENTS = [
  ...['../', '/', '\\', ':', '"', '<i>', '</i>', '<br>', '<', '>', '-->', '&amp;', '&', '{\\an8}', '\\N', '%', '#'],
  ...['*', '_', '`', '[', '](', ')', '![', '- ', '1. ', '---', '|', '~~', '\n', '\n\n', '\r\n', '\t', ' ', '\0', '.'],
  ...['00:00:05,000 --> 00:00:06,000', 'WEBVTT', 'NOTE ', '12', 'word', 'café', '珊瑚', 'مرجان', '🪸', '\u202e'],
];

/** Text that mixes ordinary characters with the syntax of paths, Markdown, SRT and VTT. It is never blank. */
export const textWithMarkup: Arbitrary<string> = array(
  oneof(
    { weight: 4, arbitrary: constantFrom(...MARKUP_FRAGMENTS) },
    { weight: 1, arbitrary: string({ unit: 'grapheme' }) },
  ),
  { minLength: 1, maxLength: 12 },
)
  .map((fragments) => fragments.join(''))
  .filter((text) => /[^\s\p{Cc}]/u.test(text));

/** Returns services with a charged item whose transcript is on the device and not yet on the server. */
export async function createServicesWithTranscript(): Promise<TestServices & { item: Item }> {
  const testServices = await createTestServices();
  const { services, backend } = testServices;
  const item = createTestItem();
  await services.items.insert(item);
  await services.segments.replaceAll(item.id, CANNED_LINK_TRANSCRIPT.segments);
  backend.state.charges.push({ itemId: item.id, attempt: 1, minutes: 12, state: 'open' });
  return { ...testServices, item };
}
