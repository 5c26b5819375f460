import { findingsOf, type Visit } from '../../domain/places/conditions';
import type { Place } from '../../domain/places/place';
import type { Account } from './account';

/** A visit that says nothing any more is withdrawn. */
export function saveVisit({ records }: Account, visit: Visit): void {
  if (findingsOf(visit).length > 0) {
    records.save('visits', visit);
  } else {
    records.remove('visits', visit.id);
  }
}

export function blockAuthor(
  { records, now }: Account,
  { authorKey, authorName = '' }: Place,
): void {
  if (authorKey) {
    records.save('blocks', { id: authorKey, authorName, blockedAt: now() });
  }
}
