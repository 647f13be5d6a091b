import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { chooseFiles, uploadFile, type TestFile } from './files';
import type { Member } from './members';
import { getButton, getSheet } from './page';
import type { TestServer } from './server';

export const UPLOAD_URL_PATTERN = /\/api\/v1\/uploads\?/;

export function createLargeFile(sizeBytes: number, name = 'Paper book.pdf'): TestFile {
  return { name, mimeType: 'application/pdf', buffer: Buffer.alloc(sizeBytes, '%PDF-') };
}

export function addStorageUsage(server: TestServer, member: Member, sizeBytes: number, purpose = 'document') {
  return server.executeSql(
    `insert into uploads (owner_id, size_bytes, purpose, name, mime_type, created_at)
     values ($1, $2, $3, 'archive', 'application/octet-stream', now())`,
    [member.id, sizeBytes, purpose],
  );
}

export async function createStoredFile(member: Member, file: TestFile, parentId?: string) {
  const { uploadId, name } = await uploadFile(member, file);
  return (await member.api.post('/storage/files', { clientId: randomUUID(), uploadId, name, parentId })).data;
}

export async function createFolder(member: Member, name: string, parentId?: string) {
  return (await member.api.post('/storage/folders', { clientId: randomUUID(), name, parentId })).data;
}

export async function uploadToStorage(page: Page, files: TestFile[], source: 'Files' | 'Photos' = 'Files') {
  await getButton(page, 'Upload').click();
  await chooseFiles(page, getButton(getSheet(page), source), files);
}

export async function chooseEntryAction(page: Page, entryName: string, action: string) {
  await getButton(page, `Actions for ${entryName}`).click();
  await getButton(getSheet(page), action).click();
}
