import { expect, it } from 'vitest';
import { spendApplicationAllowance, spendPostAllowance } from '../../../src/modules/plans/allowances.js';
import { setPlan } from '../../../src/modules/plans/subscriptions.js';
import { createMember, type TestMember } from '../../support/members.js';
import { getPlanStatus } from '../../support/storage.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

/** Makes concurrent attempts at `time` and returns how many succeeded. */
async function spendAllowanceAt(
  time: string,
  member: TestMember,
  attemptCount = 1,
  spendAllowance = spendPostAllowance,
) {
  testApp.clock.setTime(time);
  const attempts = Array.from({ length: attemptCount }, () =>
    testApp.db.transaction((transaction) => spendAllowance(transaction, member.id, new Date(time))),
  );
  const refusals = (await Promise.allSettled(attempts)).filter((result) => result.status === 'rejected');
  for (const { reason } of refusals) {
    expect(reason).toMatchObject({ statusCode: 403, code: 'plan_limit_reached' });
  }
  return attemptCount - refusals.length;
}

it.each([
  ['free', 5],
  ['pro', 30],
] as const)('allows a %s member %i of 35 concurrent posts', async (plan, expectedCount) => {
  expect(await spendAllowanceAt('2030-01-10T10:00Z', await createMember({ plan }), 35)).toBe(expectedCount);
});

it.each([
  ['free', 5],
  ['pro', 50],
] as const)('allows a %s member %i of 55 concurrent applications', async (plan, expectedCount) => {
  const member = await createMember({ plan });

  expect(await spendAllowanceAt('2030-01-10T10:00Z', member, 55, spendApplicationAllowance)).toBe(expectedCount);
});

it('does not count a refused post', async () => {
  const member = await createMember();

  await spendAllowanceAt('2030-01-10T10:00Z', member, 7);

  expect((await getPlanStatus(member)).posts.used).toBe(5);
});

it.each(['Asia/Kolkata', 'Asia/Calcutta'])('resets the post counter at midnight in %s', async (timeZone) => {
  const member = await createMember({ timeZone });
  await spendAllowanceAt('2030-01-10T10:00Z', member, 5);

  expect(await spendAllowanceAt('2030-01-10T18:29:59Z', member)).toBe(0);
  expect(await spendAllowanceAt('2030-01-10T18:30:00Z', member, 6)).toBe(5);
});

it('resets the application counter at the start of the local month', async () => {
  const member = await createMember();
  await spendAllowanceAt('2030-01-10T10:00Z', member, 5, spendApplicationAllowance);

  expect(await spendAllowanceAt('2030-01-31T18:29:59Z', member, 1, spendApplicationAllowance)).toBe(0);
  expect(await spendAllowanceAt('2030-01-31T18:30:00Z', member, 1, spendApplicationAllowance)).toBe(1);
});

it('keeps the counter after a change to a time zone where it is already tomorrow', async () => {
  const member = await createMember();
  await spendAllowanceAt('2030-01-10T12:00Z', member, 5);

  await member.put('/account/time-zone', { timeZone: 'Pacific/Kiritimati' });

  expect(await spendAllowanceAt('2030-01-10T12:01Z', member)).toBe(0);
});

it('grants no second reset at the midnight of a more westerly time zone', async () => {
  const member = await createMember();
  await spendAllowanceAt('2030-01-10T12:00Z', member, 5);
  await member.put('/account/time-zone', { timeZone: 'Asia/Karachi' });
  await spendAllowanceAt('2030-01-10T18:31Z', member, 5);

  expect(await spendAllowanceAt('2030-01-10T19:01Z', member)).toBe(0);
});

it('ends a 23-hour day at local midnight', async () => {
  const member = await createMember({ timeZone: 'America/New_York' });

  await spendAllowanceAt('2030-03-10T06:00Z', member);

  expect((await getPlanStatus(member)).posts.resetsAt).toBe('2030-03-11T04:00:00.000Z');
});

it('reports the limits and reset times of a new member', async () => {
  testApp.clock.setTime('2030-01-10T10:00Z');

  expect(await getPlanStatus(await createMember())).toEqual({
    plan: 'free',
    expiresAt: null,
    maxFileBytes: 25e6,
    posts: { used: 0, limit: 5, proLimit: 30, resetsAt: '2030-01-10T18:30:00.000Z' },
    applications: { used: 0, limit: 5, proLimit: 50, resetsAt: '2030-01-31T18:30:00.000Z' },
    firms: { used: 0, limit: 1, proLimit: 5, resetsAt: null },
    storage: { used: 0, limit: 1e9, proLimit: 50e9, resetsAt: null },
    storageSplit: { fileBytes: 0, mediaBytes: 0, attachmentBytes: 0 },
  });
});

it.each([
  ['2030-01-31T23:59:59Z', 'pro'],
  ['2030-02-01T00:00:00Z', 'free'],
])('at %s, a subscription that expires on 1 February gives the %s plan', async (time, expectedPlan) => {
  const member = await createMember();
  await setPlan(testApp.db, member.email, 'pro', new Date('2030-02-01'));

  testApp.clock.setTime(time);

  expect((await getPlanStatus(member)).plan).toBe(expectedPlan);
});
