import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { TestMember } from './members.js';
import { createUpload } from './uploads.js';

type Entry = { id: string };

export async function createFolder(owner: TestMember, name: string, parent?: Entry) {
  const response = await owner.post('/storage/folders', { clientId: randomUUID(), name, parentId: parent?.id });
  expect(response.statusCode, response.body).toBe(200);
  return response.json();
}

export function addToStorage(member: TestMember, file: { uploadId: string; name: string }, overrides = {}) {
  const { uploadId, name } = file;
  return member.post('/storage/files', { clientId: randomUUID(), uploadId, name, ...overrides });
}

export async function createStoredFile(owner: TestMember, name = 'order.pdf', parent?: Entry) {
  const response = await addToStorage(owner, await createUpload(owner, { name }), { parentId: parent?.id });
  expect(response.statusCode, response.body).toBe(200);
  return response.json();
}

export const moveEntry = (owner: TestMember, entry: Entry, parent: Entry | null) =>
  owner.put(`/storage/entries/${entry.id}/parent`, { parentId: parent?.id ?? null });

export const renameEntry = (owner: TestMember, entry: Entry, name: string) =>
  owner.put(`/storage/entries/${entry.id}/name`, { name });

export const deleteEntry = (owner: TestMember, entry: Entry) => owner.delete(`/storage/entries/${entry.id}`);

export const listEntries = async (owner: TestMember, query = {}) =>
  (await owner.get('/storage/entries', query)).json().items;

export const listEntryNames = async (owner: TestMember, query = {}) =>
  (await listEntries(owner, query)).map(({ name }) => name);

export const getPlanStatus = async (member: TestMember) => (await member.get('/plan')).json();

export const getUsedBytes = async (member: TestMember) => (await getPlanStatus(member)).storage.used;
