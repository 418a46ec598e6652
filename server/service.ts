import type { FastifyInstance } from 'fastify';

import type { OpenMeteo } from '@/core/open-meteo/client';

import type { Settings } from './settings';
import type { SharedStore, Store } from './store/store';

export interface Context {
  settings: Settings;
  /** True when the weather comes from the built-in stand-in. */
  demo: boolean;
  /** One client for the whole backend, so that the provider's concurrency limit holds. */
  openMeteo: OpenMeteo;
  store: Store;
  /** The same store, where it is PostgreSQL. */
  sharedStore?: SharedStore;
  now: () => number;
  /** Prints a line for whoever started the backend. */
  announce: (line: string) => void;
}

export interface Service {
  /** This service's part of `/health`. If it is damaged, it throws an error that anyone may read. */
  health: () => Promise<object> | object;
}

/** Adds a service's routes to the app. It stops its own work in an `onClose` hook. */
export type StartService = (app: FastifyInstance, context: Context) => Promise<Service>;
