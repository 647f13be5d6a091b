import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { RequestError } from '../utils/errors';
import type { ErrorBody, Session, Tokens } from './generated/api.schemas';

export const REQUEST_TIMEOUT_MS = 15_000;

interface HttpClientOptions {
  serverUrl: string;
  getSession(): Session | null;
  onTokensRefreshed(session: Session): Promise<void>;
  onSessionRevoked(): Promise<void>;
}

const axiosInstance = create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { indexes: null },
});

let options: HttpClientOptions;
let pendingRefresh: { refreshToken: string; completion: Promise<void> } | undefined;

export function configureHttpClient(newOptions: HttpClientOptions): void {
  options = newOptions;
}

/** Builds the error for a non-2xx response. A proxy's error page has no `ErrorBody`. */
export function createResponseError(status: number, body: Partial<ErrorBody> | undefined): RequestError {
  return new RequestError(
    status,
    body?.code ?? 'network_error',
    body?.message ?? `HTTP status ${status}`,
    body?.details,
  );
}

async function executeRequest<Result>(config: AxiosRequestConfig, accessToken?: string): Promise<Result> {
  const headers = {
    // Without a body, axios would send a form Content-Type, which the server refuses.
    'Content-Type': config.data === undefined ? false : 'application/json',
    Authorization: accessToken && `Bearer ${accessToken}`,
  };
  try {
    return (await axiosInstance.request<Result>({ ...config, baseURL: options.serverUrl, headers })).data;
  } catch (error) {
    if (!isAxiosError<ErrorBody>(error)) {
      throw error;
    }
    throw error.response
      ? createResponseError(error.response.status, error.response.data)
      : new RequestError(0, error.code === 'ETIMEDOUT' ? 'timeout' : 'network_error', error.message);
  }
}

async function exchangeRefreshToken({ userId, refreshToken }: Session): Promise<void> {
  const isCurrentSession = (): boolean => options.getSession()?.refreshToken === refreshToken;
  try {
    const tokens = await executeRequest<Tokens>({
      method: 'POST',
      url: '/api/v1/auth/refresh',
      data: { refreshToken },
    });
    if (isCurrentSession()) {
      await options.onTokensRefreshed({ userId, ...tokens });
    }
  } catch (error) {
    if (!(error instanceof RequestError && error.code === 'invalid_refresh_token')) {
      throw error;
    }
    if (isCurrentSession()) {
      await options.onSessionRevoked();
    }
  }
}

/** Concurrent callers share one request. */
function refreshTokens(session: Session): Promise<void> {
  if (pendingRefresh?.refreshToken !== session.refreshToken) {
    const completion = exchangeRefreshToken(session).finally(() => {
      pendingRefresh = undefined;
    });
    pendingRefresh = { refreshToken: session.refreshToken, completion };
  }
  return pendingRefresh.completion;
}

/** Runs `operation`. If it fails with code `unauthorized`, refreshes the tokens and runs it once more as the same member. */
export async function runWithAccessToken<Result>(
  operation: (accessToken: string | undefined) => Promise<Result>,
): Promise<Result> {
  const session = options.getSession();
  try {
    return await operation(session?.accessToken);
  } catch (error) {
    if (!session || !(error instanceof RequestError) || error.code !== 'unauthorized') {
      throw error;
    }
    if (options.getSession()?.accessToken === session.accessToken) {
      await refreshTokens(session);
    }
    const refreshedSession = options.getSession();
    if (refreshedSession?.userId !== session.userId) {
      throw error;
    }
    return operation(refreshedSession.accessToken);
  }
}

/** The transport of the generated API client. */
export function sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
  return runWithAccessToken((accessToken) => executeRequest<Result>(config, accessToken));
}
