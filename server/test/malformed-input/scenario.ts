import { randomUUID } from 'node:crypto';
import { hash as hashPassword } from '@node-rs/argon2';
import { PASSWORD } from '../support/auth.js';
import { buildFirmBody, createFirm, createFirmMember } from '../support/firms.js';
import { createApplication, createJob, sendApplication } from '../support/jobs.js';
import { createJudgment, type TestJudgment } from '../support/judgments.js';
import { createMember, insertConnection, type TestMember } from '../support/members.js';
import { createMessage } from '../support/messages.js';
import { publishComment, publishPost, publishStory } from '../support/posts.js';
import { createAnswer, createQuestion } from '../support/questions.js';
import { createFolder } from '../support/storage.js';
import { testApp } from '../support/test-app.js';
import { createUpload } from '../support/uploads.js';
import { resolveSchema, type Field } from './operations.js';

/** Creates what a field refers to and returns the field's value. `values` holds the preceding fields. */
type ValueFactory = (member: TestMember, values: Record<string, unknown>) => unknown;

/** Their operations need at least one optional field. */
const INCLUDED_OPTIONAL_FIELDS = ['text', 'profileVisibility'];

let sharedJudgment: TestJudgment;

const getJudgment = async () => (sharedJudgment ??= await createJudgment());
const getId = ({ id }) => id;
const getResponseId = (response) => response.json().id;
const createUploadId = async (member: TestMember, purpose) => (await createUpload(member, { purpose })).uploadId;

async function createPeer(member: TestMember) {
  const peer = await createMember();
  await insertConnection(member, peer);
  return peer;
}

async function createRequester(member: TestMember) {
  const requester = await createMember();
  await requester.put(`/connection-requests/sent/${member.id}`);
  return requester;
}

const createFirmMemberId: ValueFactory = (admin, { firmId }) =>
  createFirmMember({ admin, path: `/firms/${firmId}` }).then(getId);

const FACTORIES_BY_FIELD: Record<string, ValueFactory> = {
  answerId: async (member) => createAnswer(await createQuestion(), { author: member }).then(getId),
  applicationId: async (member) => createApplication(await createJob(member)).then(getId),
  certificateUploadId: (member) => createUploadId(member, 'certificate'),
  clientId: () => randomUUID(),
  closesOn: () => null,
  async code(member) {
    await member.post('/auth/password-reset/request', { email: member.email });
    return testApp.mailer.getMessagesTo(member.email)[0].text.match(/\d{8}/)[0];
  },
  commentId: async (member) => publishComment(member, (await publishPost(member)).id).then(getId),
  currentPassword: () => PASSWORD,
  cvUploadId: (member) => createUploadId(member, 'document'),
  email: (member) => member.email,
  entryId: (member) => createFolder(member, 'Matters').then(getId),
  firmId: (member) => member.post('/firms', buildFirmBody({ name: randomUUID() })).then(getResponseId),
  jobId: (member) => createJob(member).then(getId),
  judgmentId: () => getJudgment().then(getId),
  logoUploadId: () => null,
  memberId: (member) => createPeer(member).then(getId),
  messageId: async (member) => createMessage(member, await createPeer(member)).then(getId),
  async notificationId(member) {
    await createRequester(member);
    return (await member.get('/notifications')).json().items[0].id;
  },
  paragraphId: async () => (await getJudgment()).paragraphs[0].id,
  parentId: () => null,
  password: () => PASSWORD,
  postId: (member) => publishPost(member).then(getId),
  questionId: (member) => createQuestion({ author: member }).then(getId),
  recipientId: (member) => createPeer(member).then(getId),
  refreshToken: (member) => member.refreshToken,
  async reportId(member) {
    const [reporter, target] = [await createMember(), await createMember()];
    await reporter.post('/reports', { targetType: 'member', targetId: target.id, reason: 'spam' });
    return (await member.get('/review/reports')).json().items[0].id;
  },
  async requestId() {
    const applicant = await createMember();
    const certificateUploadId = await createUploadId(applicant, 'certificate');
    await applicant.put('/verification', { barNumber: randomUUID(), issuingBody: 'Bar Council', certificateUploadId });
    return (await applicant.get('/verification')).json().latestRequest.id;
  },
  targetId: () => createMember().then(getId),
  timeZone: () => 'Asia/Kolkata',
  uploadId: (member) => createUploadId(member, 'document'),
};

/** For operations that refuse the default resource, which belongs to the caller. */
const FACTORIES_BY_OPERATION: Record<string, Record<string, ValueFactory>> = {
  acceptAnswer: {
    answerId: (_member, { questionId }) => createAnswer({ path: `/questions/${questionId}` }).then(getId),
  },
  acceptConnectionRequest: { memberId: (member) => createRequester(member).then(getId) },
  addFirmAdmin: { memberId: createFirmMemberId },
  createApplication: { jobId: async () => createJob(await createMember()).then(getId) },
  joinFirm: { firmId: () => createFirm().then(getId) },
  markStorySeen: { postId: (member) => publishStory(member).then(getId) },
  removeFirmAdmin: { memberId: createFirmMemberId },
  sendConnectionRequest: { memberId: () => createMember().then(getId) },
  setProfilePhoto: { uploadId: (member) => createUploadId(member, 'avatar') },
  signUp: { email: () => `${randomUUID()}@pilcrow.example` },
  voteOnAnswer: { answerId: async () => createAnswer(await createQuestion()).then(getId) },
  voteOnQuestion: { questionId: () => createQuestion().then(getId) },
  withdrawApplication: {
    applicationId: async (member) => sendApplication(member, await createJob(await createMember())).then(getResponseId),
  },
};

function generateValidValue(schema) {
  if (schema.enum) {
    return schema.enum[0];
  }
  switch (schema.format ?? schema.type) {
    case 'array':
      return [generateValidValue(resolveSchema(schema.items))];
    case 'boolean':
      return true;
    case 'date':
      return '2020-06-15';
    case 'integer':
      return Math.max(schema.minimum, 1);
    case 'string':
      return 'Notice of appeal 12 of 2020';
    default:
      throw new Error(`Add a factory for the field with the schema ${JSON.stringify(schema)}`);
  }
}

// The lowest cost, because this hash is verified for many requests.
const passwordHash = await hashPassword(PASSWORD, { memoryCost: 8, timeCost: 1 });

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** A new member, and field values with which the operation succeeds for that member. */
export async function createScenario(operationId: string, fields: Field[]) {
  const member = await createMember({ plan: 'pro', isStaff: true, passwordHash });
  const factories = { ...FACTORIES_BY_FIELD, ...FACTORIES_BY_OPERATION[operationId] };
  const values: Record<string, unknown> = {};
  for (const { name, schema } of fields.filter(
    (field) => field.isRequired || INCLUDED_OPTIONAL_FIELDS.includes(field.name),
  )) {
    values[name] = name in factories ? await factories[name](member, values) : generateValidValue(schema);
  }
  return { member, values };
}
