import { z } from 'zod';
import type { Routes } from '../../context.js';
import { getLegalDocument, legalDocumentNameSchema, legalDocumentSchema } from './documents.js';

export const legalRoutes: Routes = async (app, { context }) => {
  app.get(
    '/legal/:documentName',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getLegalDocument',
        params: z.object({ documentName: legalDocumentNameSchema }),
        response: { 200: legalDocumentSchema },
      },
    },
    async (request) => getLegalDocument(request.params.documentName, context.settings.contactEmail),
  );
};
