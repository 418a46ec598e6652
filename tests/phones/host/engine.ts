/** A JavaScript realm with what Hermes has, and without what it lacks. */

import vm from 'node:vm';

import type { Platform } from './device';

const ERROR_LEVEL = 3;
const FRAME_MS = 16;

const REMOVE_WHAT_HERMES_LACKS = `
  delete Array.prototype.toSorted;
  delete Array.fromAsync;
  delete Object.groupBy;
  delete Map.groupBy;
  delete globalThis.WebAssembly;
  delete globalThis.console;
  const kept = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
  for (const name of Object.getOwnPropertyNames(Intl)) if (!kept.includes(name)) delete Intl[name];
`;

/** On iOS, Hermes knows a zone only by the name that Foundation lists. */
const REJECT_RENAMED_ZONES = `
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
    construct(format, [locale, options]) {
      if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Incorrect timeZone');
      return new format(locale, options);
    },
  });
`;

export type Engine = ReturnType<typeof createEngine>;

export function createEngine(platform: Platform) {
  const context = vm.createContext({});
  const run = (code: string, filename?: string) => vm.runInContext(code, context, { filename });
  const global = run('globalThis');
  const parse = run('JSON.parse');
  const faults: string[] = [];
  const warnings: string[] = [];
  const timers = new Set<number>();
  let isStopped = false;

  const report = (error: { stack?: string }) => void faults.push(error?.stack ?? String(error));

  /** Runs the app's code as a native thread would: what it throws is a fault, not ours to catch. */
  function enter(callback: () => void) {
    try {
      if (!isStopped) callback();
    } catch (error) {
      report(error);
    }
  }

  const schedule =
    (start: typeof setTimeout) =>
    (callback: (...args: unknown[]) => void, delay?: number, ...args: unknown[]) => {
      if (isStopped) return 0;
      const id = Number(start(() => enter(() => callback(...args)), delay));
      timers.add(id);
      return id;
    };
  const later = schedule(setTimeout);

  run(REMOVE_WHAT_HERMES_LACKS);
  if (platform === 'ios') run(REJECT_RENAMED_ZONES);
  Object.assign(global, {
    HermesInternal: { hasPromise: () => true, getRuntimeProperties: () => ({}) },
    TextEncoder,
    atob,
    btoa,
    setTimeout: later,
    setInterval: schedule(setInterval),
    requestAnimationFrame: (draw: (time: number) => void) =>
      later(() => draw(performance.now()), FRAME_MS),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook(message: string, level: number) {
      if (level >= ERROR_LEVEL) faults.push(message);
      else if (level === ERROR_LEVEL - 1) warnings.push(message);
    },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$handleException(error: Error) {
      report(error);
      return true;
    },
  });

  return {
    global,
    /** Exceptions and logged errors. */
    faults,
    warnings,
    run,
    enter,
    later,
    /** A copy made in the app's realm, so that its `instanceof` checks hold. */
    adopt: <Value>(value: Value): Value => parse(JSON.stringify(value)),
    stop() {
      isStopped = true;
      timers.forEach((id) => clearTimeout(id));
    },
  };
}
