import type { ChangeSocketOptions } from './appServices';
import type { Unsubscribe } from '../types/subscriptions';
import { computeRetryDelayMs } from '../utils/retryDelay';

/** Keeps a WebSocket open and calls `onChange` whenever the server signals that a pull is due. */
export function openChangeSocket({ baseUrl, getToken, onChange }: ChangeSocketOptions): Unsubscribe {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/sync/socket`);
    socket.onopen = () => socket.send(JSON.stringify({ token: getToken() }));
    socket.onmessage = () => {
      failureCount = 0;
      onChange();
    };
    socket.onclose = () => {
      failureCount += 1;
      reconnectTimer = setTimeout(connectSocket, computeRetryDelayMs(failureCount));
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
