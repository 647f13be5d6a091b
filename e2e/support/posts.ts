import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { TestFile } from './files';
import type { Member } from './members';
import { getButton, getSheet } from './page';

/** Six seconds of H.264. */
export function createVideoFile(): TestFile {
  const buffer = readFileSync(path.resolve(__dirname, '../../server/dev/seed/videos/filing-checks.mp4'));
  return { name: 'Clip.mp4', mimeType: 'video/mp4', buffer };
}

export async function publishPost(author: Member, fields = {}) {
  const body = { clientId: randomUUID(), text: 'A note', visibility: 'public', ...fields };
  return (await author.api.post('/posts', body)).data;
}

export async function openComposer(page: Page, option: 'Post' | 'Reel' | 'Story') {
  await getButton(page, 'Create').click();
  await getButton(getSheet(page), option).click();
}
