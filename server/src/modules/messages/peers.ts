import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { threadMembers } from '../../db/schema/messages.js';

/** Makes everyone who shares a thread with `memberId` reload it, after a deletion, suspension or restoration. */
export async function emitAvailabilityChange({ db, realtime }: Context, memberId: string): Promise<void> {
  const peers = await db
    .select({ id: threadMembers.userId })
    .from(threadMembers)
    .where(eq(threadMembers.peerId, memberId));
  for (const { id } of peers) {
    realtime.emitToUser(id, 'relationship:changed', { memberId });
  }
}
