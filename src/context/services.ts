import { createContext, useContext, type Context } from 'react';

import type { AppServices } from '../services/appServices';
import type { SessionStore } from '../store/sessionStore';
import type { SyncClient } from '../sync/syncClient';
import type { Member } from '../types/api';

/** `member` is the record from sign-in, which stands in until the first pull. */
export type SignedInMember = { client: SyncClient; email: string; member: Member };

export const ServicesContext = createContext<AppServices | null>(null);
export const SessionStoreContext = createContext<SessionStore | null>(null);
export const SignedInMemberContext = createContext<SignedInMember | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionStoreContext, 'SessionStoreContext');
}

export function useSignedInMember(): SignedInMember {
  return useRequiredContext(SignedInMemberContext, 'SignedInMemberContext');
}

export function useSyncClient(): SyncClient {
  return useSignedInMember().client;
}
