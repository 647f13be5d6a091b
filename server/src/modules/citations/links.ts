import { z } from 'zod';
import type { Executor } from '../../db/client.js';
import { findCitations } from './parser.js';
import { resolveCitationKeys } from './resolve.js';

export const citationLinkSchema = z
  .object({
    start: z.number().describe('Offset in UTF-16 code units'),
    end: z.number(),
    judgmentId: z.string().nullable().describe('Null unless the citation matches exactly one judgment'),
  })
  .meta({ id: 'CitationLink' });

export type CitationLink = z.output<typeof citationLinkSchema>;

/** Adds the citations in each item's text. Runs one query, or none when no item holds a citation. */
export async function addCitationLinks<Item>(
  executor: Executor,
  items: Item[],
  getText: (item: Item) => string,
): Promise<(Item & { citationLinks: CitationLink[] })[]> {
  const parsedItems = items.map((item) => ({ item, citations: findCitations(getText(item)) }));
  const keys = new Set(parsedItems.flatMap(({ citations }) => citations.map(({ key }) => key)));
  const judgmentIdsByKey = keys.size > 0 ? await resolveCitationKeys(executor, [...keys]) : undefined;
  return parsedItems.map(({ item, citations }) => ({
    ...item,
    citationLinks: citations.map(({ start, end, key }) => ({
      start,
      end,
      judgmentId: judgmentIdsByKey?.get(key) ?? null,
    })),
  }));
}
