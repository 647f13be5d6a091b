import type { Routes } from '../../context.js';
import { noContentResponse } from '../../utils/schemas.js';
import { listFirmMembers } from './member-list.js';
import { addFirmMember, joinFirm, removeFirmMember, setFirmAdmin } from './membership.js';
import {
  firmMemberPageSchema,
  firmMemberParamsSchema,
  firmMembersQuerySchema,
  firmParamsSchema,
  membershipSchema,
} from './schemas.js';

export const firmMembershipRoutes: Routes = async (app, { context }) => {
  app.get(
    '/firms/:firmId/members',
    {
      schema: {
        operationId: 'listFirmMembers',
        params: firmParamsSchema,
        querystring: firmMembersQuerySchema,
        response: { 200: firmMemberPageSchema },
      },
    },
    (request) => listFirmMembers(context, request.userId, request.params.firmId, request.query),
  );

  app.put(
    '/firms/:firmId/membership',
    { schema: { operationId: 'joinFirm', params: firmParamsSchema, response: { 200: membershipSchema } } },
    (request) => joinFirm(context, request.userId, request.params.firmId),
  );

  app.put(
    '/firms/:firmId/members/:memberId',
    { schema: { operationId: 'addFirmMember', params: firmMemberParamsSchema, response: { 200: membershipSchema } } },
    (request) => addFirmMember(context, request.userId, request.params),
  );

  app.delete(
    '/firms/:firmId/members/:memberId',
    { schema: { operationId: 'removeFirmMember', params: firmMemberParamsSchema, response: noContentResponse } },
    (request) => removeFirmMember(context, request.userId, request.params),
  );

  app.put(
    '/firms/:firmId/admins/:memberId',
    { schema: { operationId: 'addFirmAdmin', params: firmMemberParamsSchema, response: noContentResponse } },
    (request) => setFirmAdmin(context, request.userId, request.params, true),
  );

  app.delete(
    '/firms/:firmId/admins/:memberId',
    { schema: { operationId: 'removeFirmAdmin', params: firmMemberParamsSchema, response: noContentResponse } },
    (request) => setFirmAdmin(context, request.userId, request.params, false),
  );
};
