import type { Instant } from '../../domain/calendar/days';
import type { Server } from '../api/server';
import type { KeyValueStore } from '../services/core';
import type { Ledger } from './ledger';

/** The two ends of one account's sync. */
export interface Link {
  uid: string;
  server: Server;
  ledger: Ledger;
  storage: KeyValueStore;
  now: () => Instant;
  /** Aborted once the account is closed. A later reply is dropped. */
  closed: AbortSignal;
}
