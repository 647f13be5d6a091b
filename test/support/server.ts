import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

/** Receives every HTTP request and returns its response body. By default a request stays pending. */
export const handleRequest = jest.fn((_request: InternalAxiosRequestConfig) => new Promise<unknown>(() => {}));

axios.defaults.adapter = async (config) => ({
  config,
  data: await handleRequest(config),
  status: 200,
  statusText: 'OK',
  headers: {},
});

/** Keys are paths under /api/v1. The access token `expired` receives 401, and other requests stay pending. */
export function stubResponses(bodiesByPath: Record<string, unknown>) {
  handleRequest.mockImplementation(async (config) => {
    const path = config.url.replace('/api/v1', '');
    if (config.headers.Authorization === 'Bearer expired') {
      const response = { config, status: 401, statusText: '', headers: {}, data: { code: 'unauthorized' } };
      throw new AxiosError('401', 'ERR_BAD_REQUEST', config, undefined, response);
    }
    return bodiesByPath[path] ?? new Promise(() => {});
  });
}
