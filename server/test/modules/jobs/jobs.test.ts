import { beforeEach, describe, expect, it } from 'vitest';
import { jobs } from '../../../src/db/schema/jobs.js';
import type { CreateJobBody } from '../../../src/modules/jobs/schemas.js';
import { buildFirmBody, createFirm, createFirmAdmin, createFirmMember } from '../../support/firms.js';
import { buildJobBody, createJob } from '../../support/jobs.js';
import { listItemIds } from '../../support/lists.js';
import { createMember, insertBlock, type TestMember } from '../../support/members.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

let poster: TestMember;
let viewer: TestMember;

beforeEach(async () => {
  testApp.clock.setTime('2027-03-10T06:00:00Z');
  await testApp.db.delete(jobs);
  [poster, viewer] = await Promise.all([createMember(), createMember()]);
});

describe('posting and editing', () => {
  it('creates one job for a repeated clientId', async () => {
    const body = buildJobBody();

    const [job] = await Promise.all([createJob(poster, body), createJob(poster, body)]);

    expect(await listItemIds(viewer, '/jobs')).toEqual([job.id]);
  });

  it('keeps a change that is sent with a repeated clientId', async () => {
    const body = buildJobBody();
    const { id } = await createJob(poster, body);

    expect(await createJob(poster, { ...body, pay: '₹9 lakh' })).toMatchObject({ id, pay: '₹9 lakh' });
  });

  it('credits a firm job to the firm, not to its poster', async () => {
    const firm = await createFirm();

    expect(await createJob(firm.admin, { firmId: firm.id })).toMatchObject({ firm: { id: firm.id }, owner: null });
  });

  it('refuses a firm job from a member who is not an admin', async () => {
    const firm = await createFirm();
    const member = await createFirmMember(firm);

    expect((await member.post('/jobs', buildJobBody({ firmId: firm.id }))).statusCode).toBe(403);
  });

  it('lets another admin edit a firm job', async () => {
    const firm = await createFirm();
    const job = await createJob(firm.admin, { firmId: firm.id });
    const secondAdmin = await createFirmAdmin(firm);

    expect((await secondAdmin.put(job.path, buildJobBody({ pay: '₹12 lakh' }))).json().pay).toBe('₹12 lakh');
  });

  it("refuses to edit or close another member's job", async () => {
    const job = await createJob(poster);

    expect((await viewer.put(job.path, buildJobBody())).statusCode).toBe(403);
    expect((await viewer.put(`${job.path}/status`, { status: 'closed' })).statusCode).toBe(403);
  });

  it('lists a closed job only for its poster', async () => {
    const job = await createJob(poster);

    await poster.put(`${job.path}/status`, { status: 'closed' });

    expect(await listItemIds(viewer, '/jobs')).toEqual([]);
    expect(await listItemIds(poster, '/account/jobs')).toEqual([job.id]);
  });

  it("lists and counts only a firm's open jobs on its page", async () => {
    const { id: firmId, admin, path } = await createFirm();
    const [openJob, closedJob] = await Promise.all([
      createJob(admin, { firmId }),
      createJob(admin, { firmId }),
      createJob(admin),
    ]);

    await admin.put(`${closedJob.path}/status`, { status: 'closed' });

    expect(await listItemIds(viewer, `${path}/jobs`)).toEqual([openJob.id]);
    expect((await viewer.get(path)).json().openJobCount).toBe(1);
  });

  it("hides a blocked member's personal job", async () => {
    const job = await createJob(poster);
    await insertBlock(viewer, poster);

    expect(await listItemIds(viewer, '/jobs')).toEqual([]);
    expect((await viewer.get(job.path)).statusCode).toBe(404);
  });
});

describe('closing date', () => {
  it.each([
    ['Asia/Kolkata', '2027-03-14T18:29:59Z', true],
    ['Asia/Kolkata', '2027-03-14T18:30:00Z', false],
    ['America/New_York', '2027-03-15T03:59:59Z', true],
    ['America/New_York', '2027-03-15T04:00:00Z', false],
  ])('for 14 March in %s, at %s isOpen is %s', async (timeZone, time, isOpen) => {
    const job = await createJob(await createMember({ timeZone }), { closesOn: '2027-03-14' });

    testApp.clock.setTime(time);

    expect((await viewer.get(job.path)).json().isOpen).toBe(isOpen);
  });

  it('accepts today', async () => {
    expect((await createJob(poster, { closesOn: '2027-03-10' })).isOpen).toBe(true);
  });

  it.each(['2027-03-09', '2028-03-11', '0000-01-01'])('refuses %s', async (closesOn) => {
    expect((await poster.post('/jobs', buildJobBody({ closesOn }))).json().code).toBe('invalid_closing_date');
  });

  describe('after it has passed', () => {
    async function createExpiredJob() {
      const job = await createJob(poster, { closesOn: '2027-03-10' });
      testApp.clock.setTime('2027-03-20T06:00:00Z');
      return job;
    }

    it('accepts an edit that keeps the date', async () => {
      const { path, closesOn } = await createExpiredJob();

      expect((await poster.put(path, buildJobBody({ closesOn }))).json().isOpen).toBe(false);
    });

    it('opens the job when an edit extends the date', async () => {
      const { path } = await createExpiredJob();

      expect((await poster.put(path, buildJobBody({ closesOn: '2027-03-25' }))).json().isOpen).toBe(true);
    });

    it('refuses to reopen the job', async () => {
      const { path } = await createExpiredJob();

      expect((await poster.put(`${path}/status`, { status: 'open' })).json().code).toBe('closing_date_passed');
    });
  });
});

describe('search', () => {
  it.each<[Record<string, string>, Partial<CreateJobBody>]>([
    [{ level: 'intern' }, { level: 'intern' }],
    [{ location: 'delhi' }, { location: 'New Delhi' }],
    [{ practiceArea: 'Intellectual property' }, { practiceAreas: ['Tax', 'Intellectual property'] }],
    [{ isRemote: 'true' }, { isRemote: true }],
    [{ query: 'ARBITR senior' }, { title: 'Senior associate, arbitration' }],
    [{ query: 'tribunal' }, { description: 'Appearances before the company law tribunal.' }],
    [{ query: 'pune' }, { location: 'Mumbai/Pune' }],
    [{ query: 'in-house' }, { title: 'In-house counsel' }],
    [
      { query: 'associate', level: 'senior', location: 'Kochi', practiceArea: 'Civil', isRemote: 'false' },
      { level: 'senior' },
    ],
  ])('filters by %j', async (search, overrides) => {
    const [matchingJob] = await Promise.all([createJob(poster, overrides), createJob(poster)]);

    expect(await listItemIds(viewer, '/jobs', search)).toEqual([matchingJob.id]);
  });

  it.each([{ query: "!':* | (" }, { location: '%' }, { location: '\\' }])('treats %j as text', async (search) => {
    await createJob(poster);

    expect(await listItemIds(viewer, '/jobs', search)).toEqual([]);
  });

  it("matches a firm's current name together with the title", async () => {
    const firm = await createFirm();
    const job = await createJob(firm.admin, { firmId: firm.id });

    await firm.admin.put(firm.path, buildFirmBody({ name: 'Tamarind Partners' }));

    expect(await listItemIds(viewer, '/jobs', { query: 'tamarind associate' })).toEqual([job.id]);
  });

  it('pages jobs with the same createdAt once each', async () => {
    const createdJobs = await Promise.all([createJob(poster), createJob(poster), createJob(poster)]);

    const { nextCursor } = (await viewer.get('/jobs', { limit: 2 })).json();

    const [lowestId] = createdJobs.map(({ id }) => id).sort();
    expect(await listItemIds(viewer, '/jobs', { cursor: nextCursor })).toEqual([lowestId]);
  });
});
