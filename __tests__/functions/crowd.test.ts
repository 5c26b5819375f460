import { geohashForLocation } from 'geofire-common';
import { cellsIn, totalOf } from '../../domain/places/mapCells';
import { db } from '../../functions/src/firebase';
import { deletePlacesOf } from '../../functions/src/places/authors';
import { afterThisTest } from '../support/cleanUp';
import {
  aMember,
  expectPlaceToBecome,
  placeDetails,
  publishAs,
  reportAs,
  saveAs,
  somewhereRemote,
} from '../support/places';

const CROWD = 50;
/** The emulator runs a few functions at a time, so a call may queue for long. */
const PATIENCE_MS = 300_000;

async function placesCountedAt({ lat, lng }) {
  const cell = await db
    .doc(`mapCells/${geohashForLocation([lat, lng], 5)}`)
    .get();
  return totalOf(cellsIn(cell.data()));
}

it(
  'keeps every count exact when 50 members save, report and publish at once',
  async () => {
    const members = await Promise.all(
      Array.from({ length: CROWD }, () => aMember()),
    );
    const position = somewhereRemote();
    const loved = await publishAs(members[0], { ...position, name: 'Loved' });
    const disputed = await publishAs(members[0], {
      ...position,
      name: 'Disputed',
    });
    afterThisTest(() => deletePlacesOf(members[0].uid));

    const [reports] = await Promise.all([
      // The rules refuse those that arrive once the place is hidden.
      Promise.allSettled(members.map(member => reportAs(member, disputed))),
      ...members.map(member => saveAs(member, loved)),
      ...members.map(({ server }, index) =>
        server.call(
          'publishPlace',
          placeDetails({ ...position, name: `Pitch ${index}` }),
          PATIENCE_MS,
        ),
      ),
    ]);

    const accepted = reports.filter(({ status }) => status === 'fulfilled');
    await expectPlaceToBecome(loved, { saves: CROWD });
    await expectPlaceToBecome(disputed, {
      state: 'hidden',
      reportCount: accepted.length,
    });
    expect(await placesCountedAt(position)).toBe(CROWD + 1);
  },
  PATIENCE_MS,
);
