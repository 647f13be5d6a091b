import type { Routes } from './context.js';
import { accountPageRoutes } from './modules/account-page/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { legalPageRoutes } from './modules/web/legal-routes.js';
import { staticPageRoutes } from './modules/web/routes.js';

/** Served without the API prefix. */
export const rootRoutes: Routes[] = [accountPageRoutes, healthRoutes, legalPageRoutes, staticPageRoutes];
