import { eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { summaries } from '../../../src/db/schema/summaries.js';
import { generateAllSummaries } from '../../../src/modules/summaries/generation.js';
import { summariesWorker } from '../../../src/workers/summaries.js';
import { createJudgment } from '../../support/judgments.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

async function runWorkerAndGetSummary(judgmentId) {
  await summariesWorker.run(testApp.context);
  const [row] = await testApp.db.select().from(summaries).where(eq(summaries.judgmentId, judgmentId));
  return row;
}

it('stores a summary with the name of its model', async () => {
  const { id } = await createJudgment();

  expect(await runWorkerAndGetSummary(id)).toMatchObject({
    summaryModel: expect.stringMatching(/^pilcrow-ranker-/),
    summary: { ratio: [{ paragraphIndex: 1 }] },
  });
});

it('generates a summary once', async () => {
  await runWorkerAndGetSummary((await createJudgment()).id);
  const onResult = vi.fn();

  await generateAllSummaries(testApp.db, onResult);

  expect(onResult).not.toHaveBeenCalled();
});

it('generates a new summary for changed text', async () => {
  const { id, record } = await createJudgment();
  await runWorkerAndGetSummary(id);

  await createJudgment({ ...record, text: record.text.replace('A licence', 'A permit') });

  expect((await runWorkerAndGetSummary(id)).summary.ratio[0].text).toMatch(/^A permit/);
});

it('stores an unavailable summary for a text without reasons', async () => {
  const { id } = await createJudgment({ text: '1. List on Monday.' });

  expect((await runWorkerAndGetSummary(id)).summary).toBeNull();
});
