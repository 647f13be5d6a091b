import { unzipSync } from 'fflate';
import { beforeAll, expect, it } from 'vitest';
import { createActiveMember } from '../../support/active-member.js';
import { createMember } from '../../support/members.js';
import { setUpTestApp } from '../../support/test-app.js';
import { createUpload, SAMPLE_PDF } from '../../support/uploads.js';

setUpTestApp();

let scenario;
let entries;

const exportData = async (member) => unzipSync((await member.get('/account/export')).rawPayload);
const readRecords = (name) => JSON.parse(Buffer.from(entries[`data/${name}.json`]).toString());

beforeAll(async () => {
  scenario = await createActiveMember();
  entries = await exportData(scenario.member);
});

it('exports the profile without the password hash', () => {
  const [profile] = readRecords('profile');

  expect(profile.email).toBe(scenario.member.email);
  expect(profile).not.toHaveProperty('password_hash');
});

it("exports only the member's own posts", () => {
  expect(readRecords('posts').map((post) => post.author_id)).toEqual([scenario.member.id, scenario.member.id]);
});

it('exports sent and received messages in order', () => {
  expect(readRecords('messages').map(({ text }) => text)).toEqual(['Sent', 'Received']);
});

it('exports a bookmark with its note and paragraph number', () => {
  expect(readRecords('bookmarks')).toMatchObject([{ label: '2', note: 'For the rejoinder' }]);
});

it('exports a Storage file byte for byte in its folder', () => {
  expect(Buffer.from(entries['storage/Matters/आदेश.pdf'])).toEqual(SAMPLE_PDF);
});

it('escapes path separators in a file name', async () => {
  const member = await createMember();
  const { uploadId } = await createUpload(member, { name: '../12/2024.pdf' });

  expect(Object.keys(await exportData(member))).toContain(`uploads/${uploadId}/..%2F12%2F2024.pdf`);
});
