import type { Routes } from '../../context.js';
import { getLegalDocument, legalDocumentNameSchema } from '../legal/documents.js';
import { pageOptions, registerViews } from './views.js';

export const legalPageRoutes: Routes = async (app, { context }) => {
  await registerViews(app);
  for (const documentName of legalDocumentNameSchema.options) {
    app.get(`/${documentName}`, pageOptions, (_request, reply) =>
      reply.viewAsync('legal-document', getLegalDocument(documentName, context.settings.contactEmail)),
    );
  }
};
