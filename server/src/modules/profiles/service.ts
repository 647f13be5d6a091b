import { eq, sql } from 'drizzle-orm';
import { buildNetworkListCondition, buildProfileDetailsCondition } from '../../authorization/profiles.js';
import type { Context } from '../../context.js';
import { buildSubquery, definePreparedQuery, viewerIdPlaceholder } from '../../db/queries.js';
import { profilePhotos } from '../../db/schema/profiles.js';
import { relationshipCounts, requestCooldowns } from '../../db/schema/relationships.js';
import { users } from '../../db/schema/users.js';
import { requireFound } from '../../utils/errors.js';
import { releaseUploads, requireOwnUpload } from '../files/attachments.js';
import { lockMember } from '../members/lock.js';
import {
  cooldownExpirySelection,
  flattenSummary,
  relatedMemberSelection,
  visibleMemberCondition,
} from '../relationships/relationship.js';
import { cancelVerification } from '../verification/revoke.js';
import type { Profile, ProfileBody } from './schemas.js';

const detailsSelection = buildSubquery<Profile['details']>(sql`
  case when ${buildProfileDetailsCondition(viewerIdPlaceholder)} then json_build_object(
    'jurisdiction', ${users.jurisdiction},
    'practiceAreas', ${users.practiceAreas},
    'reputation', ${users.reputation},
    'connectionCount', coalesce(${relationshipCounts.connectionCount}, 0),
    'followerCount', coalesce(${relationshipCounts.followerCount}, 0),
    'canViewNetwork', ${buildNetworkListCondition(viewerIdPlaceholder)},
    'qualifications', array(
      select json_build_object('id', id, 'title', title, 'institution', institution, 'year', year)
      from qualifications where user_id = ${users.id} order by year desc, id
    ),
    'experiences', array(
      select json_build_object(
        'id', id, 'position', position, 'organization', organization, 'startDate', start_date, 'endDate', end_date
      )
      from experiences where user_id = ${users.id} order by end_date desc nulls first, start_date desc, id
    )
  ) end
`);

const getProfileQuery = definePreparedQuery((db) =>
  db
    .select({
      ...relatedMemberSelection,
      details: detailsSelection,
      requestCooldownExpiresAt: sql`${cooldownExpirySelection}`.mapWith(requestCooldowns.expiresAt),
    })
    .from(users)
    .leftJoin(relationshipCounts, eq(relationshipCounts.userId, users.id))
    .where(visibleMemberCondition)
    .prepare('get_profile'),
);

export async function getProfile({ db, clock }: Context, viewerId: string, memberId: string): Promise<Profile> {
  const [row] = await getProfileQuery(db).execute({ viewerId, memberId, now: clock.getNow() });
  return flattenSummary(requireFound(row, 'Member'));
}

/** A change of name removes the verified badge and cancels a pending verification request. */
export async function updateProfile(context: Context, userId: string, body: ProfileBody): Promise<Profile> {
  await context.db.transaction(async (transaction) => {
    const { name } = await lockMember(transaction, userId);
    await transaction.update(users).set(body).where(eq(users.id, userId));
    if (body.name !== name) {
      await cancelVerification(transaction, userId);
    }
  });
  return getProfile(context, userId, userId);
}

/** An `uploadId` of null removes the photo. */
export async function setProfilePhoto(context: Context, userId: string, uploadId: string | null): Promise<void> {
  const previousPhotos = await context.db.transaction(async (transaction) => {
    await lockMember(transaction, userId);
    const deletedPhotos = await transaction.delete(profilePhotos).where(eq(profilePhotos.userId, userId)).returning();
    if (uploadId) {
      await requireOwnUpload(transaction, userId, uploadId, ['avatar']);
      await transaction.insert(profilePhotos).values({ userId, uploadId });
    }
    return deletedPhotos;
  });
  await releaseUploads(
    context,
    previousPhotos.map((photo) => photo.uploadId),
  );
}
