import { millisecondsInDay } from 'date-fns/constants';
import type { Instant } from '../../domain/calendar/days';
import type { Session } from '../../domain/logbook/session';
import type { KeyValueStore } from '../services/core';
import { readStored, writeStored } from '../storage/stored';
import type { Account } from './account';

export interface HeldDiscovery {
  session: Session;
  heldAt: Instant;
}

/** Keeps a visitor's session for a day, in case they can't sign up at once. */
export function holdDiscoverySession(
  phoneStorage: KeyValueStore,
  session: Session,
  now: Instant,
): void {
  writeStored(phoneStorage, 'heldDiscovery', { session, heldAt: now });
}

export function dropDiscoverySession(phoneStorage: KeyValueStore): void {
  writeStored(phoneStorage, 'heldDiscovery', undefined);
}

/** The held session joins the account that signs in. */
export function adoptDiscoverySession(
  { records, now }: Account,
  phoneStorage: KeyValueStore,
): void {
  const held = readStored(phoneStorage, 'heldDiscovery');
  if (isStillHeld(held, now())) {
    records.save('sessions', held.session);
  }
  dropDiscoverySession(phoneStorage);
}

export function isStillHeld(
  held: HeldDiscovery | undefined,
  now: Instant,
): held is HeldDiscovery {
  return held !== undefined && now - held.heldAt < millisecondsInDay;
}
