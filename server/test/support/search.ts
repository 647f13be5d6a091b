import { beforeEach, expect } from 'vitest';
import { judgments } from '../../src/db/schema/judgments.js';
import type { JudgmentSearchPage } from '../../src/modules/judgment-search/schemas.js';
import { listItemIds } from './lists.js';
import { createMember, type TestMember } from './members.js';
import { setUpTestApp, testApp } from './test-app.js';

/** A member on the free plan. `setUpEmptyLibrary` assigns it before each test. */
export let freeMember: TestMember;

export function setUpEmptyLibrary() {
  setUpTestApp();
  beforeEach(async () => {
    await testApp.db.delete(judgments);
    freeMember = await createMember();
  });
}

export async function searchLibrary(query: string, parameters = {}, member = freeMember) {
  const response = await member.get('/judgments', { query, ...parameters });
  expect(response.statusCode, response.body).toBe(200);
  return response.json<JudgmentSearchPage>();
}

export async function searchIds(query: string, parameters = {}) {
  const { items } = await searchLibrary(query, parameters);
  return items.map(({ id }) => id);
}

export const searchAllPages = (query: string, parameters: object) =>
  listItemIds(freeMember, '/judgments', { query, ...parameters });
