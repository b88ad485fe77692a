import { createStore } from 'zustand/vanilla';

import type { AppServices } from '../services/appServices';
import { readJson, writeJson } from '../services/storage/keyValueStorage';
import type { Member } from '../types/api';

export const SESSION_TOPIC = 'session';

const ACCOUNT_KEY = 'account';
const SERVER_URL_KEY = 'serverUrl';

type Account = { email: string; member: Member };
export type Session = Account & { token: string };

export type SessionState = {
  serverUrl: string;
  session: Session | null;
  /** The server refused the token. Local work continues, and sync waits for a new sign-in. */
  isExpired: boolean;
  /** The last session ended because an admin deactivated its member. */
  wasDeactivated: boolean;
};

/** Who is signed in on this device, and to which server. */
export class SessionStore {
  readonly store = createStore<SessionState>(() => ({
    serverUrl: '',
    session: null,
    isExpired: false,
    wasDeactivated: false,
  }));

  constructor(private readonly services: AppServices) {}

  async readStorage(): Promise<void> {
    const { storage, tokenStorage, defaultServerUrl } = this.services;
    const [account, token, serverUrl] = await Promise.all([
      readJson<Account>(storage, ACCOUNT_KEY),
      tokenStorage.getToken(),
      readJson<string>(storage, SERVER_URL_KEY),
    ]);
    const session = account && token ? { ...account, token } : null;
    this.store.setState({ serverUrl: serverUrl ?? defaultServerUrl, session, isExpired: false });
  }

  async saveSession({ token, ...account }: Session): Promise<void> {
    await this.services.tokenStorage.setToken(token);
    await writeJson(this.services.storage, ACCOUNT_KEY, account);
    this.store.setState({ wasDeactivated: false });
    await this.publishChange();
  }

  async clearSession(): Promise<void> {
    await this.services.storage.removeItems([ACCOUNT_KEY]);
    await this.services.tokenStorage.removeToken();
    await this.publishChange();
  }

  /** Only valid while signed out, because a token must never reach another server. */
  async saveServerUrl(serverUrl: string): Promise<void> {
    if (this.store.getState().session)
      throw new Error(`Cannot set serverUrl to ${serverUrl} while a session exists`);
    await writeJson(this.services.storage, SERVER_URL_KEY, serverUrl);
    await this.publishChange();
  }

  markExpired(): void {
    this.store.setState({ isExpired: true });
  }

  markDeactivated(): void {
    this.store.setState({ wasDeactivated: true });
  }

  private async publishChange(): Promise<void> {
    await this.readStorage();
    this.services.coordinator.notifyPeers(SESSION_TOPIC);
  }
}
