import type { AxiosAdapter } from 'axios';

import type { NotificationGateway } from './notificationGateway';
import type { KeyValueStorage } from './storage/keyValueStorage';
import type { Unsubscribe } from '../types/subscriptions';

export type TokenStorage = {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
};

export type Connectivity = {
  /** Calls `listener` when the network state changes and when the app returns to the foreground. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
};

/** Coordinates the app instances that share one storage: browser tabs, or the phone's only instance. */
export type InstanceCoordinator = {
  /** Runs `task` while no other task with `lockName` runs in any instance. Not reentrant. */
  runExclusive<Result>(lockName: string, task: () => Promise<Result>): Promise<Result>;
  /** Signals the other instances' subscribers to `topic`. */
  notifyPeers(topic: string): void;
  subscribe(topic: string, listener: () => void): Unsubscribe;
};

export type ChangeSocketOptions = { baseUrl: string; getToken(): string | null; onChange(): void };

/** What the app needs from its environment. An entry point builds it and passes it to App. */
export type AppServices = {
  defaultServerUrl: string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  coordinator: InstanceCoordinator;
  notificationGateway: NotificationGateway;
  httpAdapter?: AxiosAdapter;
  openChangeSocket(options: ChangeSocketOptions): Unsubscribe;
};
