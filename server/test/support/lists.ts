import { expect } from 'vitest';
import type { TestMember } from './members.js';

/** The ids of the items of the list at `path`, from `query.cursor` to the last page. */
export async function listItemIds(viewer: TestMember, path: string, query = {}): Promise<string[]> {
  const response = await viewer.get(path, query);
  expect(response.statusCode, response.body).toBe(200);
  const { items, nextCursor } = response.json<{ items: { id: string }[]; nextCursor?: string | null }>();
  const laterIds = nextCursor ? await listItemIds(viewer, path, { ...query, cursor: nextCursor }) : [];
  return [...items.map(({ id }) => id), ...laterIds];
}
