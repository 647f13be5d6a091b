import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { CreateApplicationBody } from '../../src/modules/applications/schemas.js';
import type { CreateJobBody, Job } from '../../src/modules/jobs/schemas.js';
import { createMember, type TestMember } from './members.js';
import { createUpload } from './uploads.js';

export function buildJobBody(overrides: Partial<CreateJobBody> = {}): CreateJobBody {
  return {
    clientId: randomUUID(),
    title: 'Associate, disputes',
    level: 'associate',
    location: 'Kochi',
    isRemote: false,
    practiceAreas: ['Civil'],
    description: 'Drafting pleadings and appearing in the district courts.',
    pay: null,
    closesOn: null,
    ...overrides,
  };
}

export async function createJob(poster: TestMember, overrides: Partial<CreateJobBody> = {}) {
  const response = await poster.post('/jobs', buildJobBody(overrides));
  expect(response.statusCode).toBe(200);
  const job = response.json<Job>();
  return { ...job, poster, path: `/jobs/${job.id}` };
}

export type TestJob = Awaited<ReturnType<typeof createJob>>;

export async function sendApplication(
  applicant: TestMember,
  job: TestJob,
  overrides: Partial<CreateApplicationBody> = {},
) {
  const cvUploadId = overrides.cvUploadId ?? (await createUpload(applicant)).uploadId;
  return applicant.post(`${job.path}/applications`, {
    clientId: randomUUID(),
    note: 'Cover note',
    cvUploadId,
    ...overrides,
  });
}

/** An application to `job` from a new member. */
export async function createApplication(job: TestJob) {
  const applicant = await createMember();
  const response = await sendApplication(applicant, job);
  expect(response.statusCode).toBe(200);
  const { id, cv } = response.json<{ id: string; cv: { uploadId: string } }>();
  return { id, job, applicant, cvUploadId: cv.uploadId, path: `/applications/${id}` };
}
