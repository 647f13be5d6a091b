import { beforeEach, expect, it } from 'vitest';
import { reports } from '../../../src/db/schema/moderation.js';
import { createFirm, createFirmAdmin } from '../../support/firms.js';
import { createJob } from '../../support/jobs.js';
import { createMember } from '../../support/members.js';
import { createConnectedMembers, createMessage } from '../../support/messages.js';
import { listNotificationKinds } from '../../support/notifications.js';
import { publishComment, publishPost } from '../../support/posts.js';
import { createAnswer, createQuestion } from '../../support/questions.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';
import { createUpload, downloadUpload } from '../../support/uploads.js';
import { runWorkers } from '../../support/workers.js';

setUpTestApp();

const TEXT = 'Lowest fees in town';

let author;
let reporter;
let staff;

beforeEach(async () => {
  await testApp.db.delete(reports);
  ({ sender: author, recipient: reporter } = await createConnectedMembers({ headline: TEXT }));
  staff = await createMember({ isStaff: true });
});

const TARGET_FACTORIES = {
  member: async () => author,
  post: () => publishPost(author, { text: TEXT, visibility: 'connections' }),
  comment: async () => publishComment(author, (await publishPost(reporter)).id, TEXT),
  question: () => createQuestion({ author, body: TEXT }),
  answer: async () => createAnswer(await createQuestion(), { author, body: TEXT }),
  message: () => createMessage(author, reporter, { text: TEXT }),
  firm: () => createFirm({ about: TEXT }),
  job: () => createJob(author, { title: TEXT }),
};
const TARGET_TYPES = Object.keys(TARGET_FACTORIES);

const sendReport = (targetType, target, member = reporter) =>
  member.post('/reports', { targetType, targetId: target.id, reason: 'solicitation' });
const listReports = async (viewer = staff) => (await viewer.get('/review/reports')).json().items;
const decideReport = (report, status) =>
  staff.put(`/review/reports/${report.id}/decision`, { status, reason: 'Advertising' });

async function createReport(targetType, createTarget = TARGET_FACTORIES[targetType]) {
  const target = await createTarget();
  await sendReport(targetType, target);
  const [report] = await listReports();
  return { target, report };
}

it.each(TARGET_TYPES)('shows staff the text of a reported %s', async (targetType) => {
  const { report } = await createReport(targetType);

  expect(report).toMatchObject({ targetType, reportedText: expect.stringContaining(TEXT) });
});

it.each(TARGET_TYPES)('makes the %s unavailable when its report is actioned', async (targetType) => {
  const { target, report } = await createReport(targetType);

  await decideReport(report, 'actioned');

  expect((await sendReport(targetType, target)).statusCode).toBe(404);
});

it('tells the reporter and the author of a removal', async () => {
  await decideReport((await createReport('post')).report, 'actioned');

  expect(await listNotificationKinds(reporter)).toEqual(['report_actioned']);
  expect(await listNotificationKinds(author)).toEqual(['content_removed']);
});

it('keeps the content when the report is dismissed', async () => {
  const { target, report } = await createReport('post');

  await decideReport(report, 'dismissed');

  expect((await reporter.get(`/posts/${target.id}`)).statusCode).toBe(200);
});

it('accepts only the first of two concurrent decisions', async () => {
  const { report } = await createReport('post');

  const responses = await Promise.all([decideReport(report, 'dismissed'), decideReport(report, 'actioned')]);

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([204, 409]);
});

it('closes every open report about removed content', async () => {
  const { target, report } = await createReport('question');
  await sendReport('question', target, await createMember());

  await decideReport(report, 'actioned');

  expect(await listReports()).toEqual([]);
});

it('stores a repeated report once', async () => {
  const { target } = await createReport('post');

  await sendReport('post', target);

  expect(await listReports()).toHaveLength(1);
});

it('keeps the reported text after its author deletes it', async () => {
  const { target } = await createReport('post');

  await author.delete(`/posts/${target.id}`);

  expect(await listReports()).toMatchObject([{ reportedText: TEXT, isTargetDeleted: true }]);
});

it("refuses a staff report of a message in other members' thread", async () => {
  expect((await sendReport('message', await TARGET_FACTORIES.message(), staff)).statusCode).toBe(404);
});

it("lets staff read a message's file only while its report is open", async () => {
  const { uploadId } = await createUpload(author);
  const message = await createMessage(author, reporter, { uploadId });
  const getDownloadStatus = async () => (await downloadUpload(staff, uploadId)).statusCode;

  const statusBeforeReport = await getDownloadStatus();
  const { report } = await createReport('message', () => message);
  const statusWhileOpen = await getDownloadStatus();
  await decideReport(report, 'dismissed');

  expect([statusBeforeReport, statusWhileOpen, await getDownloadStatus()]).toEqual([404, 200, 404]);
});

it.each([
  ['keeps', true, 1],
  ['deletes', false, 0],
])(
  "%s the report about a purged admin's firm when hasOtherAdmin is %s",
  async (_verb, hasOtherAdmin, expectedCount) => {
    const { target: firm } = await createReport('firm');
    if (hasOtherAdmin) {
      await createFirmAdmin(firm);
    }

    await firm.admin.post('/account/deletion', { confirmation: 'DELETE' });
    await runWorkers();

    expect(await testApp.db.$count(reports)).toBe(expectedCount);
  },
);

it('hides a report about a staff member from that member', async () => {
  await sendReport('member', staff);

  expect(await listReports()).toEqual([]);
});

it.each([
  ['firm', async (firm) => firm],
  ['job', (firm) => createJob(firm.admin, { firmId: firm.id })],
  ['post', (firm) => publishPost(firm.admin, { firmId: firm.id })],
])('hides a reported %s from staff who administer the firm concerned', async (targetType, createTarget) => {
  const firm = await createFirm();
  const staffAdmin = await createFirmAdmin(firm, { isStaff: true });

  await sendReport(targetType, await createTarget(firm));

  expect([await listReports(staffAdmin), await listReports()]).toMatchObject([[], [{ targetType }]]);
});

it('attributes a reported job to a current admin after its poster leaves the firm', async () => {
  const firm = await createFirm();
  const formerAdmin = await createFirmAdmin(firm);
  const job = await createJob(formerAdmin, { firmId: firm.id });
  await formerAdmin.delete(`${firm.path}/members/${formerAdmin.id}`);

  await sendReport('job', job);

  expect(await listReports()).toMatchObject([{ author: { id: firm.admin.id } }]);
});

it('refuses the queue to a member who is not staff', async () => {
  expect((await reporter.get('/review/reports')).statusCode).toBe(403);
});
