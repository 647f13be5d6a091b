import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createFirm, createFirmAdmin } from '../../support/firms.js';
import { createApplication, createJob, sendApplication, type TestJob } from '../../support/jobs.js';
import { listItemIds } from '../../support/lists.js';
import { createMember, insertBlock, type TestMember } from '../../support/members.js';
import { listNotificationKinds } from '../../support/notifications.js';
import { getUsedBytes } from '../../support/storage.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';
import { createUpload, listBlobKeys } from '../../support/uploads.js';

setUpTestApp();

let job: TestJob;
let applicant: TestMember;

beforeEach(async () => {
  testApp.clock.setTime('2027-03-10T06:00:00Z');
  job = await createJob(await createMember(), { closesOn: '2027-03-12' });
  applicant = await createMember();
});

async function getUsedApplicationCount(member: TestMember) {
  return (await member.get('/plan')).json().applications.used;
}

describe('applying', () => {
  it('shows the application on the job', async () => {
    await sendApplication(applicant, job);

    expect((await applicant.get(job.path)).json()).toMatchObject({
      ownApplication: { status: 'sent' },
      applicants: null,
    });
  });

  it('notifies every admin of the firm', async () => {
    const firm = await createFirm();
    const secondAdmin = await createFirmAdmin(firm);

    await createApplication(await createJob(firm.admin, { firmId: firm.id }));

    expect(await listNotificationKinds(firm.admin)).toEqual(['application_received']);
    expect(await listNotificationKinds(secondAdmin)).toEqual(['application_received']);
  });

  it('accepts one of two concurrent applications to a job', async () => {
    const responses = await Promise.all([sendApplication(applicant, job), sendApplication(applicant, job)]);

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  it('spends one application for a repeated clientId', async () => {
    const clientId = randomUUID();
    const { cv } = (await sendApplication(applicant, job, { clientId })).json();

    const response = await sendApplication(applicant, job, { clientId, cvUploadId: cv.uploadId });

    expect(response.statusCode).toBe(200);
    expect(await getUsedApplicationCount(applicant)).toBe(1);
  });

  it('refuses a repeated clientId with another CV', async () => {
    const clientId = randomUUID();
    await sendApplication(applicant, job, { clientId });

    const response = await sendApplication(applicant, job, { clientId });

    expect(response.json().code).toBe('already_applied');
  });

  it('accepts five of eight concurrent applications on the free plan', async () => {
    const openJobs = await Promise.all(Array.from({ length: 8 }, () => createJob(job.poster)));

    const responses = await Promise.all(openJobs.map((openJob) => sendApplication(applicant, openJob)));

    expect(responses.filter((response) => response.json().code === 'plan_limit_reached')).toHaveLength(3);
    expect(await listItemIds(applicant, '/account/applications')).toHaveLength(5);
  });

  it('refuses the poster', async () => {
    expect((await sendApplication(job.poster, job)).json().code).toBe('own_job');
  });

  it("refuses an admin of the job's firm", async () => {
    const firm = await createFirm();
    const firmJob = await createJob(firm.admin, { firmId: firm.id });

    expect((await sendApplication(await createFirmAdmin(firm), firmJob)).json().code).toBe('own_job');
  });

  it('refuses a closed job', async () => {
    await job.poster.put(`${job.path}/status`, { status: 'closed' });

    expect((await sendApplication(applicant, job)).json().code).toBe('job_closed');
  });

  it('refuses a job after its closing date', async () => {
    testApp.clock.setTime('2027-03-12T18:30:00Z');

    expect((await sendApplication(applicant, job)).json().code).toBe('job_closed');
  });

  it("refuses another member's upload as the CV without spending an application", async () => {
    const { uploadId } = await createUpload(job.poster);

    const response = await sendApplication(applicant, job, { cvUploadId: uploadId });

    expect(response.statusCode).toBe(404);
    expect(await getUsedApplicationCount(applicant)).toBe(0);
  });
});

describe('withdrawing', () => {
  async function createWithdrawnApplication() {
    const application = await createApplication(job);
    await application.applicant.put(`${application.path}/withdrawal`);
    return application;
  }

  it('erases the note and the CV', async () => {
    const { path, cvUploadId } = await createWithdrawnApplication();

    expect((await job.poster.get(path)).json()).toMatchObject({ status: 'withdrawn', note: '', cv: null });
    expect(await listBlobKeys()).not.toContain(cvUploadId);
  });

  it('notifies the poster', async () => {
    await createWithdrawnApplication();

    expect(await listNotificationKinds(job.poster)).toContain('application_withdrawn');
  });

  it('does not lower the monthly count', async () => {
    const application = await createWithdrawnApplication();

    expect(await getUsedApplicationCount(application.applicant)).toBe(1);
  });

  it('does not allow a second application', async () => {
    const application = await createWithdrawnApplication();

    expect((await sendApplication(application.applicant, job)).json().code).toBe('already_applied');
  });

  it('prevents shortlisting', async () => {
    const { path } = await createWithdrawnApplication();

    expect((await job.poster.put(`${path}/status`, { status: 'shortlisted' })).json().code).toBe(
      'application_withdrawn',
    );
  });

  it('is refused for the poster', async () => {
    const { path } = await createApplication(job);

    expect((await job.poster.put(`${path}/withdrawal`)).statusCode).toBe(404);
  });
});

describe('an application whose poster blocks the applicant', () => {
  async function createBlockedApplication() {
    const application = await createApplication(job);
    await insertBlock(job.poster, application.applicant);
    return application;
  }

  it("stays in the applicant's list without its job", async () => {
    const { id, applicant: blockedApplicant } = await createBlockedApplication();

    expect((await blockedApplicant.get('/account/applications')).json().items).toMatchObject([{ id, job: null }]);
  });

  it('opens without its job', async () => {
    const { path, applicant: blockedApplicant } = await createBlockedApplication();

    expect((await blockedApplicant.get(path)).json()).toMatchObject({ job: null, note: 'Cover note' });
  });

  it('frees its CV when it is withdrawn', async () => {
    const { path, applicant: blockedApplicant } = await createBlockedApplication();

    await blockedApplicant.put(`${path}/withdrawal`);

    expect(await getUsedBytes(blockedApplicant)).toBe(0);
  });
});
