import type { Routes } from './context.js';
import { healthRoutes } from './modules/health/routes.js';

/** Served without the API prefix. */
export const rootRoutes: Routes[] = [healthRoutes];
