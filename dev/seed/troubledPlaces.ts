import { newPlace, withAuthor } from '../../domain/places/editing';
import { withHiding } from '../../domain/places/moderation';
import type { Hider, PlaceKind } from '../../domain/places/place';
import { reports } from '../../functions/src/places/documents';
import { changePlace } from '../../functions/src/places/store';
import { recordsOf } from '../../functions/src/records';
import { DEMO_AREA } from './places';

export const LONG_NAME =
  'The sheltered ledge below the north face of the Grey Needles';

const DETAILS = {
  ...DEMO_AREA,
  description:
    'Demo data: cross the fence behind the barn, then follow the stream for ten minutes.',
  tags: ['granite'],
  difficulty: 3,
  elevationM: 2480,
};

/** A place in each state of moderation, and one of their reporters suspended. */
export async function seedTroubledPlaces(
  authorId: string,
  reporterId: string,
): Promise<void> {
  async function add(
    kind: PlaceKind,
    name: string,
    hider?: Hider,
  ): Promise<string> {
    const id = crypto.randomUUID();
    const place = withAuthor(
      newPlace({ ...DETAILS, id, kind, name }, Date.now()),
      {
        uid: authorId,
        name: 'Demo member',
      },
    );
    await changePlace(id, () =>
      hider ? withHiding(place, hider, true) : place,
    );
    return id;
  }

  const placeId = await add('bivouac', LONG_NAME);
  await reports.add({ placeId, reason: 'unsafe', reporterId });
  await reports.add({
    placeId,
    reason: 'unsafe',
    reporterId: 'demo-reporter-1',
  });
  await reports.add({
    placeId,
    reason: 'private',
    reporterId: 'demo-reporter-2',
  });
  await reports.add({
    placeId: await add('spot', 'Quarry Wall'),
    reason: 'wrong',
    formerReporterId: 'demo-reporter-3',
  });
  await add('bivouac', 'Barn Meadow', 'takedown');
  await add('session', 'Farmyard bars', 'moderator');
  await add('spot', 'Secret Slab', 'author');
  await recordsOf(reporterId, 'suspensions')
    .doc('map')
    .set({ memberId: reporterId, suspendedAt: Date.now() });
}
