import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { CreateFirmBody, Firm } from '../../src/modules/firms/schemas.js';
import { createMember, type MemberOptions } from './members.js';

export function buildFirmBody(overrides: Partial<CreateFirmBody> = {}): CreateFirmBody {
  return {
    clientId: randomUUID(),
    name: 'Test Chambers',
    location: 'Kochi',
    about: '',
    practiceAreas: ['Tax'],
    logoUploadId: null,
    ...overrides,
  };
}

/** A firm and its only admin, who is a new member. */
export async function createFirm(overrides: Partial<CreateFirmBody> = {}) {
  const admin = await createMember();
  const response = await admin.post('/firms', buildFirmBody(overrides));
  expect(response.statusCode).toBe(200);
  const firm = response.json<Firm>();
  return { ...firm, admin, path: `/firms/${firm.id}` };
}

export type TestFirm = Awaited<ReturnType<typeof createFirm>>;

export async function createFirmMember(firm: TestFirm, options?: MemberOptions) {
  const member = await createMember(options);
  await firm.admin.put(`${firm.path}/members/${member.id}`);
  await member.put(`${firm.path}/membership`);
  return member;
}

export async function createFirmAdmin(firm: TestFirm, options?: MemberOptions) {
  const member = await createFirmMember(firm, options);
  await firm.admin.put(`${firm.path}/admins/${member.id}`);
  return member;
}
