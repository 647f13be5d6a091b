import { expect, it } from 'vitest';
import { createMember } from '../../support/members.js';
import { createFolder, createStoredFile, listEntries, listEntryNames } from '../../support/storage.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

it('pages through folders, then files with numbers in order of value', async () => {
  const member = await createMember();
  await Promise.all(['Annexure 10.pdf', 'annexure 2.pdf', 'Brief.pdf'].map((name) => createStoredFile(member, name)));
  await createFolder(member, 'Matters');

  const firstPage = (await member.get('/storage/entries', { limit: 2 })).json();
  const secondPageNames = await listEntryNames(member, { cursor: firstPage.nextCursor });

  expect(firstPage.items.map(({ name }) => name)).toEqual(['Matters', 'annexure 2.pdf']);
  expect(secondPageNames).toEqual(['Annexure 10.pdf', 'Brief.pdf']);
});

it.each(['folder', 'recent', 'search'])('gives the enclosing folders in the %s view', async (view) => {
  const member = await createMember();
  const innerFolder = await createFolder(member, 'Inner', await createFolder(member, 'Outer'));
  await createStoredFile(member, 'order.pdf', innerFolder);

  const entries = await listEntries(member, { view, folderId: innerFolder.id, query: 'order' });

  expect(entries).toMatchObject([{ name: 'order.pdf', path: [{ name: 'Outer' }, { name: 'Inner' }] }]);
});

it('omits files from the subfolders view', async () => {
  const member = await createMember();
  await Promise.all([createFolder(member, 'Matters'), createStoredFile(member)]);

  expect(await listEntryNames(member, { view: 'subfolders' })).toEqual(['Matters']);
});

it('lists the favourites of every folder', async () => {
  const member = await createMember();
  const entry = await createStoredFile(member, 'nested.pdf', await createFolder(member, 'Matters'));

  await member.put(`/storage/entries/${entry.id}/favourite`, { isFavourite: true });

  expect(await listEntryNames(member, { view: 'favourites' })).toEqual(['nested.pdf']);
});

it('lists recent files newest first', async () => {
  const member = await createMember();
  await createStoredFile(member, 'earlier.pdf');
  testApp.clock.advanceTime(1000);
  await createStoredFile(member, 'later.pdf');

  expect(await listEntryNames(member, { view: 'recent' })).toEqual(['later.pdf', 'earlier.pdf']);
});

it.each([
  ['ORDER stay', ['Stay order.pdf']],
  ['%', ['50% share.pdf']],
  ['_', []],
  ['\\', []],
  ['आदेश', ['आदेश.pdf']],
])('searches for %s', async (query, expectedNames) => {
  const member = await createMember();
  await Promise.all(['Stay order.pdf', '50% share.pdf', 'आदेश.pdf'].map((name) => createStoredFile(member, name)));

  expect(await listEntryNames(member, { view: 'search', query })).toEqual(expectedNames);
});

it("gives 404 for another member's folder or root", async () => {
  const [owner, otherMember] = await Promise.all([createMember(), createMember()]);
  const folder = await createFolder(owner, 'Private');
  await createStoredFile(owner, 'order.pdf', folder);

  for (const folderId of [folder.id, owner.id]) {
    expect((await otherMember.get('/storage/entries', { folderId })).statusCode).toBe(404);
  }
});
