import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import type { SignedInMember } from '../../context/services';
import type { AppServices } from '../../services/appServices';
import { SESSION_TOPIC, type SessionStore } from '../../store/sessionStore';
import { SyncClient } from '../../sync/syncClient';
import { useAsyncValue, type AsyncValue } from '../useAsyncValue';

/** Opens the signed-in member's storage and syncs it until they sign out. The value is null when signed out. */
export function useSessionLifecycle(
  services: AppServices,
  sessionStore: SessionStore,
): AsyncValue<SignedInMember | null> {
  const userId = useStore(sessionStore.store, (state) => state.session?.member.userId);

  const openSession = useCallback(async () => {
    const { session } = sessionStore.store.getState();
    if (!userId || !session) return null;
    const client = new SyncClient(services, sessionStore, { userId, orgId: session.member.orgId });
    await client.replica.openStorage();
    return { client, email: session.email, member: session.member };
  }, [services, sessionStore, userId]);
  const signedInMember = useAsyncValue(openSession);
  const client = signedInMember.value?.client;

  useEffect(() => {
    client?.startSyncing();
    return () => client?.stopSyncing();
  }, [client]);

  useEffect(
    () => services.coordinator.subscribe(SESSION_TOPIC, () => void sessionStore.readStorage()),
    [services, sessionStore],
  );

  return signedInMember;
}
