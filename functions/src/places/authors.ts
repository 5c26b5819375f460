import { Filter, type Query, type Transaction } from 'firebase-admin/firestore';
import { authorKeyOf } from '../../../domain/places/authorKey';
import { withAuthor } from '../../../domain/places/editing';
import { isHiddenBy } from '../../../domain/places/moderation';
import { profileOf } from '../records';
import { places } from './documents';
import { changePlace, type Change } from './store';

/** Until it is upgraded, a place of release 1.0.0 holds the uid itself. */
export function placesOf(uid: string): Query {
  return places.where(
    Filter.or(
      Filter.where('authorKey', '==', authorKeyOf(uid)),
      Filter.where('authorId', '==', uid),
    ),
  );
}

export async function displayNameOf(
  uid: string,
  transaction?: Transaction,
): Promise<string | undefined> {
  const profile = await (transaction?.get(profileOf(uid)) ??
    profileOf(uid).get());
  return profile.get('displayName');
}

/** For moderators' lists. An account has no name until its profile has synced. */
export async function nameToShow(uid: string): Promise<string> {
  return (await displayNameOf(uid)) ?? 'A new member';
}

export function deletePlacesOf(uid: string): Promise<void> {
  return changePlacesOf(uid, () => undefined);
}

/** A place that its author hid is deleted, since nobody could show it again. */
export function anonymizePlacesOf(uid: string): Promise<void> {
  return changePlacesOf(uid, place =>
    place && !isHiddenBy(place, 'author')
      ? withAuthor(place, undefined)
      : undefined,
  );
}

/** One at a time, since an author's places tend to share a cell of the map. */
export async function changePlacesOf(
  uid: string,
  change: Change,
): Promise<void> {
  const authored = await placesOf(uid).select().get();
  for (const { id } of authored.docs) {
    await changePlace(id, change);
  }
}
