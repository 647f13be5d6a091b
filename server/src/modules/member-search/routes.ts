import type { Routes } from '../../context.js';
import { relatedMemberPageSchema } from '../relationships/schemas.js';
import { memberSearchQuerySchema, suggestedMemberPageSchema } from './schemas.js';
import { searchMembers } from './search.js';
import { listSuggestedMembers } from './suggestions.js';

export const memberSearchRoutes: Routes = async (app, { context }) => {
  app.get(
    '/members',
    {
      schema: {
        operationId: 'searchMembers',
        querystring: memberSearchQuerySchema,
        response: { 200: relatedMemberPageSchema },
      },
    },
    (request) => searchMembers(context, request.userId, request.query),
  );

  app.get(
    '/members/suggestions',
    { schema: { operationId: 'listSuggestedMembers', response: { 200: suggestedMemberPageSchema } } },
    (request) => listSuggestedMembers(context, request.userId),
  );
};
