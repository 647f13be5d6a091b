import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { signedOutClient } from './client.js';
import { buildFirmBody, createFirm } from './firms.js';
import { createJob, sendApplication } from './jobs.js';
import { createJudgment } from './judgments.js';
import { createMember } from './members.js';
import { createMessage } from './messages.js';
import { publishComment, publishPost, publishStory } from './posts.js';
import { acceptAnswer, castVote, createAnswer, createQuestion } from './questions.js';
import { createImage, sendUpload } from './uploads.js';

async function expectSuccess(request) {
  const response = await request;
  expect(response.statusCode, response.body).toBeLessThan(300);
  return response;
}

/** A member who has used every feature, mostly with `colleague`, who uploads nothing. */
export async function createActiveMember() {
  const member = await createMember({ name: 'Zubin Wadekar', plan: 'pro', isStaff: true });
  const colleagueFirm = await createFirm();
  const colleague = colleagueFirm.admin;
  const image = await createImage().jpeg().toBuffer();
  const uploadFile = async (options = {}) => (await expectSuccess(sendUpload(member, options))).json().uploadId;

  const photoUploadId = await uploadFile({ purpose: 'avatar', content: image });
  await expectSuccess(member.put('/profile/photo', { uploadId: photoUploadId }));
  await expectSuccess(
    member.put(`/profile/qualifications/${randomUUID()}`, {
      title: 'LL.B.',
      institution: 'Western Law School',
      year: 2015,
    }),
  );
  await expectSuccess(
    member.put(`/profile/experiences/${randomUUID()}`, {
      organization: 'Test Chambers',
      position: 'Associate',
      startDate: '2015-07-01',
      endDate: null,
    }),
  );
  await expectSuccess(
    member.put('/verification', {
      barNumber: `K/${randomUUID().slice(0, 8)}/2015`,
      issuingBody: 'Bar Council of Kerala',
      certificateUploadId: await uploadFile({ purpose: 'certificate' }),
    }),
  );
  await expectSuccess(member.put('/notification-preferences/message', { isEnabled: false }));
  await expectSuccess(signedOutClient.post('/auth/password-reset/request', { email: member.email }));

  await expectSuccess(member.put(`/connection-requests/sent/${colleague.id}`));
  await expectSuccess(colleague.put(`/connections/${member.id}`));
  await expectSuccess(member.put(`/follows/${colleague.id}`));
  await expectSuccess(member.put(`/blocks/${(await createMember()).id}`));

  const colleaguePost = await publishPost(colleague);
  const post = await publishPost(member, { text: 'A note on notices' });
  await publishStory(member, { uploadIds: [await uploadFile({ purpose: 'post_image', content: image })] });
  await publishComment(member, colleaguePost.id);
  await expectSuccess(member.put(`/posts/${colleaguePost.id}/like`));

  const answeredQuestion = await createQuestion({ author: member });
  const unansweredQuestion = await createQuestion({ author: member });
  const colleagueAnswer = await createAnswer(answeredQuestion, { author: colleague });
  await expectSuccess(castVote(await createAnswer(unansweredQuestion, { author: member }), 1, colleague));
  await expectSuccess(castVote(colleagueAnswer, 1, member));
  await expectSuccess(acceptAnswer(answeredQuestion, colleagueAnswer));

  const logoUploadId = await uploadFile({ purpose: 'avatar', content: image });
  const firm = (await expectSuccess(member.post('/firms', buildFirmBody({ logoUploadId })))).json();
  await createJob(member, { firmId: firm.id });
  await createJob(member);
  await expectSuccess(member.put(`${colleagueFirm.path}/follow`));
  await expectSuccess(sendApplication(member, await createJob(colleague), { cvUploadId: await uploadFile() }));

  const folder = (
    await expectSuccess(member.post('/storage/folders', { clientId: randomUUID(), name: 'Matters', parentId: null }))
  ).json();
  await expectSuccess(
    member.post('/storage/files', {
      clientId: randomUUID(),
      parentId: folder.id,
      name: 'आदेश.pdf',
      uploadId: await uploadFile(),
    }),
  );
  await createMessage(member, colleague, { text: 'Sent', uploadId: await uploadFile() });
  await createMessage(colleague, member, { text: 'Received' });
  await expectSuccess(
    member.put(`/bookmarks/${(await createJudgment()).paragraphs[1].id}`, { note: 'For the rejoinder' }),
  );

  await expectSuccess(member.post('/reports', { targetType: 'post', targetId: colleaguePost.id, reason: 'spam' }));
  await expectSuccess(colleague.post('/reports', { targetType: 'member', targetId: member.id, reason: 'spam' }));
  await expectSuccess(
    member.post('/review/member-actions', { memberId: colleague.id, action: 'revoke_badge', reason: 'Expired' }),
  );

  return {
    member,
    colleague,
    photoUploadId,
    post,
    colleaguePost,
    answeredQuestion,
    unansweredQuestion,
    firm,
    colleagueFirm,
  };
}
