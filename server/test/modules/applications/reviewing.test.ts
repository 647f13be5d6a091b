import { describe, expect, it } from 'vitest';
import { removeJob } from '../../../src/modules/jobs/service.js';
import { createFirm, createFirmAdmin, createFirmMember } from '../../support/firms.js';
import { createApplication, createJob } from '../../support/jobs.js';
import { listItemIds } from '../../support/lists.js';
import { createMember, insertBlock, type TestMember } from '../../support/members.js';
import { listNotificationKinds } from '../../support/notifications.js';
import { addToStorage, deleteEntry } from '../../support/storage.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';
import { downloadUpload, listBlobKeys, SAMPLE_PDF } from '../../support/uploads.js';

setUpTestApp();

async function createFirmApplication() {
  const firm = await createFirm();
  const application = await createApplication(await createJob(firm.admin, { firmId: firm.id }));
  return {
    ...application,
    firm,
    setStatus: (status: string, reviewer = firm.admin) => reviewer.put(`${application.path}/status`, { status }),
  };
}

type FirmApplication = Awaited<ReturnType<typeof createFirmApplication>>;

describe('status', () => {
  it.each(['viewed', 'shortlisted', 'rejected'])('shows the applicant %s', async (status) => {
    const { applicant, setStatus } = await createFirmApplication();

    await setStatus(status);

    expect((await applicant.get('/account/applications')).json().items).toMatchObject([{ status }]);
  });

  it.each(['viewed', 'shortlisted', 'rejected'])('notifies the applicant of %s', async (status) => {
    const { applicant, setStatus } = await createFirmApplication();

    await setStatus(status);

    expect(await listNotificationKinds(applicant)).toEqual([`application_${status}`]);
  });

  it('keeps a decision when the application is viewed again', async () => {
    const { setStatus } = await createFirmApplication();
    await setStatus('shortlisted');

    expect((await setStatus('viewed')).json().status).toBe('shortlisted');
  });

  it('replaces the notification when a decision changes', async () => {
    const { applicant, setStatus } = await createFirmApplication();
    await setStatus('rejected');

    await setStatus('shortlisted');

    expect(await listNotificationKinds(applicant)).toEqual(['application_shortlisted']);
  });

  it('refuses a decision by an applicant who became an admin', async () => {
    const { firm, applicant, setStatus } = await createFirmApplication();
    await applicant.put(`${firm.path}/membership`);
    await firm.admin.put(`${firm.path}/members/${applicant.id}`);
    await firm.admin.put(`${firm.path}/admins/${applicant.id}`);

    expect((await setStatus('shortlisted', applicant)).statusCode).toBe(403);
  });

  it('filters applicants by status', async () => {
    const { id, job, setStatus } = await createFirmApplication();
    await createApplication(job);

    await setStatus('shortlisted');

    expect(await listItemIds(job.poster, `${job.path}/applications`, { status: 'shortlisted' })).toEqual([id]);
  });

  it('counts all applicants and the new ones', async () => {
    const { job, setStatus } = await createFirmApplication();
    await createApplication(job);

    await setStatus('shortlisted');

    expect((await job.poster.get(job.path)).json().applicants).toEqual({ totalCount: 2, newCount: 1 });
  });
});

describe('access', () => {
  const GRANTED = { list: 200, application: 200, cv: 200, decision: 200 };
  const DENIED = { list: 403, application: 404, cv: 404, decision: 404 };

  async function getStatusCodes(member: TestMember, { job, path, cvUploadId, setStatus }: FirmApplication) {
    return {
      list: (await member.get(`${job.path}/applications`)).statusCode,
      application: (await member.get(path)).statusCode,
      cv: (await downloadUpload(member, cvUploadId)).statusCode,
      decision: (await setStatus('shortlisted', member)).statusCode,
    };
  }

  it('is granted to an admin who was added after the application', async () => {
    const application = await createFirmApplication();

    expect(await getStatusCodes(await createFirmAdmin(application.firm), application)).toEqual(GRANTED);
  });

  it('is denied to a firm member who is not an admin', async () => {
    const application = await createFirmApplication();

    expect(await getStatusCodes(await createFirmMember(application.firm), application)).toEqual(DENIED);
  });

  it('is denied to another applicant', async () => {
    const application = await createFirmApplication();
    const { applicant: otherApplicant } = await createApplication(application.job);

    expect(await getStatusCodes(otherApplicant, application)).toEqual(DENIED);
  });

  it.each(['admins', 'members'])('ends at once for a poster who is removed from the %s', async (collection) => {
    const application = await createFirmApplication();
    const { firm, job } = application;
    const remainingAdmin = await createFirmAdmin(firm);

    await remainingAdmin.delete(`${firm.path}/${collection}/${job.poster.id}`);

    expect(await getStatusCodes(job.poster, application)).toEqual(DENIED);
    expect(await listNotificationKinds(job.poster)).toEqual([]);
    expect(await listItemIds(job.poster, '/account/jobs')).toEqual([]);
  });

  it('ends for an admin whom the applicant blocks', async () => {
    const { job, applicant, cvUploadId } = await createFirmApplication();

    await insertBlock(applicant, job.poster);

    expect(await listItemIds(job.poster, `${job.path}/applications`)).toEqual([]);
    expect((await job.poster.get(job.path)).json().applicants.totalCount).toBe(0);
    expect((await downloadUpload(job.poster, cvUploadId)).statusCode).toBe(404);
  });
});

describe('CV', () => {
  it('stays readable after the applicant deletes it from Storage', async () => {
    const { job, applicant, cvUploadId } = await createApplication(await createJob(await createMember()));
    const entry = (await addToStorage(applicant, { uploadId: cvUploadId, name: 'CV.pdf' })).json();

    const deletion = await deleteEntry(applicant, entry);

    expect(deletion.statusCode).toBe(204);
    expect((await downloadUpload(job.poster, cvUploadId)).rawPayload).toEqual(SAMPLE_PDF);
  });

  it('is deleted with the firm', async () => {
    const { firm, cvUploadId } = await createFirmApplication();

    await firm.admin.delete(firm.path);

    expect(await listBlobKeys()).not.toContain(cvUploadId);
  });

  it('is deleted with a removed job', async () => {
    const { job, cvUploadId } = await createFirmApplication();

    await removeJob(testApp.context, job.id);

    expect(await listBlobKeys()).not.toContain(cvUploadId);
  });
});
