import { useServerUrl } from './useAuthentication';
import { useServices, useSessionStore, useSyncClient } from '../../context/services';
import { createApiClient } from '../../services/apiClient';
import { ApiError } from '../../services/apiError';

/** Returns a function that signs out at once, with or without a connection. */
export function useSignOut(): () => Promise<void> {
  const client = useSyncClient();
  const sessionStore = useSessionStore();
  const serverUrl = useServerUrl();
  const { httpAdapter } = useServices();

  async function revokeToken(token: string | null): Promise<void> {
    try {
      await createApiClient({ serverUrl, adapter: httpAdapter, getToken: () => token }).sendRequest(
        'post',
        '/auth/sign-out',
      );
    } catch (error) {
      // The device has deleted the token, and the server expires a token that is no longer used.
      if (!(error instanceof ApiError)) throw error;
    }
  }

  return async () => {
    const token = client.api.getToken();
    await sessionStore.clearSession();
    await Promise.all([client.clearRecords(), revokeToken(token)]);
  };
}
