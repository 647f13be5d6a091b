import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { firms } from '../../../src/db/schema/firms.js';
import { jobs } from '../../../src/db/schema/jobs.js';
import { buildFirmBody, createFirm, createFirmAdmin, createFirmMember } from '../../support/firms.js';
import { createApplication, createJob } from '../../support/jobs.js';
import { listItemIds } from '../../support/lists.js';
import { createMember, markMemberDeleted, purgeMember } from '../../support/members.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';
import { createUpload, downloadUpload } from '../../support/uploads.js';

setUpTestApp();

it('hides a firm and its jobs as soon as its only admin deletes their account', async () => {
  const firm = await createFirm();
  const job = await createJob(firm.admin, { firmId: firm.id });
  const viewer = await createFirmMember(firm);

  await markMemberDeleted(firm.admin);

  for (const path of [firm.path, `${firm.path}/members`, `${firm.path}/followers`, `${firm.path}/jobs`, job.path]) {
    expect((await viewer.get(path)).statusCode, path).toBe(404);
  }
  expect(await listItemIds(viewer, '/firms')).not.toContain(firm.id);
});

it('does not count a deleted admin when the other admin leaves', async () => {
  const firm = await createFirm();
  await markMemberDeleted(await createFirmAdmin(firm));

  expect((await firm.admin.delete(`${firm.path}/members/${firm.admin.id}`)).json().code).toBe('last_firm_admin');
});

it('deletes a firm when its only admin is purged', async () => {
  const firm = await createFirm();
  await createFirmMember(firm);
  await createApplication(await createJob(firm.admin, { firmId: firm.id }));

  await purgeMember(firm.admin);

  expect(await testApp.db.$count(firms, eq(firms.id, firm.id))).toBe(0);
});

it("keeps a firm's job and applications for the remaining admin when the creator is purged", async () => {
  const firm = await createFirm();
  const remainingAdmin = await createFirmAdmin(firm);
  const application = await createApplication(await createJob(firm.admin, { firmId: firm.id }));

  await purgeMember(firm.admin);

  expect(await listItemIds(remainingAdmin, `${application.job.path}/applications`)).toEqual([application.id]);
});

it('keeps the logo when the admin who uploaded it is purged', async () => {
  const firm = await createFirm();
  await createFirmAdmin(firm);
  const { uploadId } = await createUpload(firm.admin, { purpose: 'avatar' });
  await firm.admin.put(firm.path, buildFirmBody({ logoUploadId: uploadId }));

  await purgeMember(firm.admin);

  expect((await downloadUpload(await createMember(), uploadId)).statusCode).toBe(200);
});

it('lowers the follower count when a follower is purged', async () => {
  const { admin, path } = await createFirm();
  const follower = await createMember();
  await follower.put(`${path}/follow`);

  await purgeMember(follower);

  expect((await admin.get(path)).json().followerCount).toBe(1);
});

it('deletes a personal job when its poster is purged', async () => {
  const job = await createJob(await createMember());

  await purgeMember(job.poster);

  expect(await testApp.db.$count(jobs, eq(jobs.id, job.id))).toBe(0);
});

it('hides an application and its CV as soon as the applicant deletes their account', async () => {
  const { job, applicant, cvUploadId } = await createApplication(await createJob(await createMember()));

  await markMemberDeleted(applicant);

  expect(await listItemIds(job.poster, `${job.path}/applications`)).toEqual([]);
  expect((await downloadUpload(job.poster, cvUploadId)).statusCode).toBe(404);
});
