import type { Page } from '@playwright/test';
import { millisecondsInHour } from 'date-fns/constants';
import { chooseFiles, createImageFile, createPdfFile, uploadFile } from './support/files';
import { expect, test } from './support/fixtures';
import { openApp } from './support/members';
import { createConnectedMembers } from './support/messages';
import { getButton, getField, getSheet, getText, restartOffline, waitUntilSocketConnects } from './support/page';
import { deferUsageReset } from './support/plans';
import { createVideoFile, openComposer, publishPost } from './support/posts';

/** For each mounted video, whether it is playing. */
const getPlaybackStates = (page: Page) =>
  page
    .locator('video')
    .evaluateAll((videos: HTMLVideoElement[]) => videos.map((video) => !video.paused && video.currentTime > 0));

const waitUntilPersisted = (page: Page, text: string) =>
  expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);

test('acceptance 2: a sixth post shows the daily limit and is not created', async ({ page, server, createMember }) => {
  const member = await createMember();
  await deferUsageReset(server, member);
  await Promise.all(Array.from({ length: 5 }, () => publishPost(member)));
  await openApp(page, member);

  await openComposer(page, 'Post');
  await getField(page, 'Your post').fill('A sixth note');
  await getButton(page, 'Post').click();

  await expect(getText(getSheet(page), 'Daily post limit reached')).toBeVisible();
  expect((await member.api.get('/feed')).data.items).toHaveLength(5);
});

test('acceptance 3: a story ring disappears after 25 hours', async ({ page, createMember, server }) => {
  await openApp(page, await createMember());
  await openComposer(page, 'Story');
  await chooseFiles(page, getButton(page, 'Choose a photo'), [createImageFile()]);
  await getButton(page, 'Share for 24 hours').click();
  await expect(getButton(page, 'Your story, unseen')).toBeVisible();

  await server.advanceTime(25 * millisecondsInHour);
  await page.reload();

  await expect(getText(page, 'Your feed starts with people')).toBeVisible();
  await expect(getButton(page, /^Your story/)).toBeHidden();
});

test('publishes photos and opens one full screen', async ({ page, createMember }) => {
  await openApp(page, await createMember());
  await openComposer(page, 'Post');
  await chooseFiles(page, getButton(page, 'Add photos'), [createImageFile('a.png'), createImageFile('b.png')]);
  await getButton(page, 'Post').click();

  await getButton(page, 'Open photo 2 of 2').click();

  await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 2 by Anika Menon' })).toBeInViewport();
});

test('publishes a PDF and opens it in the viewer', async ({ page, createMember }) => {
  await openApp(page, await createMember());
  await openComposer(page, 'Post');
  await chooseFiles(page, getButton(page, 'Add a PDF'), [createPdfFile('Case note.pdf')]);
  await getButton(page, 'Post').click();

  await getButton(page.getByRole('article'), /Case note\.pdf/).click();

  await expect(page.getByRole('heading', { name: 'Case note.pdf' })).toBeVisible();
});

test('records, publishes and plays a reel', async ({ page, createMember }) => {
  await openApp(page, await createMember());
  await openComposer(page, 'Reel');
  await getButton(page, 'Use the camera').click();
  await getButton(page, 'Start recording').click();
  await expect(page.getByRole('timer')).not.toHaveText('0:00 / 1:30');
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Use video').click();
  await getButton(page, 'Post reel').click();

  await getButton(page, 'Play reel by Anika Menon').click();

  await expect.poll(() => getPlaybackStates(page)).toEqual([true]);
});

test('plays only the visible reel and preloads the next', async ({ page, createMember }) => {
  const member = await createMember();
  const { uploadId } = await uploadFile(member, createVideoFile(), 'post_video');
  for (const text of ['Third reel', 'Second reel', 'First reel']) {
    await publishPost(member, { kind: 'reel', text, uploadIds: [uploadId] });
  }
  await openApp(page, member);
  await getButton(page.getByRole('article').filter({ hasText: 'First reel' }), /^Play reel/).click();
  await expect.poll(() => getPlaybackStates(page)).toEqual([true, false]);

  await page.mouse.wheel(0, 844);

  await expect(getText(page, 'Second reel')).toBeInViewport();
  await expect.poll(() => getPlaybackStates(page)).toEqual([true, false]);
});

test('plays stories in order and marks the ring as seen', async ({ page, createMember }) => {
  const member = await createMember();
  const { uploadId } = await uploadFile(member, createImageFile(), 'post_image');
  await publishPost(member, { kind: 'story', text: 'Morning', uploadIds: [uploadId] });
  await publishPost(member, { kind: 'story', text: 'Evening', uploadIds: [uploadId] });
  await openApp(page, member);

  await getButton(page, 'Your story, unseen').click();
  await expect(getText(page, 'Morning')).toBeVisible();
  await getButton(page, 'Next story').click();
  await expect(getText(page, 'Evening')).toBeVisible();
  await getButton(page, 'Next story').click();

  await expect(getButton(page, 'Your story, seen')).toBeVisible();
});

test('shows a like and a comment from the post screen on Home', async ({ page, createMember }) => {
  const member = await createMember();
  await publishPost(member);
  await openApp(page, member);
  await getButton(page, 'Comment, 0 comments').click();

  await getField(page, 'Add a comment').fill('Well put.');
  await getButton(page, 'Send comment').click();
  await expect(getButton(page, 'Comment options')).toBeVisible();
  await getButton(page, 'Like, 0 likes').click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Unlike, 1 like')).toBeVisible();
  await expect(getButton(page, 'Comment, 1 comment')).toBeVisible();
});

test("shows a colleague's comment on the open post", async ({ page, createMember }) => {
  const [author, colleague] = await Promise.all([createMember(), createMember()]);
  const post = await publishPost(author);
  await Promise.all([waitUntilSocketConnects(page), openApp(page, author, `/posts/${post.id}`)]);
  await expect(getText(page, 'No comments yet')).toBeVisible();

  await colleague.api.post(`/posts/${post.id}/comments`, { clientId: crypto.randomUUID(), text: 'See paragraph 24.' });

  await expect(getText(page, 'See paragraph 24.')).toBeVisible();
});

test('hides a connections-only post when its author removes the connection', async ({ page, createMember }) => {
  const { anika, rohan } = await createConnectedMembers(createMember);
  await publishPost(rohan, { text: 'For my connections', visibility: 'connections' });
  await Promise.all([waitUntilSocketConnects(page), openApp(page, anika)]);
  await expect(getText(page, 'For my connections')).toBeVisible();

  await rohan.api.delete(`/connections/${anika.id}`);

  await expect(getText(page, 'For my connections')).toBeHidden();
});

test('edits a post', async ({ page, createMember }) => {
  const member = await createMember();
  await publishPost(member);
  await openApp(page, member);

  await getButton(page, 'Post options').click();
  await getButton(page, 'Edit post').click();
  await getField(page, 'Your post').fill('A corrected note');
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('article')).toContainText(/Edited.*A corrected note/);
});

test('deletes a post', async ({ page, createMember }) => {
  const member = await createMember();
  await publishPost(member);
  await openApp(page, member);

  await getButton(page, 'Post options').click();
  await getButton(page, 'Delete post').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'Your feed starts with people')).toBeVisible();
});

test('keeps a draft across a restart', async ({ page, createMember }) => {
  await openApp(page, await createMember());
  await openComposer(page, 'Post');
  await getField(page, 'Your post').fill('Half a thought');
  await waitUntilPersisted(page, 'Half a thought');

  await page.goto('/');
  await openComposer(page, 'Post');

  await expect(getField(page, 'Your post')).toHaveValue('Half a thought');
});

test('shows cached posts, but no expired story, after an offline restart', async ({ page, createMember }) => {
  const member = await createMember();
  const { uploadId } = await uploadFile(member, createImageFile(), 'post_image');
  await publishPost(member, { kind: 'story', text: 'A cached story', uploadIds: [uploadId] });
  await publishPost(member, { text: 'A cached note' });
  await openApp(page, member);
  await waitUntilPersisted(page, 'A cached note');
  await waitUntilPersisted(page, 'A cached story');

  await page.clock.setSystemTime(Date.now() + 25 * millisecondsInHour);
  await restartOffline(page);

  await expect(getText(page, 'A cached note')).toBeVisible();
  await expect(getButton(page, /^Your story/)).toBeHidden();
});
