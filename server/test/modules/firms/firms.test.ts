import { describe, expect, it } from 'vitest';
import { convertNameToSlug } from '../../../src/modules/firms/slug.js';
import { buildFirmBody, createFirm, createFirmAdmin, createFirmMember } from '../../support/firms.js';
import { listItemIds } from '../../support/lists.js';
import { createMember, insertBlock } from '../../support/members.js';
import { setUpTestApp } from '../../support/test-app.js';
import { createUpload, downloadUpload, listBlobKeys } from '../../support/uploads.js';

setUpTestApp();

describe('creating a firm', () => {
  it('makes the creator its admin', async () => {
    expect((await createFirm()).membership).toEqual({ status: 'active', isAdmin: true });
  });

  it.each([
    ['free', 1],
    ['pro', 5],
  ] as const)('accepts the quota of the %s plan from eight concurrent requests', async (plan, quota) => {
    const member = await createMember({ plan });

    const responses = await Promise.all(Array.from({ length: 8 }, () => member.post('/firms', buildFirmBody())));

    expect(responses.filter((response) => response.json().code === 'plan_limit_reached')).toHaveLength(8 - quota);
    expect(await listItemIds(member, '/account/firms')).toHaveLength(quota);
  });

  it('does not count a deleted firm against the quota', async () => {
    const { admin, path } = await createFirm();
    await admin.delete(path);

    expect((await admin.post('/firms', buildFirmBody())).statusCode).toBe(200);
  });

  it('does not count a firm that another member created against the quota', async () => {
    const secondAdmin = await createFirmAdmin(await createFirm());

    expect((await secondAdmin.post('/firms', buildFirmBody())).statusCode).toBe(200);
  });

  it('returns one firm for concurrent requests with the same clientId', async () => {
    const member = await createMember();
    const body = buildFirmBody();

    const responses = await Promise.all([member.post('/firms', body), member.post('/firms', body)]);

    const [firmId] = await listItemIds(member, '/account/firms');
    expect(responses.map((response) => response.json().id)).toEqual([firmId, firmId]);
  });

  it('keeps a change that is sent with a repeated clientId', async () => {
    const body = buildFirmBody();
    const { id, admin } = await createFirm(body);

    const response = await admin.post('/firms', { ...body, about: 'Tax appeals' });

    expect(response.json()).toMatchObject({ id, about: 'Tax appeals' });
  });

  it('gives concurrent firms with the same name distinct slugs', async () => {
    const firms = await Promise.all(Array.from({ length: 3 }, () => createFirm({ name: 'Rao & Rao' })));

    expect(firms.map(({ slug }) => slug).sort()).toEqual(['rao-rao', 'rao-rao-2', 'rao-rao-3']);
  });

  it.each([
    ['Iyer & Sethi, LLP', 'iyer-sethi-llp'],
    ['Société Légale', 'societe-legale'],
    ['न्याय चैंबर्स', 'न्याय-चैंबर्स'],
    ['%_', 'firm'],
  ])('converts the name %s to the slug %s', (name, expectedSlug) => {
    expect(convertNameToSlug(name)).toBe(expectedSlug);
  });

  it("refuses another member's upload as the logo", async () => {
    const { uploadId } = await createUpload(await createMember(), { purpose: 'avatar' });
    const member = await createMember();

    expect((await member.post('/firms', buildFirmBody({ logoUploadId: uploadId }))).statusCode).toBe(404);
  });
});

describe('editing a firm', () => {
  async function createFirmWithLogo() {
    const firm = await createFirm();
    const { uploadId: logoUploadId } = await createUpload(firm.admin, { purpose: 'avatar' });
    await firm.admin.put(firm.path, buildFirmBody({ logoUploadId }));
    return { ...firm, logoUploadId };
  }

  it('keeps the slug when the name changes', async () => {
    const { admin, path, slug } = await createFirm();

    const response = await admin.put(path, buildFirmBody({ name: 'Renamed' }));

    expect(response.json()).toMatchObject({ name: 'Renamed', slug });
  });

  it.each(['put', 'delete'] as const)('refuses a %s from a member who is not an admin', async (method) => {
    const firm = await createFirm();
    const member = await createFirmMember(firm);

    expect((await member[method](firm.path, buildFirmBody())).statusCode).toBe(403);
  });

  it('lets every member read the logo', async () => {
    const { logoUploadId } = await createFirmWithLogo();

    expect((await downloadUpload(await createMember(), logoUploadId)).statusCode).toBe(200);
  });

  it('lets an admin keep the logo that another admin uploaded', async () => {
    const firm = await createFirmWithLogo();
    const secondAdmin = await createFirmAdmin(firm);

    const response = await secondAdmin.put(firm.path, buildFirmBody({ logoUploadId: firm.logoUploadId }));

    expect(response.json().logoUploadId).toBe(firm.logoUploadId);
  });

  it.each(['put', 'delete'] as const)('deletes the blob of a logo that a %s removes', async (method) => {
    const firm = await createFirmWithLogo();

    await firm.admin[method](firm.path, buildFirmBody());

    expect(await listBlobKeys()).not.toContain(firm.logoUploadId);
  });
});

describe('following a firm', () => {
  it('counts concurrent follows by one member once', async () => {
    const { path } = await createFirm();
    const member = await createMember();

    await Promise.all([member.put(`${path}/follow`), member.put(`${path}/follow`)]);

    expect((await member.get(path)).json()).toMatchObject({ isFollowing: true, followerCount: 2 });
  });

  it('lowers the count after an unfollow', async () => {
    const { admin, path } = await createFirm();

    await admin.delete(`${path}/follow`);

    expect((await admin.get(path)).json()).toMatchObject({ isFollowing: false, followerCount: 0 });
  });

  it('omits blocked members from the followers', async () => {
    const { admin, path } = await createFirm();
    const viewer = await createMember();
    await viewer.put(`${path}/follow`);
    await insertBlock(admin, viewer);

    expect(await listItemIds(viewer, `${path}/followers`)).toEqual([viewer.id]);
  });
});

describe('finding firms', () => {
  it('matches word prefixes in any order', async () => {
    const { id, admin } = await createFirm({ name: 'Zacharia & Quadros' });

    expect(await listItemIds(admin, '/firms', { query: 'quad & ZACH' })).toEqual([id]);
  });

  it('matches a Devanagari name', async () => {
    const { id, admin } = await createFirm({ name: 'न्याय चैंबर्स' });

    expect(await listItemIds(admin, '/firms', { query: 'न्याय' })).toEqual([id]);
  });

  it('continues a search from nextCursor', async () => {
    const { admin } = await createFirm({ name: 'Paged Law' });
    const secondFirm = await createFirm({ name: 'Paged Law' });

    const { nextCursor } = (await admin.get('/firms', { query: 'paged', limit: 1 })).json();

    expect(await listItemIds(admin, '/firms', { query: 'paged', cursor: nextCursor })).toEqual([secondFirm.id]);
  });

  it("suggests a firm in the member's practice area first", async () => {
    const firm = await createFirm({ practiceAreas: ['Family'] });
    await (await createMember()).put(`${firm.path}/follow`);
    const viewer = await createMember({ practiceAreas: ['Family'] });

    expect((await listItemIds(viewer, '/firms/suggested'))[0]).toBe(firm.id);
  });

  it('does not suggest a followed firm', async () => {
    const firm = await createFirm({ practiceAreas: ['Labour'] });
    const viewer = await createMember({ practiceAreas: ['Labour'] });
    await viewer.put(`${firm.path}/follow`);

    expect(await listItemIds(viewer, '/firms/suggested')).not.toContain(firm.id);
  });
});
