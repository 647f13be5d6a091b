import { signedOutClient } from '../support/client.js';
import { createFirm } from '../support/firms.js';
import { createJob } from '../support/jobs.js';
import {
  createMember,
  insertConnection,
  insertFollow,
  type MemberOptions,
  type TestMember,
} from '../support/members.js';
import { createMessage } from '../support/messages.js';
import { publishComment, publishPost, publishReel, publishStory } from '../support/posts.js';
import { castVote, createAnswer, createQuestion } from '../support/questions.js';
import { addToStorage } from '../support/storage.js';
import { createUpload } from '../support/uploads.js';

/** The blocked member was a connection and a follower until the block. */
async function createViewers(subject: TestMember) {
  const [connection, follower, unrelated, blocked] = await Promise.all(Array.from({ length: 4 }, () => createMember()));
  await insertConnection(subject, connection);
  await insertFollow(follower, subject);
  await insertConnection(subject, blocked);
  await insertFollow(blocked, subject);
  await subject.put(`/blocks/${blocked.id}`);
  return { self: subject, connection, follower, unrelated, blocked, signedOut: signedOutClient };
}

async function createFiles(subject: TestMember) {
  const photo = await createUpload(subject, { purpose: 'avatar' });
  const certificate = await createUpload(subject, { purpose: 'certificate' });
  const storedFile = await createUpload(subject);
  await subject.put('/profile/photo', { uploadId: photo.uploadId });
  await subject.put('/verification', {
    barNumber: 'K/1/2020',
    issuingBody: 'Sample Bar',
    certificateUploadId: certificate.uploadId,
  });
  await addToStorage(subject, storedFile);
  return { photo, certificate, storedFile };
}

async function createPosts(subject: TestMember, peer: TestMember) {
  const publicImage = await createUpload(subject, { purpose: 'post_image' });
  const limitedImage = await createUpload(subject, { purpose: 'post_image' });
  const peerPost = await publishPost(peer);
  return {
    publicImage,
    limitedImage,
    peerPost,
    publicPost: await publishPost(subject, { uploadIds: [publicImage.uploadId] }),
    limitedPost: await publishPost(subject, { visibility: 'connections', uploadIds: [limitedImage.uploadId] }),
    limitedReel: await publishReel(subject, { visibility: 'connections' }),
    limitedStory: await publishStory(subject, { visibility: 'connections' }),
    comment: await publishComment(subject, peerPost.id),
  };
}

/** A member with content in every area, and one viewer of each kind. `peer` is a connection who is not a viewer. */
export async function createScenario(subjectOptions: MemberOptions) {
  const subject = await createMember({ name: 'Sana Idris', practiceAreas: ['Tax'], ...subjectOptions });
  const viewers = await createViewers(subject);
  const peer = await createMember();
  await insertConnection(subject, peer);
  await insertFollow(subject, peer);
  await insertFollow(peer, subject);

  const peerQuestion = await createQuestion({ author: peer });
  const answer = await createAnswer(peerQuestion, { author: subject });
  await castVote(answer, 1, peer);

  const firm = await createFirm();
  await firm.admin.put(`${firm.path}/members/${subject.id}`);
  await subject.put(`${firm.path}/membership`);
  await subject.put(`${firm.path}/follow`);

  const chatFile = await createUpload(subject);
  return {
    subject,
    viewers,
    peer,
    peerQuestion,
    answer,
    firm,
    chatFile,
    question: await createQuestion({ author: subject }),
    job: await createJob(subject),
    message: await createMessage(subject, viewers.connection, { uploadId: chatFile.uploadId }),
    ...(await createFiles(subject)),
    ...(await createPosts(subject, peer)),
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
