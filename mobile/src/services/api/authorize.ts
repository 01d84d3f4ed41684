import { hasErrorCode, type Api } from '@muselet/domain';

interface Tokens {
  refreshToken: string;
  /** Null at start-up, since the access token is kept in memory only. */
  accessToken: string | null;
}

/** Calls `send` with a valid access token, and once more with a new one if the server refuses it. */
export type Authorize = <Result>(send: (accessToken: string) => Promise<Result>) => Promise<Result>;

/** `onSessionEnded` is called only when the server refuses the refresh token, never on a network failure. */
export function createAuthorize(api: Api, tokens: Tokens, onSessionEnded: () => void): Authorize {
  let { accessToken } = tokens;
  let pendingRefresh: Promise<string> | null = null;

  async function requestAccessToken(): Promise<string> {
    try {
      ({ accessToken } = await api.request('refreshSession', { refreshToken: tokens.refreshToken }));
      return accessToken;
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) onSessionEnded();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  function refreshAccessToken(): Promise<string> {
    pendingRefresh ??= requestAccessToken();
    return pendingRefresh;
  }

  return async (send) => {
    const token = accessToken ?? (await refreshAccessToken());
    try {
      return await send(token);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      return send(await refreshAccessToken());
    }
  };
}
