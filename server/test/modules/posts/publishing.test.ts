import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createJudgment } from '../../support/judgments.js';
import { listItemIds } from '../../support/lists.js';
import { createMember } from '../../support/members.js';
import { publishPost, publishReel, sendPost } from '../../support/posts.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';
import { createUpload, listBlobKeys } from '../../support/uploads.js';

setUpTestApp();

describe('creating a post', () => {
  it('returns the existing post for a repeated clientId, also at the daily limit', async () => {
    testApp.clock.setTime('2027-03-01T06:00:00Z');
    const author = await createMember();
    const clientId = randomUUID();
    const post = await publishPost(author, { clientId });
    await Promise.all(Array.from({ length: 4 }, () => publishPost(author)));

    expect((await publishPost(author, { clientId })).id).toBe(post.id);
  });

  it('creates exactly five of twenty concurrent posts by a free member', async () => {
    const author = await createMember();
    testApp.clock.setTime('2027-03-01T06:00:00Z');

    const responses = await Promise.all(Array.from({ length: 20 }, () => sendPost(author)));

    expect(responses.filter((response) => response.json().code === 'plan_limit_reached')).toHaveLength(15);
    expect(await listItemIds(author, '/feed')).toHaveLength(5);
  });

  it.each(['Asia/Kolkata', 'Asia/Calcutta'])('resets the limit at midnight in %s', async (timeZone) => {
    const author = await createMember({ timeZone });
    testApp.clock.setTime('2027-03-01T06:00:00Z');
    await Promise.all(Array.from({ length: 5 }, () => publishPost(author)));

    testApp.clock.setTime('2027-03-01T18:29:59Z');
    expect((await sendPost(author)).statusCode).toBe(403);
    testApp.clock.setTime('2027-03-01T18:30:00Z');
    expect((await sendPost(author)).statusCode).toBe(200);
  });

  it('spends no allowance on refused posts', async () => {
    const author = await createMember();
    await Promise.all(Array.from({ length: 5 }, () => sendPost(author, { kind: 'reel' })));

    expect((await sendPost(author)).statusCode).toBe(200);
  });

  it.each([
    ['blank text', { text: '  ' }, 'empty_post'],
    ['3,001 characters', { text: 'a'.repeat(3001) }, 'validation_failed'],
    ['a story caption of 201 characters', { kind: 'story', text: 'a'.repeat(201) }, 'validation_failed'],
    ['an unknown paragraph', { quotedParagraphId: randomUUID() }, 'not_found'],
    ['an unknown firm', { firmId: randomUUID() }, 'not_found'],
  ])('refuses %s', async (_description, fields, expectedCode) => {
    const response = await sendPost(await createMember(), fields);

    expect(response.json().code).toBe(expectedCode);
  });

  it('links a citation to its judgment', async () => {
    const judgment = await createJudgment({ citation: '2023 SMPL 41' });

    const post = await publishPost(await createMember(), { text: 'See 2023 SMPL 41.' });

    expect(post.citationLinks).toEqual([{ start: 4, end: 16, judgmentId: judgment.id }]);
  });

  it('withholds a quoted Pro paragraph from a free reader', async () => {
    const { paragraphs } = await createJudgment({ isFree: false });
    const post = await publishPost(await createMember({ plan: 'pro' }), { quotedParagraphId: paragraphs[0].id });

    const response = await (await createMember()).get(`/posts/${post.id}`);

    expect(post.quote.text).toEqual(expect.any(String));
    expect(response.json().quote).toMatchObject({ paragraphId: paragraphs[0].id, text: null });
  });
});

describe('media', () => {
  const image = { purpose: 'post_image' };
  const pdf = { purpose: 'document' };
  const buildVideo = (durationMs: number) => ({ purpose: 'post_video', durationMs });

  async function sendPostWithMedia(kind, media) {
    const author = await createMember();
    const attachments = await Promise.all(media.map((overrides) => createUpload(author, overrides)));
    const response = await sendPost(author, { kind, text: '', uploadIds: attachments.map(({ uploadId }) => uploadId) });
    return { attachments, body: response.json() };
  }

  it.each([
    ['post', 'four images', [image, image, image, image]],
    ['post', 'one PDF', [pdf]],
    ['reel', '90.2 s of video and a poster', [buildVideo(90_200), image]],
    ['story', 'one image', [image]],
    ['story', '15 s of video', [buildVideo(15_000)]],
  ])('a %s returns %s in order', async (kind, _description, media) => {
    const { attachments, body } = await sendPostWithMedia(kind, media);

    expect(body.media).toEqual(attachments);
  });

  it.each([
    ['post', 'five images', [image, image, image, image, image], 'validation_failed'],
    ['post', 'two PDFs', [pdf, pdf], 'invalid_post_media'],
    ['post', 'an image with a PDF', [image, pdf], 'invalid_post_media'],
    ['post', 'an unprocessed JPEG', [{ purpose: 'document', mimeType: 'image/jpeg' }], 'invalid_post_media'],
    ['post', 'a certificate', [{ purpose: 'certificate' }], 'invalid_upload_purpose'],
    ['post', 'a video', [buildVideo(100)], 'invalid_post_media'],
    ['reel', 'an image', [image], 'invalid_post_media'],
    ['reel', 'two videos', [buildVideo(1000), buildVideo(1000)], 'invalid_post_media'],
    ['reel', '91 s of video', [buildVideo(91_000)], 'post_video_too_long'],
    ['story', 'two images', [image, image], 'invalid_post_media'],
    ['story', '16 s of video', [buildVideo(16_000)], 'post_video_too_long'],
  ])('a %s refuses %s', async (kind, _description, media, expectedCode) => {
    const { body } = await sendPostWithMedia(kind, media);

    expect(body.code).toBe(expectedCode);
  });

  it("refuses another member's upload", async () => {
    const { uploadId } = await createUpload(await createMember(), image);

    expect((await sendPost(await createMember(), { uploadIds: [uploadId] })).statusCode).toBe(404);
  });
});

describe('editing and deleting', () => {
  const changes = { text: 'Corrected', visibility: 'public', tags: ['Tax'] };

  it('marks a post as edited when its text changes', async () => {
    const author = await createMember();
    const post = await publishPost(author);

    const response = await author.put(`/posts/${post.id}`, changes);

    expect(response.json()).toMatchObject({ ...changes, editedAt: expect.any(String), createdAt: post.createdAt });
  });

  it('does not mark a post as edited when only its tags change', async () => {
    const author = await createMember();
    const post = await publishPost(author, { text: changes.text });

    expect((await author.put(`/posts/${post.id}`, changes)).json().editedAt).toBeNull();
  });

  it('refuses an edit that leaves the post empty', async () => {
    const author = await createMember();
    const post = await publishPost(author);

    expect((await author.put(`/posts/${post.id}`, { ...changes, text: '' })).json().code).toBe('empty_post');
  });

  it("refuses to change another member's post", async () => {
    const post = await publishPost(await createMember());
    const reader = await createMember();

    expect((await reader.put(`/posts/${post.id}`, changes)).statusCode).toBe(403);
    expect((await reader.delete(`/posts/${post.id}`)).statusCode).toBe(403);
  });

  it('deletes the media with the post', async () => {
    const author = await createMember();
    const reel = await publishReel(author);

    await author.delete(`/posts/${reel.id}`);

    expect((await author.get(`/posts/${reel.id}`)).statusCode).toBe(404);
    expect(await listBlobKeys()).not.toContain(reel.media[0].uploadId);
  });
});
