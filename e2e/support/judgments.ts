import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import { getButton, getField, getSheet } from './page';
import type { TestServer } from './server';

export interface ImportedJudgment {
  id: string;
  title: string;
  path: string;
}

/** Numbered paragraphs. `texts` replaces the text of some, by number. */
export function buildJudgmentText(paragraphCount: number, texts: Record<number, string> = {}) {
  return Array.from({ length: paragraphCount }, (_, index) => {
    const defaultText = 'The court heard both sides on this point and read the record. '.repeat(1 + ((index * 7) % 9));
    return `${index + 1}. ${texts[index + 1] ?? defaultText}`;
  }).join('\n');
}

/** Imports free judgments with the operator's command. */
export async function importJudgments(server: TestServer, ...overrides: object[]): Promise<ImportedJudgment[]> {
  const records = overrides.map((fields) => ({
    id: randomUUID(),
    title: 'Test Traders v. Test Authority',
    court: 'Sample Court',
    decidedOn: '2021-06-15',
    citation: null,
    text: buildJudgmentText(3),
    isFree: true,
    ...fields,
  }));
  const filePath = test.info().outputPath('judgments.jsonl');
  await writeFile(filePath, records.map((record) => JSON.stringify(record)).join('\n'));
  await server.runCommand('import-judgments', filePath);
  return Promise.all(
    records.map(async ({ id: externalId, title }) => {
      const [{ id }] = await server.executeSql('select id from judgments where external_id = $1', [externalId]);
      return { id, title, path: `/judgments/${id}` };
    }),
  );
}

export async function chooseParagraphAction(page: Page, paragraphName: string, actionName: string | RegExp) {
  await getButton(page, paragraphName).click();
  await getButton(getSheet(page), actionName).click();
}

export async function goToParagraph(page: Page, label: string) {
  await getButton(page, 'Go to paragraph').click();
  await getField(page, 'Paragraph number').fill(label);
  await getField(page, 'Paragraph number').press('Enter');
  await expect(getSheet(page)).toBeHidden();
}

export async function downloadJudgment(page: Page) {
  await getButton(page, 'Download').click();
  await expect(getButton(page, 'Downloaded')).toBeVisible();
}
