import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { Routes } from '../../context.js';

const PACKAGES_BY_PREFIX = { '/static/pdfjs/': 'pdfjs-dist', '/static/inter/': '@fontsource-variable/inter' };

/** pdf.js decodes scanned pages with WebAssembly. A PDF can neither run a script nor reach another origin. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
].join('; ');

function getPackageDirectory(packageName: string): string {
  return path.dirname(createRequire(import.meta.url).resolve(`${packageName}/package.json`));
}

/** The web pages' stylesheets and font, and the PDF viewer. None of these files holds member data. */
export const staticPageRoutes: Routes = async (app) => {
  app.addHook('onRoute', (route) => {
    route.config = { ...route.config, access: 'public' };
  });
  app.addHook('onSend', async (_request, reply) => {
    reply.header('content-security-policy', CONTENT_SECURITY_POLICY);
  });
  await app.register(fastifyStatic, {
    prefix: '/static/',
    root: fileURLToPath(new URL('../../../public', import.meta.url)),
  });
  for (const [prefix, packageName] of Object.entries(PACKAGES_BY_PREFIX)) {
    await app.register(fastifyStatic, { prefix, root: getPackageDirectory(packageName), decorateReply: false });
  }
};
