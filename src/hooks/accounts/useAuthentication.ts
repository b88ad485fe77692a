import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices, useSessionStore } from '../../context/services';
import { createApiClient, type ApiClient } from '../../services/apiClient';
import type { Schemas } from '../../types/api';

type Authentication = {
  signIn(body: Schemas['SignInRequest']): Promise<void>;
  signUp(body: Schemas['SignUpRequest']): Promise<void>;
  redeemInvite(body: Schemas['RedeemInviteRequest']): Promise<void>;
  resetPassword(body: Schemas['ResetPasswordRequest']): Promise<void>;
};

export function useServerUrl(): string {
  return useStore(useSessionStore().store, (state) => state.serverUrl);
}

/** Returns a client that sends no token. */
export function useAnonymousApi(): ApiClient {
  const { httpAdapter } = useServices();
  const serverUrl = useServerUrl();
  return useMemo(() => createApiClient({ serverUrl, adapter: httpAdapter }), [serverUrl, httpAdapter]);
}

export function useAuthentication(): Authentication {
  const api = useAnonymousApi();
  const sessionStore = useSessionStore();

  async function startSession(email: string, request: Promise<Schemas['SessionResponse']>): Promise<void> {
    await sessionStore.saveSession({ ...(await request), email: email.trim().toLowerCase() });
  }

  return {
    signIn: (body) => startSession(body.email, api.sendRequest('post', '/auth/sign-in', { body })),
    signUp: (body) => startSession(body.email, api.sendRequest('post', '/auth/sign-up', { body })),
    resetPassword: (body) =>
      startSession(body.email, api.sendRequest('post', '/auth/reset-password', { body })),
    redeemInvite: (body) =>
      startSession(body.email, api.sendRequest('post', '/auth/redeem-invite', { body })),
  };
}
