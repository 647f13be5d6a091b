import { beforeEach, expect, it } from 'vitest';
import { users } from '../../../src/db/schema/users.js';
import { listItemIds } from '../../support/lists.js';
import { createMember, insertBlock, insertConnection } from '../../support/members.js';
import { sendConnectionRequest } from '../../support/relationships.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

beforeEach(async () => {
  await testApp.db.delete(users);
});

async function createMutualConnection(mutualOptions = {}) {
  const viewer = await createMember({ practiceAreas: ['Tax'] });
  const mutual = await createMember({ name: 'Leela Nair', ...mutualOptions });
  const candidate = await createMember();
  await insertConnection(viewer, mutual);
  await insertConnection(mutual, candidate);
  return { viewer, candidate };
}

it('ranks a mutual connection, then a shared practice area, then other members', async () => {
  const { viewer, candidate } = await createMutualConnection();
  const taxLawyer = await createMember({ practiceAreas: ['Family', 'Tax'] });
  const unrelatedMember = await createMember();

  const response = await viewer.get('/members/suggestions');

  expect(response.json().items).toMatchObject([
    { id: candidate.id, mutualConnectionName: 'Leela Nair' },
    { id: taxLawyer.id, sharedPracticeArea: 'Tax' },
    { id: unrelatedMember.id },
  ]);
});

it('does not reveal a hidden connection list', async () => {
  const { viewer, candidate } = await createMutualConnection({ isConnectionListVisible: false });

  const response = await viewer.get('/members/suggestions');

  expect(response.json().items).toMatchObject([{ id: candidate.id, mutualConnectionName: null }]);
});

it.each([
  ['blocked the viewer', insertBlock],
  ['sent the viewer a request', sendConnectionRequest],
])('omits a member who %s', async (_description, performAction) => {
  const { viewer, candidate } = await createMutualConnection();

  await performAction(candidate, viewer);

  expect(await listItemIds(viewer, '/members/suggestions')).toEqual([]);
});

it('omits a profile that is limited to connections', async () => {
  const viewer = await createMember();
  await createMember({ profileVisibility: 'connections' });

  expect(await listItemIds(viewer, '/members/suggestions')).toEqual([]);
});
