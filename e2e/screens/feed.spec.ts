import type { Locator, Page } from '@playwright/test';
import { chooseFiles, createImageFile, createPdfFile } from '../support/files';
import { openApp } from '../support/members';
import { getButton, getField, getSheet, getText } from '../support/page';
import { deferUsageReset } from '../support/plans';
import { createVideoFile, openComposer, publishPost } from '../support/posts';
import { expect, test } from '../support/screens';

/** The list mounts a card only when it is near the viewport. */
async function scrollFeedTo(page: Page, target: Locator) {
  await page.getByRole('article').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 250);
    expect(await target.count()).toBe(1);
  }).toPass({ intervals: [100] });
  await target.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('Home, stories and a post', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('free');
  const post = page.getByRole('article').filter({ hasText: 'Read the show-cause notice' });
  await expect(post).toBeVisible();
  await checkScreen('feed-home');

  await getButton(page, /^Story by Rohan/).click();
  await getButton(page, 'Pause story').click();
  await checkScreen('feed-story');
  await getButton(page, 'Close viewer').click();

  await getButton(post, /^Comment/).click();
  await expect(getText(page, 'I cite the two together')).toBeVisible();
  await checkScreen('feed-post-detail');

  await getButton(page, 'Post options').click();
  await checkScreen('feed-post-options');
  await getButton(getSheet(page), 'Close').click();

  await getButton(page, 'Share').click();
  await checkScreen('feed-share');
});

test('reels and photos', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('free');
  await scrollFeedTo(page, getButton(page, 'Play reel by Leela Nair'));
  await checkScreen('feed-reel-card');
  await getButton(page, 'Play reel by Leela Nair').click();
  await expect(getButton(page, 'Pause reel')).toBeVisible();
  await checkScreen('feed-reels');
  await getButton(page, 'Close viewer').click();

  await page.route('**/uploads/*/content', (route) => route.abort());
  await getButton(page, 'Play reel by Leela Nair').click();
  await expect(getText(page, 'This didn’t load').first()).toBeVisible();
  await checkScreen('feed-reels-failed');
  await page.unrouteAll();
  await getButton(page, 'Close viewer').click();

  await scrollFeedTo(page, getButton(page, 'Open photo 1 of 3'));
  await checkScreen('feed-photo-card');
  await getButton(page, 'Open photo 1 of 3').click();
  await checkScreen('feed-photo-viewer');
});

test('composing a post', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('pro');
  await getButton(page, 'Create').click();
  await checkScreen('feed-create-sheet');

  await getButton(getSheet(page), 'Post').click();
  await getField(page, 'Your post').fill('Notes from today’s seminar on drafting arbitration clauses.');
  await chooseFiles(page, getButton(page, 'Add photos'), [createImageFile()]);
  await expect(getButton(page, 'Remove photo 1')).toBeVisible();
  await checkScreen('feed-composer');

  await getButton(page, 'Tags').click();
  await page.getByRole('checkbox', { name: 'Arbitration' }).click();
  await checkScreen('feed-composer-tags');
  await getButton(page, 'Done').click();

  await getButton(page, /^Post as/).click();
  await getSheet(page).getByRole('radio').last().click();
  await getButton(page, 'Remove photo 1').click();
  await chooseFiles(page, getButton(page, 'Add a PDF'), [createPdfFile('Seminar notes.pdf')]);
  // The request never completes, so the composer stays in its uploading state.
  await page.route('**/uploads?*', () => undefined);
  await getButton(page, 'Post').click();
  await expect(getButton(page, 'Cancel upload')).toBeVisible();
  await checkScreen('feed-composer-firm-uploading');
});

test('composing a reel and a story', async ({ page, openSeededApp, checkScreen }) => {
  await openSeededApp('free');
  await openComposer(page, 'Reel');
  await chooseFiles(page, getButton(page, 'Choose a video'), [createVideoFile()]);
  await expect(getButton(page, 'Play preview')).toBeVisible();
  await checkScreen('feed-composer-reel');
  await getButton(page, 'Back').click();

  await getButton(page, 'Add to your story').click();
  await checkScreen('feed-composer-story');

  await getButton(page, 'Use the camera').click();
  await page.getByRole('tab', { name: 'Video' }).click();
  await expect(getButton(page, 'Start recording')).toBeEnabled();
  await checkScreen('feed-camera');

  await page.getByRole('tab', { name: 'Photo' }).click();
  await getButton(page, 'Take photo').click();
  await checkScreen('feed-camera-review');
});

test('empty, denied, limited and unavailable states', async ({ page, server, createMember, checkScreen }) => {
  const member = await createMember({ name: 'Ira Thomas' });
  await deferUsageReset(server, member);
  await page.addInitScript(() => localStorage.setItem('fake:camera', 'denied'));
  await openApp(page, member);
  await expect(getButton(page, /^Follow /).first()).toBeVisible();
  await checkScreen('feed-home-empty');

  await openComposer(page, 'Reel');
  await getButton(page, 'Use the camera').click();
  await expect(getButton(page, 'Allow camera in settings')).toBeVisible();
  await checkScreen('feed-camera-denied');

  const [post] = await Promise.all(Array.from({ length: 5 }, () => publishPost(member)));
  await page.goto(`/posts/${post.id}`);
  await expect(getText(page, 'No comments yet')).toBeVisible();
  await checkScreen('feed-post-no-comments');

  await getButton(page, 'Post options').click();
  await getButton(page, 'Edit post').click();
  await expect(getButton(page, 'Save changes')).toBeVisible();
  await checkScreen('feed-edit-post');

  await page.goto(`/posts/${crypto.randomUUID()}`);
  await expect(getText(page, 'No longer available')).toBeVisible();
  await checkScreen('feed-post-unavailable');

  await getButton(page, 'Go back').click();
  await openComposer(page, 'Post');
  await expect(getText(page, 'Daily post limit reached')).toBeVisible();
  await checkScreen('feed-composer-limit');
});
