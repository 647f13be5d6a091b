import { millisecondsInHour } from 'date-fns/constants';
import { expect, it } from 'vitest';
import { expiredStoriesWorker } from '../../../src/workers/expired-stories.js';
import { createMember, insertFollow, type TestMember } from '../../support/members.js';
import { createAuthorAndFollower, publishStory } from '../../support/posts.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';
import { downloadUpload, listBlobKeys } from '../../support/uploads.js';

setUpTestApp();

const listRings = async (viewer: TestMember) => (await viewer.get('/stories')).json().items;

it("groups an author's stories, oldest first", async () => {
  const { author, follower } = await createAuthorAndFollower();
  const firstStory = await publishStory(author);
  const secondStory = await publishStory(author);
  await publishStory(await createMember());

  expect(await listRings(follower)).toMatchObject([
    { author: { id: author.id }, stories: [{ id: firstStory.id, media: firstStory.media }, { id: secondStory.id }] },
  ]);
});

it('marks a story as seen for the viewer only', async () => {
  const { author, follower } = await createAuthorAndFollower();
  const story = await publishStory(author);

  await follower.put(`/stories/${story.id}/view`);

  expect(await listRings(follower)).toMatchObject([{ stories: [{ isSeen: true }] }]);
  expect(await listRings(author)).toMatchObject([{ stories: [{ isSeen: false }] }]);
});

it("orders the viewer's ring first, then unseen rings, then seen rings", async () => {
  const { author: unseenAuthor, follower } = await createAuthorAndFollower();
  const seenAuthor = await createMember();
  await insertFollow(follower, seenAuthor);
  await publishStory(follower);
  await publishStory(unseenAuthor);
  await follower.put(`/stories/${(await publishStory(seenAuthor)).id}/view`);

  const rings = await listRings(follower);

  expect(rings.map(({ author }) => author.id)).toEqual([follower.id, unseenAuthor.id, seenAuthor.id]);
});

it('hides a connections-only story from a follower', async () => {
  const { author, follower } = await createAuthorAndFollower();
  const story = await publishStory(author, { visibility: 'connections' });

  expect(await listRings(follower)).toEqual([]);
  expect((await follower.put(`/stories/${story.id}/view`)).statusCode).toBe(404);
});

it.each([
  ['2027-03-02T05:59:59.999Z', 1, 200],
  ['2027-03-02T06:00:00.000Z', 0, 404],
])('at %s, a story from 06:00 the day before has %i ring and media status %i', async (time, ringCount, statusCode) => {
  const { author, follower } = await createAuthorAndFollower();
  testApp.clock.setTime('2027-03-01T06:00:00Z');
  const story = await publishStory(author);

  testApp.clock.setTime(time);

  expect(await listRings(follower)).toHaveLength(ringCount);
  expect((await downloadUpload(follower, story.media[0].uploadId)).statusCode).toBe(statusCode);
});

it('deletes the media of expired stories only', async () => {
  const author = await createMember();
  const expiredStory = await publishStory(author);
  testApp.clock.advanceTime(25 * millisecondsInHour);
  const currentStory = await publishStory(author);

  await expiredStoriesWorker.run(testApp.context);

  const blobKeys = await listBlobKeys();
  expect(blobKeys).not.toContain(expiredStory.media[0].uploadId);
  expect(blobKeys).toContain(currentStory.media[0].uploadId);
});
