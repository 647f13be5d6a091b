import { randomUUID } from 'node:crypto';
import { addDays, formatISO } from 'date-fns';
import { z } from 'zod';
import type { Context } from '../../src/context.js';
import { createApplication, reviewApplication, withdrawApplication } from '../../src/modules/applications/service.js';
import { listOwnFirms } from '../../src/modules/firms/queries.js';
import { applicationStatusSchema, jobBodySchema } from '../../src/modules/jobs/schemas.js';
import { createJob, setJobStatus } from '../../src/modules/jobs/service.js';
import { createPdf, storeSeedFile } from './files.js';
import jobRecords from './jobs.json' with { type: 'json' };
import { createPastContext } from './member-records.js';
import { getSeedMemberId } from './members.js';

const seedApplicationSchema = z.object({
  applicant: z.string(),
  note: z.string(),
  status: applicationStatusSchema.default('sent'),
});

const seedJobSchema = jobBodySchema.omit({ closesOn: true }).extend({
  poster: z.string(),
  firmName: z.string().optional(),
  isRemote: z.boolean().default(false),
  pay: z.string().nullable().default(null),
  ageDays: z.number(),
  closesInDays: z.number().optional(),
  isClosed: z.boolean().default(false),
  applications: z.array(seedApplicationSchema).default([]),
});

async function seedApplication(
  context: Context,
  posterId: string,
  jobId: string,
  { applicant, note, status }: z.output<typeof seedApplicationSchema>,
): Promise<void> {
  const applicantId = await getSeedMemberId(context, applicant);
  const cv = await storeSeedFile(context, applicantId, {
    name: 'Curriculum vitae.pdf',
    content: createPdf('Curriculum vitae', [note]),
  });
  const { id } = await createApplication(context, applicantId, jobId, {
    clientId: randomUUID(),
    note,
    cvUploadId: cv.uploadId,
  });
  if (status === 'withdrawn') {
    await withdrawApplication(context, applicantId, id);
  } else if (status !== 'sent') {
    await reviewApplication(context, posterId, id, status);
  }
}

async function seedJob(context: Context, record: z.output<typeof seedJobSchema>): Promise<void> {
  const { poster, firmName, ageDays, closesInDays, isClosed, applications, ...body } = record;
  const posterId = await getSeedMemberId(context, poster);
  const { items: firms } = await listOwnFirms(context, posterId, { role: 'admin', limit: 5 });
  const ageHours = ageDays * 24;
  const job = await createJob(createPastContext(context, ageHours), posterId, {
    ...body,
    clientId: randomUUID(),
    firmId: firms.find(({ name }) => name === firmName)?.id,
    closesOn: closesInDays
      ? formatISO(addDays(context.clock.getNow(), closesInDays), { representation: 'date' })
      : null,
  });
  for (const [index, application] of applications.entries()) {
    await seedApplication(createPastContext(context, ageHours - 10 * (index + 1)), posterId, job.id, application);
  }
  if (isClosed) {
    await setJobStatus(context, posterId, job.id, 'closed');
  }
}

/** `jobs.json` is ordered oldest first, as the monthly application counter requires. */
export async function seedJobs(context: Context): Promise<void> {
  for (const record of z.array(seedJobSchema).parse(jobRecords)) {
    await seedJob(context, record);
  }
}
