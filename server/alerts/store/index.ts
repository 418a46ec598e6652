/** Every query of the alert service, by what it is about. */

import type { Database } from '../database/connection';

import { EventStore } from './events';
import { InstallStore } from './installs';
import { RunStore } from './runs';

export class AlertStore {
  readonly installs: InstallStore;
  readonly events: EventStore;
  readonly runs: RunStore;

  constructor(db: Database) {
    this.installs = new InstallStore(db);
    this.events = new EventStore(db);
    this.runs = new RunStore(db);
  }

  async purge(now: number): Promise<void> {
    for (const part of [this.events, this.installs, this.runs]) await part.purge(now);
  }
}
