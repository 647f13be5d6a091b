import { expect, it } from 'vitest';
import { getLegalDocument } from '../../../src/modules/legal/documents.js';
import { setUpTestApp, testApp } from '../../support/test-app.js';

setUpTestApp();

it.each(['terms', 'privacy'] as const)('shows every section of /%s without signing in', async (documentName) => {
  const { body } = await testApp.app.inject(`/${documentName}`);

  expect(body.match(/<h2>/g)).toHaveLength(getLegalDocument(documentName, '').sections.length);
});

it.each(['site.css', 'inter/index.css', 'pdf-viewer/index.html', 'pdfjs/legacy/build/pdf.worker.min.mjs'])(
  'serves /static/%s without signing in',
  async (filePath) => {
    expect((await testApp.app.inject(`/static/${filePath}`)).statusCode).toBe(200);
  },
);
