import { beforeAll, expect, it } from 'vitest';
import { users } from '../../../src/db/schema/users.js';
import { ONBOARDING_BODY } from '../../support/auth.js';
import { listItemIds } from '../../support/lists.js';
import { createMember, insertConnection, type TestMember } from '../../support/members.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

let viewer: TestMember;

beforeAll(async () => {
  viewer = await createMember();
  await createMember({ name: 'Anika Menon', jurisdiction: 'Delhi, India', practiceAreas: ['Tax'] });
  await createMember({ name: 'José Noronha', jurisdiction: 'Goa, India', practiceAreas: ['Tax', 'Property'] });
  await createMember({ name: 'Tara D’Souza', jurisdiction: 'Goa, India', practiceAreas: ['Intellectual property'] });
  for (const name of ['Kiran Advani', 'अदिति जोशी', 'K.V. Pillai', 'Devika Lal', 'Rahul Dev', 'Amal Dey']) {
    await createMember({ name });
  }
});

async function searchNames(search: object) {
  const response = await viewer.get('/members', search);
  expect(response.statusCode).toBe(200);
  return response.json().items.map(({ name }) => name);
}

it.each([
  ['ani', 'Anika Menon'],
  ['ANIKA m', 'Anika Menon'],
  ['menon, anika', 'Anika Menon'],
  ['Adv. Anika Menon', 'Anika Menon'],
  ['Sr.Adv.Menon', 'Anika Menon'],
  ['anika mennon', 'Anika Menon'],
  ['anka men', 'Anika Menon'],
  ['anika mneon', 'Anika Menon'],
  ['onika', 'Anika Menon'],
  ['jose', 'José Noronha'],
  ['JOSE\u0301', 'José Noronha'],
  ["d'souza", 'Tara D’Souza'],
  ['dsouza', 'Tara D’Souza'],
  ['adv', 'Kiran Advani'],
  ['जोशी अदि', 'अदिति जोशी'],
  ['k v pillai', 'K.V. Pillai'],
  ['tax goa', 'José Noronha'],
  ['intellectual prop', 'Tara D’Souza'],
])('matches "%s" to %s', async (query, expectedName) => {
  expect(await searchNames({ query })).toEqual([expectedName]);
});

it.each([
  [{ practiceArea: 'Property' }, ['José Noronha']],
  [{ jurisdiction: 'goa' }, ['José Noronha', 'Tara D’Souza']],
  [{ jurisdiction: 'Delhi, India', practiceArea: 'Tax' }, ['Anika Menon']],
  [{ query: 'anika', jurisdiction: 'Goa, India' }, []],
])('filters by %j', async (search, expectedNames) => {
  expect(await searchNames(search)).toEqual(expectedNames);
});

it.each(['', '%', "'", '\\', 'x:* | !(y', '＇＼', 'ŉʼ', 'z'.repeat(100)])('treats "%s" as plain text', async (text) => {
  expect(await searchNames({ query: text, jurisdiction: text })).toEqual([]);
});

it('ranks a whole word before a prefix, and a prefix before a typo', async () => {
  expect(await searchNames({ query: 'dev' })).toEqual(['Rahul Dev', 'Devika Lal', 'Amal Dey']);
});

it('ranks connections first', async () => {
  await createMember({ name: 'Bela Qureshi' });
  await insertConnection(viewer, await createMember({ name: 'Zoya Qureshi' }));

  expect(await searchNames({ query: 'qureshi' })).toEqual(['Zoya Qureshi', 'Bela Qureshi']);
});

it('lists each match once across pages', async () => {
  const names = ['Yash Sharma', 'Yash Sharma', 'Yash Sharma', 'Sharmaine Lobo', 'Uma Sarma'];
  const members = await Promise.all(names.map((name) => createMember({ name })));

  const memberIds = await listItemIds(viewer, '/members', { query: 'sharma', limit: 2 });

  expect(memberIds.sort()).toEqual(members.map(({ id }) => id).sort());
});

it('follows a change of name', async () => {
  const member = await createMember({ name: 'Charu Mathur' });

  await member.put('/profile', { ...ONBOARDING_BODY, name: 'Charu Whitcombe', headline: '' });

  expect(await searchNames({ query: 'whitcombe' })).toEqual(['Charu Whitcombe']);
  expect(await searchNames({ query: 'mathur' })).toEqual([]);
});

it.each([{ deletedAt: new Date(0) }, { suspendedAt: new Date(0) }, { onboardedAt: null }])(
  'omits a member with %j',
  async (state) => {
    await createMember({ name: 'Gautam Baruah', ...state });

    expect(await searchNames({ query: 'baruah' })).toEqual([]);
  },
);

it('finds a connection and a whole word among more prefix matches than one rank holds', async () => {
  const now = testApp.clock.getNow();
  const namesake = { name: 'Rajesh Iyer', passwordHash: '', termsAcceptedAt: now, onboardedAt: now, createdAt: now };
  await testApp.db
    .insert(users)
    .values(Array.from({ length: 400 }, (_, index) => ({ ...namesake, email: `rajesh${index}@pilcrow.example` })));
  await createMember({ name: 'Vivek Raj' });
  await insertConnection(viewer, await createMember({ name: 'Rajni Wani' }));

  expect(await searchNames({ query: 'raj', limit: 3 })).toEqual(['Rajni Wani', 'Vivek Raj', 'Rajesh Iyer']);
});
