import { describe, expect, it } from 'vitest';
import { firmMembers } from '../../../src/db/schema/firms.js';
import { MAX_PENDING_INVITATIONS } from '../../../src/modules/firms/membership.js';
import { createFirm, createFirmAdmin, createFirmMember } from '../../support/firms.js';
import { listItemIds } from '../../support/lists.js';
import { createMember, insertBlock } from '../../support/members.js';
import { listNotificationKinds } from '../../support/notifications.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

async function createCandidate() {
  const [firm, member] = await Promise.all([createFirm(), createMember()]);
  return {
    firm,
    member,
    addMember: () => firm.admin.put(`${firm.path}/members/${member.id}`),
    joinFirm: () => member.put(`${firm.path}/membership`),
    listMemberIds: () => listItemIds(firm.admin, `${firm.path}/members`),
  };
}

describe('invitations', () => {
  it('does not list a member who was invited twice and has not accepted', async () => {
    const { firm, addMember, listMemberIds } = await createCandidate();

    await addMember();
    await addMember();

    expect(await listMemberIds()).toEqual([firm.admin.id]);
  });

  it('lists a member who accepts', async () => {
    const { member, addMember, joinFirm, listMemberIds } = await createCandidate();
    await addMember();

    await joinFirm();

    expect(await listMemberIds()).toContain(member.id);
  });

  it('notifies the invited member', async () => {
    const { member, addMember } = await createCandidate();

    await addMember();

    expect(await listNotificationKinds(member)).toEqual(['firm_invitation']);
  });

  it('deletes the notification of a withdrawn invitation', async () => {
    const { firm, member, addMember } = await createCandidate();
    await addMember();

    await firm.admin.delete(`${firm.path}/members/${member.id}`);

    expect(await listNotificationKinds(member)).toEqual([]);
  });

  it('does not find a member who blocks the admin', async () => {
    const { firm, member, addMember } = await createCandidate();
    await insertBlock(member, firm.admin);

    expect((await addMember()).statusCode).toBe(404);
  });

  it('refuses an invitation above the pending limit', async () => {
    const { firm, addMember } = await createCandidate();
    const invitees = await Promise.all(Array.from({ length: MAX_PENDING_INVITATIONS }, () => createMember()));
    const invitation = { firmId: firm.id, status: 'invited', createdAt: new Date() } as const;
    await testApp.db.insert(firmMembers).values(invitees.map(({ id }) => ({ ...invitation, userId: id })));

    expect((await addMember()).json().code).toBe('too_many_invitations');
  });
});

describe('join requests', () => {
  it('does not list a member who asked twice and has no approval', async () => {
    const { firm, joinFirm, listMemberIds } = await createCandidate();

    await joinFirm();
    await joinFirm();

    expect(await listMemberIds()).toEqual([firm.admin.id]);
  });

  it('notifies the admin', async () => {
    const { firm, joinFirm } = await createCandidate();

    await joinFirm();

    expect(await listNotificationKinds(firm.admin)).toEqual(['firm_join_request']);
  });

  it('lists an approved member', async () => {
    const { member, addMember, joinFirm, listMemberIds } = await createCandidate();
    await joinFirm();

    await addMember();

    expect(await listMemberIds()).toContain(member.id);
  });

  it('notifies an approved member', async () => {
    const { member, addMember, joinFirm } = await createCandidate();
    await joinFirm();

    await addMember();

    expect(await listNotificationKinds(member)).toEqual(['firm_joined']);
  });

  it('shows requests only to admins', async () => {
    const { firm, joinFirm } = await createCandidate();
    const colleague = await createFirmMember(firm);

    await joinFirm();

    expect((await firm.admin.get(firm.path)).json().joinRequestCount).toBe(1);
    expect((await colleague.get(firm.path)).json().joinRequestCount).toBe(0);
    expect((await colleague.get(`${firm.path}/members`, { status: 'requested' })).statusCode).toBe(403);
  });

  it("refuses a member's approval of their own request", async () => {
    const { firm, member, joinFirm } = await createCandidate();
    await joinFirm();

    expect((await member.put(`${firm.path}/members/${member.id}`)).statusCode).toBe(403);
  });
});

describe('admins', () => {
  it('does not make an invited member an admin', async () => {
    const { firm, member, addMember } = await createCandidate();
    await addMember();

    expect((await firm.admin.put(`${firm.path}/admins/${member.id}`)).statusCode).toBe(404);
  });

  it('refuses a member who makes themselves an admin', async () => {
    const firm = await createFirm();
    const member = await createFirmMember(firm);

    expect((await member.put(`${firm.path}/admins/${member.id}`)).statusCode).toBe(403);
  });

  it('refuses a member who removes a colleague', async () => {
    const firm = await createFirm();
    const [member, colleague] = await Promise.all([createFirmMember(firm), createFirmMember(firm)]);

    expect((await member.delete(`${firm.path}/members/${colleague.id}`)).statusCode).toBe(403);
  });

  it.each(['members', 'admins'])('refuses to remove the last admin from the %s', async (collection) => {
    const { admin, path } = await createFirm();

    const response = await admin.delete(`${path}/${collection}/${admin.id}`);

    expect(response.json().code).toBe('last_firm_admin');
    expect((await admin.get(path)).json().membership.isAdmin).toBe(true);
  });

  it('keeps one admin when both leave concurrently', async () => {
    const firm = await createFirm();
    const admins = [firm.admin, await createFirmAdmin(firm)];

    const responses = await Promise.all(admins.map((admin) => admin.delete(`${firm.path}/members/${admin.id}`)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([204, 409]);
  });

  it('lists an admin for another admin whom they block', async () => {
    const firm = await createFirm();
    const secondAdmin = await createFirmAdmin(firm);

    await insertBlock(secondAdmin, firm.admin);

    expect(await listItemIds(firm.admin, `${firm.path}/members`)).toContain(secondAdmin.id);
  });

  it('omits a plain membership from the firms that a member administers', async () => {
    const member = await createFirmMember(await createFirm());

    expect(await listItemIds(member, '/account/firms', { role: 'admin' })).toEqual([]);
  });
});

it('omits a blocked member from the member list and count', async () => {
  const firm = await createFirm();
  const viewer = await createMember();
  await insertBlock(await createFirmMember(firm), viewer);

  expect(await listItemIds(viewer, `${firm.path}/members`)).toEqual([firm.admin.id]);
  expect((await viewer.get(firm.path)).json().memberCount).toBe(1);
});
