import { createStore, type StoreApi } from 'zustand';
import type { Fetch } from '../../src/services/apiRequest';

interface NetworkConditions {
  delaySec: number;
  isOffline: boolean;
  /** Answers every request that has a bearer token with 401. */
  isRefusingToken: boolean;
  /** Answers every request with 503. */
  isRefusingRequests: boolean;
}

export interface SimulatedNetwork {
  store: StoreApi<NetworkConditions>;
  fetchResponse: Fetch;
}

function delayRequest(
  delaySec: number,
  signal: RequestInit['signal'],
): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delaySec * 1000);
    signal?.addEventListener('abort', () => reject(new Error('Aborted')));
  });
}

/** Wraps `fetch` in the conditions that the dev panel sets. */
export function createSimulatedNetwork(): SimulatedNetwork {
  const store = createStore<NetworkConditions>(() => ({
    delaySec: 0,
    isOffline: false,
    isRefusingToken: false,
    isRefusingRequests: false,
  }));
  return {
    store,
    async fetchResponse(url, options) {
      const conditions = store.getState();
      if (conditions.isOffline) {
        throw new TypeError('Network request failed');
      }
      if (conditions.delaySec > 0) {
        await delayRequest(conditions.delaySec, options.signal);
      }
      if (conditions.isRefusingRequests) {
        return new Response(new ArrayBuffer(0), { status: 503 });
      }
      const hasToken = new Headers(options.headers).has('authorization');
      if (conditions.isRefusingToken && hasToken) {
        return new Response(new ArrayBuffer(0), { status: 401 });
      }
      return fetch(url, options);
    },
  };
}
