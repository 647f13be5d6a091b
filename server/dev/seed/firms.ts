import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Context } from '../../src/context.js';
import { followFirm } from '../../src/modules/firms/followers.js';
import { addFirmMember, joinFirm, setFirmAdmin } from '../../src/modules/firms/membership.js';
import { firmBodySchema } from '../../src/modules/firms/schemas.js';
import { createFirm } from '../../src/modules/firms/service.js';
import firmRecords from './firms.json' with { type: 'json' };
import { createPastContext } from './member-records.js';
import { getSeedMemberId } from './members.js';

const firstNamesSchema = z.array(z.string()).default([]);

const seedFirmSchema = firmBodySchema.omit({ logoUploadId: true }).extend({
  creator: z.string(),
  admins: firstNamesSchema,
  members: firstNamesSchema,
  requesters: firstNamesSchema,
  invitees: firstNamesSchema,
  followers: firstNamesSchema,
});

async function seedFirm(context: Context, record: z.output<typeof seedFirmSchema>): Promise<void> {
  const { creator, admins, members, requesters, invitees, followers, ...body } = record;
  const getMemberIds = (firstNames: string[]): Promise<string[]> =>
    Promise.all(firstNames.map((firstName) => getSeedMemberId(context, firstName)));
  const creationContext = createPastContext(context, 90 * 24);
  const recentContext = createPastContext(context, 20);
  const creatorId = await getSeedMemberId(context, creator);
  const { id: firmId } = await createFirm(creationContext, creatorId, {
    ...body,
    clientId: randomUUID(),
    logoUploadId: null,
  });

  for (const memberId of await getMemberIds(members)) {
    await addFirmMember(creationContext, creatorId, { firmId, memberId });
    await joinFirm(creationContext, memberId, firmId);
  }
  for (const memberId of await getMemberIds(admins)) {
    await setFirmAdmin(creationContext, creatorId, { firmId, memberId }, true);
  }
  for (const memberId of await getMemberIds(followers)) {
    await followFirm(creationContext, memberId, firmId);
  }
  for (const memberId of await getMemberIds(requesters)) {
    await joinFirm(recentContext, memberId, firmId);
  }
  for (const memberId of await getMemberIds(invitees)) {
    await addFirmMember(recentContext, creatorId, { firmId, memberId });
  }
}

export async function seedFirms(context: Context): Promise<void> {
  for (const record of z.array(seedFirmSchema).parse(firmRecords)) {
    await seedFirm(context, record);
  }
}
