import type { Routes } from '../../context.js';
import { pageQuerySchema } from '../../utils/pagination.js';
import { noContentResponse } from '../../utils/schemas.js';
import { memberParamsSchema } from '../members/params.js';
import { blockMember, unblockMember } from './blocks.js';
import {
  acceptConnectionRequest,
  declineConnectionRequest,
  removeConnection,
  sendConnectionRequest,
  withdrawConnectionRequest,
} from './connections.js';
import { followMember, unfollowMember } from './follows.js';
import {
  listBlockedMembers,
  listConnections,
  listFollowedMembers,
  listFollowers,
  listReceivedRequests,
  listSentRequests,
} from './lists.js';
import { getRelationship } from './relationship.js';
import { relatedMemberPageSchema, relationshipSchema } from './schemas.js';

const PROFILE_LISTS = [
  ['/members/:memberId/connections', 'listConnections', listConnections],
  ['/members/:memberId/followers', 'listFollowers', listFollowers],
  ['/members/:memberId/following', 'listFollowedMembers', listFollowedMembers],
] as const;

const OWN_LISTS = [
  ['/connection-requests/received', 'listReceivedRequests', listReceivedRequests],
  ['/connection-requests/sent', 'listSentRequests', listSentRequests],
  ['/blocks', 'listBlockedMembers', listBlockedMembers],
] as const;

/** Each is idempotent and answers with the resulting relationship. */
const RELATIONSHIP_CHANGES = [
  ['PUT', '/follows/:memberId', 'followMember', followMember],
  ['DELETE', '/follows/:memberId', 'unfollowMember', unfollowMember],
  ['PUT', '/connection-requests/sent/:memberId', 'sendConnectionRequest', sendConnectionRequest],
  ['DELETE', '/connection-requests/sent/:memberId', 'withdrawConnectionRequest', withdrawConnectionRequest],
  ['DELETE', '/connection-requests/received/:memberId', 'declineConnectionRequest', declineConnectionRequest],
  ['PUT', '/connections/:memberId', 'acceptConnectionRequest', acceptConnectionRequest],
  ['DELETE', '/connections/:memberId', 'removeConnection', removeConnection],
] as const;

export const relationshipRoutes: Routes = async (app, { context }) => {
  const listSchema = { querystring: pageQuerySchema, response: { 200: relatedMemberPageSchema } };

  for (const [url, operationId, listMembers] of PROFILE_LISTS) {
    app.get(url, { schema: { operationId, params: memberParamsSchema, ...listSchema } }, (request) =>
      listMembers(context, request.userId, request.params.memberId, request.query),
    );
  }

  for (const [url, operationId, listMembers] of OWN_LISTS) {
    app.get(url, { schema: { operationId, ...listSchema } }, (request) =>
      listMembers(context, request.userId, request.userId, request.query),
    );
  }

  for (const [method, url, operationId, changeRelationship] of RELATIONSHIP_CHANGES) {
    app.route({
      method,
      url,
      schema: { operationId, params: memberParamsSchema, response: { 200: relationshipSchema } },
      async handler({ userId, params }) {
        await changeRelationship(context, userId, params.memberId);
        return getRelationship(context, userId, params.memberId);
      },
    });
  }

  app.put(
    '/blocks/:memberId',
    { schema: { operationId: 'blockMember', params: memberParamsSchema, response: noContentResponse } },
    (request) => blockMember(context, request.userId, request.params.memberId),
  );

  app.delete(
    '/blocks/:memberId',
    { schema: { operationId: 'unblockMember', params: memberParamsSchema, response: noContentResponse } },
    (request) => unblockMember(context, request.userId, request.params.memberId),
  );
};
