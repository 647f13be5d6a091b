import { AxiosError } from 'axios';
import { configureHttpClient, sendRequest } from '../../src/services/httpClient';

const EXPIRED_SESSION = { userId: 'a', accessToken: 'expired', refreshToken: 'refresh-1' };
const NEW_TOKENS = { accessToken: 'valid', refreshToken: 'refresh-2' };

const mockHandleRequest = jest.fn();
jest.mock('axios', () => ({
  ...jest.requireActual('axios'),
  create: () => ({ request: (config) => mockHandleRequest(config) }),
}));

const createUnauthorizedError = (code) =>
  new AxiosError('401', 'ERR_BAD_REQUEST', undefined, undefined, { status: 401, data: { code } });
const getAccount = () => sendRequest({ url: '/account' });
const handleRefresh = jest.fn();
let session;

beforeEach(() => {
  session = EXPIRED_SESSION;
  handleRefresh.mockResolvedValue({ data: NEW_TOKENS });
  mockHandleRequest.mockImplementation(async ({ url, headers }) => {
    if (url.endsWith('/refresh')) return handleRefresh();
    if (headers.Authorization === 'Bearer expired') throw createUnauthorizedError('unauthorized');
    return { data: 'ok' };
  });
  configureHttpClient({
    serverUrl: 'https://pilcrow.example',
    getSession: () => session,
    onTokensRefreshed: async (newSession) => void (session = newSession),
    onSessionRevoked: async () => void (session = null),
  });
});

it('shares one refresh among five requests that receive 401 together', async () => {
  const results = await Promise.all(Array.from({ length: 5 }, getAccount));

  expect(results).toEqual(Array(5).fill('ok'));
  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

it('stays signed in when the refresh response is lost', async () => {
  handleRefresh.mockRejectedValueOnce(new AxiosError('Network Error', 'ERR_NETWORK'));

  await Promise.allSettled(Array.from({ length: 5 }, getAccount));

  expect(session).toEqual(EXPIRED_SESSION);
  expect(await getAccount()).toBe('ok');
});

it('signs out when the server refuses the refresh token', async () => {
  handleRefresh.mockRejectedValue(createUnauthorizedError('invalid_refresh_token'));

  await expect(getAccount()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(session).toBeNull();
});

it('does not retry a request as a member who signed in during the refresh', async () => {
  const otherSession = { userId: 'b', accessToken: 'valid', refreshToken: 'refresh-b' };
  handleRefresh.mockImplementation(async () => {
    session = otherSession;
    return { data: NEW_TOKENS };
  });

  await expect(getAccount()).rejects.toMatchObject({ code: 'unauthorized' });

  expect(session).toBe(otherSession);
});

it('reports a timeout with its own code', async () => {
  mockHandleRequest.mockRejectedValue(new AxiosError('timeout', 'ETIMEDOUT'));

  await expect(getAccount()).rejects.toMatchObject({ status: 0, code: 'timeout' });
});
