/** The phone's network. It reaches the test's backend, and nothing else. */

import { BUILT_IN_BACKEND } from '../../../../scripts/phone-bundles';
import type { Engine } from '../engine';

import { Emitter } from './emitter';
import type { System } from './system';

export type Send = (address: string, init?: RequestInit) => Promise<Response>;

export function createNetwork(engine: Engine, system: System, backendUrl: string): Send {
  return async (address, init) => {
    const url = new URL(address.replace(BUILT_IN_BACKEND, backendUrl));
    if (url.origin !== backendUrl) {
      engine.faults.push(`A request for another host: ${url.origin}`);
      throw new Error('Host unreachable');
    }
    system.requests.push(url);
    return system.intercept(url, init) ?? fetch(url, init);
  };
}

/** The native half of Expo's `fetch`. */
export function fetchModule(send: Send) {
  const replies = new WeakMap<object, Response>();

  class NativeResponse extends Emitter {
    get status() {
      return replies.get(this).status;
    }
    get _rawHeaders() {
      return [...replies.get(this).headers];
    }
    text() {
      return replies.get(this).text();
    }
  }

  class NativeRequest {
    #stop = new AbortController();

    constructor(private response: NativeResponse) {}

    start(url: string, { method, headers }: RequestInit, body: Uint8Array | null) {
      const { signal } = this.#stop;
      return new Promise((resolve, reject) => {
        signal.addEventListener('abort', () => reject(signal.reason));
        send(url, { method, headers, body: body && Buffer.from(body), signal })
          .then((reply) => resolve(replies.set(this.response, reply)))
          .catch(reject);
      });
    }

    cancel() {
      this.#stop.abort();
    }
  }

  return { NativeResponse, NativeRequest };
}
