import { z } from 'zod';
import type { Routes } from '../../context.js';
import { idSchema } from '../../utils/schemas.js';
import { getQuote, quoteSchema } from './quotes.js';

export const quoteRoutes: Routes = async (app, { context }) => {
  app.get(
    '/paragraphs/:paragraphId/quote',
    {
      schema: { operationId: 'getQuote', params: z.object({ paragraphId: idSchema }), response: { 200: quoteSchema } },
    },
    (request) => getQuote(context, request.userId, request.params.paragraphId),
  );
};
