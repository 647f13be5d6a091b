import { eq, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { uploads } from '../../../src/db/schema/files.js';
import { signIn, signUp } from '../../support/auth.js';
import { createActiveMember } from '../../support/active-member.js';
import { createMember } from '../../support/members.js';
import { createConnectedMembers, createMessage, getUnreadCount } from '../../support/messages.js';
import { fetchPost } from '../../support/posts.js';
import { getLeaderboard, getQuestion, getReputation } from '../../support/questions.js';
import { connectSocket, waitForEvent } from '../../support/sockets.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';
import { downloadUpload, listBlobKeys } from '../../support/uploads.js';
import { runWorkers } from '../../support/workers.js';

setUpTestApp();

const deleteAccount = (member, confirmation = 'DELETE') => member.post('/account/deletion', { confirmation });

/** Reads the table list from the database, so that it covers every future table. */
async function findTablesContaining(text: string) {
  const { rows: tables } = await testApp.db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const matchingTables = [];
  for (const { tablename } of tables) {
    const { rowCount } = await testApp.db.execute(
      sql`select from ${sql.identifier(tablename)} stored_row where strpos(stored_row::text, ${text}) > 0`,
    );
    if (rowCount > 0) {
      matchingTables.push(tablename);
    }
  }
  return matchingTables;
}

it('refuses a deletion without the typed confirmation', async () => {
  expect((await deleteAccount(await createMember(), 'delete')).statusCode).toBe(400);
});

it('refuses sign-in at once', async () => {
  const member = await signUp();

  await deleteAccount(member);

  expect((await signIn(member.email)).statusCode).toBe(401);
});

it('closes an open socket at once', async () => {
  const member = await createMember();
  const disconnection = waitForEvent(await connectSocket(member.accessToken), 'disconnect');

  await deleteAccount(member);

  expect(await disconnection).toBe('io server disconnect');
});

it('notifies the open socket of a member who shares a thread', async () => {
  const { sender, recipient } = await createConnectedMembers();
  await createMessage(sender, recipient);
  const event = waitForEvent(await connectSocket(recipient.accessToken), 'relationship:changed');

  await deleteAccount(sender);

  expect(await event).toEqual({ memberId: sender.id });
});

it('frees the address at once', async () => {
  const member = await signUp();

  await deleteAccount(member);

  expect((await signUp(member.email)).userId).toEqual(expect.any(String));
});

it('lets the address register again after the purge', async () => {
  const member = await signUp();
  await deleteAccount(member);

  await runWorkers();

  expect((await signUp(member.email)).userId).toEqual(expect.any(String));
});

describe('before the purge', () => {
  let scenario;
  let colleague;

  beforeAll(async () => {
    scenario = await createActiveMember();
    colleague = scenario.colleague;
    await deleteAccount(scenario.member);
  });

  it('refuses the access token', async () => {
    expect((await scenario.member.get('/account')).statusCode).toBe(401);
  });

  it.each([
    ['members', 'member'],
    ['posts', 'post'],
    ['firms', 'firm'],
    ['questions', 'unansweredQuestion'],
  ])('answers 404 under /%s for the %s', async (collection, name) => {
    expect((await colleague.get(`/${collection}/${scenario[name].id}`)).statusCode).toBe(404);
  });

  it('answers 404 for the photo', async () => {
    expect((await downloadUpload(colleague, scenario.photoUploadId)).statusCode).toBe(404);
  });

  it('leaves the member out of search', async () => {
    expect((await colleague.get('/members', { query: scenario.member.name })).json().items).toEqual([]);
  });

  it('leaves the member out of the leaderboard', async () => {
    expect((await getLeaderboard(colleague)).entries.map(({ member }) => member.id)).toEqual([colleague.id]);
  });

  it('shows an answered question without its author', async () => {
    expect(await getQuestion(scenario.answeredQuestion, colleague)).toMatchObject({ author: null, answerCount: 1 });
  });

  it("clears the other party's unread count", async () => {
    expect(await getUnreadCount(colleague)).toBe(0);
  });
});

describe('after the purge', () => {
  let scenario;
  let colleague;
  let blobKeys;
  let tablesBeforePurge;

  beforeAll(async () => {
    scenario = await createActiveMember();
    colleague = scenario.colleague;
    blobKeys = (await testApp.db.select().from(uploads).where(eq(uploads.ownerId, scenario.member.id))).map(
      ({ id }) => id,
    );
    tablesBeforePurge = await findTablesContaining(scenario.member.id);
    await deleteAccount(scenario.member);
    await runWorkers();
  });

  it("finds the member's id in no table", async () => {
    expect(tablesBeforePurge.length).toBeGreaterThan(30);
    expect(await findTablesContaining(scenario.member.id)).toEqual([]);
  });

  it.each(['email', 'name'])("finds the member's %s in no table", async (field) => {
    expect(await findTablesContaining(scenario.member[field])).toEqual([]);
  });

  it.each(['firm', 'unansweredQuestion'])("finds the member's %s in no table", async (name) => {
    expect(await findTablesContaining(scenario[name].id)).toEqual([]);
  });

  it("finds none of the member's blobs in the store", async () => {
    expect(blobKeys.length).toBeGreaterThan(5);
    expect((await listBlobKeys()).filter((key) => blobKeys.includes(key))).toEqual([]);
  });

  it('keeps the answered question', async () => {
    expect(await getQuestion(scenario.answeredQuestion, colleague)).toMatchObject({
      author: null,
      answers: [{ score: 0, isAccepted: true }],
    });
  });

  it("removes the reputation from the member's vote and keeps that from the acceptance", async () => {
    expect(await getReputation(colleague)).toBe(15);
  });

  it("corrects the counts of a colleague's post", async () => {
    expect(await fetchPost(colleague, scenario.colleaguePost.id)).toMatchObject({ likeCount: 0, commentCount: 0 });
  });

  it('corrects the follower count of a followed firm', async () => {
    expect((await colleague.get(scenario.colleagueFirm.path)).json().followerCount).toBe(
      scenario.colleagueFirm.followerCount,
    );
  });
});
