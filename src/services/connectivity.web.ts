import type { Connectivity } from './appServices';

const EVENT_NAMES = ['online', 'offline', 'visibilitychange'];

export const connectivity: Connectivity = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    EVENT_NAMES.forEach((name) => window.addEventListener(name, reportState));
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, reportState));
  },
};
