import type { Routes } from './context.js';
import { accountRoutes } from './modules/account/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { legalRoutes } from './modules/legal/routes.js';
import { postRoutes } from './modules/posts/routes.js';

/** Served under /api/v1. */
export const apiRoutes: Routes[] = [accountRoutes, authRoutes, legalRoutes, postRoutes];
