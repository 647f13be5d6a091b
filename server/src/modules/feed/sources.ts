import { sql } from 'drizzle-orm';
import { viewerIdPlaceholder } from '../../db/queries.js';

/** The viewer, the members they follow and their connections. */
export const feedMemberIds = sql`(
  select ${viewerIdPlaceholder}::uuid
  union select followee_id from follows where follower_id = ${viewerIdPlaceholder}
  union select peer_id from connections where user_id = ${viewerIdPlaceholder}
)`;

/** The firms that the viewer follows or administers. */
export const feedFirmIds = sql`(
  select firm_id from firm_follows where follower_id = ${viewerIdPlaceholder}
  union select firm_id from firm_members where user_id = ${viewerIdPlaceholder} and is_admin
)`;
