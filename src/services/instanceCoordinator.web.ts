import type { InstanceCoordinator } from './appServices';

export function createInstanceCoordinator(): InstanceCoordinator {
  const channel = new BroadcastChannel('tappet');
  return {
    runExclusive: async (lockName, task) => navigator.locks.request(lockName, task),
    notifyPeers: (topic) => channel.postMessage(topic),
    subscribe(topic, listener) {
      const handleMessage = (event: MessageEvent): void => {
        if (event.data === topic) listener();
      };
      channel.addEventListener('message', handleMessage);
      return () => channel.removeEventListener('message', handleMessage);
    },
  };
}
