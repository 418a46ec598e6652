type Listener = (...args: any[]) => void;

/** The base class that Expo's native side gives every module and shared object. */
export class Emitter {
  #listeners = new Map<string, Set<Listener>>();

  addListener(name: string, listener: Listener) {
    this.#listeners.set(name, (this.#listeners.get(name) ?? new Set()).add(listener));
    return { remove: () => this.removeListener(name, listener) };
  }

  removeListener(name: string, listener: Listener) {
    this.#listeners.get(name)?.delete(listener);
  }

  removeAllListeners(name: string) {
    this.#listeners.delete(name);
  }

  emit(name: string, ...args: unknown[]) {
    for (const listener of this.#listeners.get(name) ?? []) listener(...args);
  }
}
