import { exhaustAllowance } from '../../dev/seed/allowance';
import { authorKeyOf } from '../../domain/places/authorKey';
import { readUsage } from '../../functions/src/allowance';
import { db } from '../../functions/src/firebase';
import { placesOf } from '../../functions/src/places/authors';
import { deletePlace, setPlaceHidden } from '../../src/api/places.api';
import { setUsage } from '../support/assistant';
import { afterThisTest } from '../support/cleanUp';
import {
  aMember,
  placeDetails,
  publishAs,
  storedPlace,
} from '../support/places';

/** The emulator runs a few functions at a time, so a call may queue for long. */
const PATIENCE_MS = 200_000;

let author;
beforeEach(async () => {
  author = await aMember();
});

async function giveAuthorPlaces(count) {
  const [adding, removing] = [db.batch(), db.batch()];
  for (let added = 0; added < count; added += 1) {
    const place = db.collection('places').doc();
    adding.set(place, { id: place.id, authorKey: authorKeyOf(author.uid) });
    removing.delete(place);
  }
  await adding.commit();
  afterThisTest(() => removing.commit());
}

/** Gives how many places the author then has. */
async function publishAtOnce(count) {
  await Promise.allSettled(
    Array.from({ length: count }, (_, index) =>
      author.server.call(
        'publishPlace',
        placeDetails({ name: `Pitch ${index}` }),
        PATIENCE_MS,
      ),
    ),
  );
  return (await placesOf(author.uid).count().get()).data().count;
}

it(
  'stops at 500 places when 30 are published at once with 499',
  async () => {
    await giveAuthorPlaces(499);

    expect(await publishAtOnce(30)).toBe(500);
  },
  PATIENCE_MS,
);

it(
  'loses none of a burst that is within the limit',
  async () => {
    expect(await publishAtOnce(30)).toBe(30);
  },
  PATIENCE_MS,
);

it('says what the limit is', async () => {
  await giveAuthorPlaces(500);

  await expect(publishAs(author)).rejects.toThrow('up to 500 places');
});

it('counts a new place toward the day’s limit, even if it is deleted', async () => {
  await deletePlace(author.server, (await publishAs(author)).id);
  await publishAs(author);

  expect(await readUsage(author.uid, 'newPlaces')).toMatchObject({ used: 2 });
});

it('counts new places afresh each day', async () => {
  await setUsage(author, 'newPlaces', { used: 600, resetsAt: 1 });

  await publishAs(author);

  expect(await readUsage(author.uid, 'newPlaces')).toMatchObject({ used: 1 });
});

it('refuses a new place past the day’s limit', async () => {
  await exhaustAllowance(author.uid, 'newPlaces');

  await expect(publishAs(author)).rejects.toThrow('today’s 600 new places');
});

describe('past the day’s changes', () => {
  let place;
  beforeEach(async () => {
    place = await publishAs(author);
    await exhaustAllowance(author.uid, 'placeEdits');
  });

  it('refuses an edit', async () => {
    await expect(
      publishAs(author, { ...place, name: 'Tarn Ridge' }),
    ).rejects.toThrow('100 changes to places');
  });

  it('still lets the author hide the place', async () => {
    await setPlaceHidden(author.server, place.id, true);

    expect(await storedPlace(place.id)).toMatchObject({ state: 'hidden' });
  });
});
