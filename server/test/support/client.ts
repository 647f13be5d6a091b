import type { InjectOptions } from 'fastify';
import { testApp } from './test-app.js';

/** Sends requests to paths under /api/v1. */
export function createClient(accessToken?: string) {
  const headers = accessToken ? { authorization: `Bearer ${accessToken}` } : {};
  const sendRequest = (path: string, options: InjectOptions) =>
    testApp.app.inject({ url: `/api/v1${path}`, headers, ...options });
  return {
    get: (path: string, query = {}) => sendRequest(path, { method: 'GET', query }),
    post: (path: string, payload?: object) => sendRequest(path, { method: 'POST', payload }),
    put: (path: string, payload?: object) => sendRequest(path, { method: 'PUT', payload }),
    patch: (path: string, payload?: object) => sendRequest(path, { method: 'PATCH', payload }),
    delete: (path: string, payload?: object) => sendRequest(path, { method: 'DELETE', payload }),
  };
}

export const signedOutClient = createClient();
