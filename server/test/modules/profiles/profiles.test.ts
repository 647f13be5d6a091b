import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MAX_CAREER_ENTRY_COUNT } from '../../../src/modules/profiles/career.js';
import { createMember } from '../../support/members.js';
import { getProfile } from '../../support/relationships.js';
import { setUpTestApp } from '../../support/test-app.js';
import { createUpload, downloadUpload } from '../../support/uploads.js';

setUpTestApp();

const PROFILE = {
  name: 'Leela Nair',
  role: 'partner',
  headline: 'Arbitrator',
  jurisdiction: 'Goa, India',
  practiceAreas: ['Tax'],
};
const QUALIFICATION = { title: 'LL.B.', institution: 'Western Law School', year: 2015 };
const EXPERIENCE = { position: 'Associate', organization: 'Iyer & Sethi', startDate: '2015-07-01', endDate: null };

it('saves the profile fields', async () => {
  const member = await createMember();

  await member.put('/profile', PROFILE);

  const { practiceAreas, ...summary } = PROFILE;
  expect(await getProfile(member)).toMatchObject({ ...summary, details: { practiceAreas } });
});

it('ignores derived fields in the body', async () => {
  const member = await createMember();

  const response = await member.put('/profile', {
    ...PROFILE,
    name: member.name,
    isVerified: true,
    isPro: true,
    reputation: 900,
  });

  expect(response.json()).toMatchObject({ isVerified: false, isPro: false, details: { reputation: 0 } });
});

it('changes only the privacy setting in the body', async () => {
  const member = await createMember({ requestPolicy: 'verified' });

  await member.patch('/profile/privacy', { profileVisibility: 'connections' });

  expect((await member.get('/profile/privacy')).json()).toEqual({
    profileVisibility: 'connections',
    requestPolicy: 'verified',
    isConnectionListVisible: true,
  });
});

it('refuses a privacy change with no known setting', async () => {
  const member = await createMember();

  expect((await member.patch('/profile/privacy', { isStaff: true })).statusCode).toBe(400);
});

describe('the photo', () => {
  async function createMemberWithPhoto() {
    const member = await createMember();
    const { uploadId } = await createUpload(member, { purpose: 'avatar' });
    await member.put('/profile/photo', { uploadId });
    return { member, uploadId };
  }

  it('stays when the same upload is set again', async () => {
    const { member, uploadId } = await createMemberWithPhoto();

    await member.put('/profile/photo', { uploadId });

    expect((await getProfile(member)).photoUploadId).toBe(uploadId);
  });

  it('has its file deleted on removal', async () => {
    const { member, uploadId } = await createMemberWithPhoto();

    await member.delete('/profile/photo');

    expect((await downloadUpload(member, uploadId)).statusCode).toBe(404);
  });

  it('cannot be replaced by the upload of another member', async () => {
    const { member, uploadId } = await createMemberWithPhoto();
    const other = await createMemberWithPhoto();

    const response = await member.put('/profile/photo', { uploadId: other.uploadId });

    expect(response.statusCode).toBe(404);
    expect((await getProfile(member)).photoUploadId).toBe(uploadId);
  });
});

describe.each([
  ['qualifications', QUALIFICATION, { year: 2016 }],
  ['experiences', EXPERIENCE, { endDate: '2020-01-01' }],
])('%s', (section, entry, change) => {
  async function createEntry() {
    const member = await createMember();
    const id = randomUUID();
    const path = `/profile/${section}/${id}`;
    await member.put(path, entry);
    return { member, id, path };
  }

  it('replaces the entry with the same id', async () => {
    const { member, id, path } = await createEntry();

    await member.put(path, { ...entry, ...change });

    expect((await getProfile(member)).details[section]).toEqual([{ id, ...entry, ...change }]);
  });

  it('deletes an entry', async () => {
    const { member, path } = await createEntry();

    await member.delete(path);

    expect((await getProfile(member)).details[section]).toEqual([]);
  });

  it('keeps an entry when another member writes to its id', async () => {
    const { member, id, path } = await createEntry();
    const otherMember = await createMember();

    await otherMember.put(path, { ...entry, ...change });
    await otherMember.delete(path);

    expect((await getProfile(member)).details[section]).toEqual([{ id, ...entry }]);
  });

  it('holds the entry limit under concurrent writes', async () => {
    const member = await createMember();

    await Promise.all(
      Array.from({ length: MAX_CAREER_ENTRY_COUNT + 2 }, () =>
        member.put(`/profile/${section}/${randomUUID()}`, entry),
      ),
    );

    expect((await getProfile(member)).details[section]).toHaveLength(MAX_CAREER_ENTRY_COUNT);
  });
});

it.each([{ endDate: '2015-06-01' }, { startDate: '0000-01-01' }, { startDate: '2015-02-30' }])(
  'refuses an experience with %j',
  async (change) => {
    const member = await createMember();

    const response = await member.put(`/profile/experiences/${randomUUID()}`, { ...EXPERIENCE, ...change });

    expect(response.statusCode).toBe(400);
  },
);
