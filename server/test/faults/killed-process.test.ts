import { readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { millisecondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { summaries } from '../../src/db/schema/summaries.js';
import { users } from '../../src/db/schema/users.js';
import { accountPurgeWorker } from '../../src/workers/account-purge.js';
import { orphanedBlobWorker } from '../../src/workers/file-cleanup.js';
import { summariesWorker } from '../../src/workers/summaries.js';
import type { Worker } from '../../src/workers/worker.js';
import { pauseWrites } from '../support/database-faults.js';
import { createJudgment } from '../support/judgments.js';
import { createMember } from '../support/members.js';
import { fetchPost, publishPost } from '../support/posts.js';
import { buildProxyHeaders, startProductionServer } from '../support/production-server.js';
import { enqueueWorkerRun, startScheduler } from '../support/scheduler.js';
import { getUsedBytes } from '../support/storage.js';
import { setUpTestApp, testApp } from '../support/test-app.js';
import { listBlobKeys, SAMPLE_PDF } from '../support/uploads.js';

setUpTestApp();

/** Kills a process while `worker` is in the paused write, then queues the next run for another process. */
async function interruptWorkerRun(worker: Worker, pause: Awaited<ReturnType<typeof pauseWrites>>) {
  const server = await startProductionServer();
  await enqueueWorkerRun(worker);
  await pause.waitForPausedWrite();
  await server.stopProcess('SIGKILL');
  await pause.resumeWrites();
  await startScheduler();
  await enqueueWorkerRun(worker);
}

async function deleteTemporaryDirectories(pid: number) {
  for (const name of await readdir(tmpdir())) {
    if (name.startsWith(`pilcrow-upload-pid${pid}-`)) {
      await rm(path.join(tmpdir(), name), { recursive: true });
    }
  }
}

it('keeps only the acknowledged upload of a process that is killed during the next one', async () => {
  const member = await createMember();
  const server = await startProductionServer();
  onTestFinished(() => deleteTemporaryDirectories(server.pid));
  const body = new FormData();
  body.append('file', new Blob([SAMPLE_PDF]), 'order.pdf');
  const headers = buildProxyHeaders(member.accessToken);
  const sendUpload = () => fetch(`${server.origin}/api/v1/uploads?purpose=document`, { method: 'POST', headers, body });
  const { uploadId } = await (await sendUpload()).json();
  const pause = await pauseWrites('insert', 'uploads');

  await Promise.all([
    expect(sendUpload()).rejects.toThrow('fetch failed'),
    pause.waitForPausedWrite().then(() => server.stopProcess('SIGKILL')),
  ]);
  await pause.resumeWrites();
  testApp.clock.advanceTime(2 * millisecondsInHour);
  await orphanedBlobWorker.run(testApp.context);

  expect(await listBlobKeys()).toEqual([uploadId]);
  expect(await getUsedBytes(member)).toBe(SAMPLE_PDF.length);
});

it('completes the purge that a killed process began', async () => {
  const [author, leaver] = [await createMember(), await createMember()];
  const post = await publishPost(author);
  await author.put(`/posts/${post.id}/like`);
  await leaver.put(`/posts/${post.id}/like`);
  await leaver.post('/account/deletion', { confirmation: 'DELETE' });

  await interruptWorkerRun(accountPurgeWorker, await pauseWrites('delete', 'users'));

  await expect.poll(() => testApp.db.$count(users, eq(users.id, leaver.id))).toBe(0);
  expect((await fetchPost(author, post.id)).likeCount).toBe(1);
});

it('completes the summary that a killed process began', async () => {
  const judgment = await createJudgment();

  await interruptWorkerRun(summariesWorker, await pauseWrites('insert', 'summaries'));

  await expect.poll(() => testApp.db.$count(summaries, eq(summaries.judgmentId, judgment.id))).toBe(1);
});
