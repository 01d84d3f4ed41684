import type { Connectivity } from '@muselet/mobile/src/services/services';

/** NetInfo misses Chromium's `online` event after the developer tools' offline mode. */
export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), { signal: subscription.signal });
    }
    return () => subscription.abort();
  },
};
