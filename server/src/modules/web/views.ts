import { fileURLToPath } from 'node:url';
import view from '@fastify/view';
import { Eta } from 'eta';
import type { FastifyInstance } from 'fastify';

export const SEE_OTHER = 303;

/** A page needs no bearer token and is not part of the API. */
export const pageOptions = { config: { access: 'public' }, schema: { hide: true } } as const;

/** Adds `reply.viewAsync(name, data)` to the routes of `app`. It renders views/<name>.eta inside the layout. */
export async function registerViews(app: FastifyInstance): Promise<void> {
  await app.register(view, {
    engine: { eta: new Eta() },
    root: fileURLToPath(new URL('../../../views', import.meta.url)),
    layout: 'layout.eta',
    production: true,
    defaultContext: { contactEmail: app.context.settings.contactEmail },
  });
}
