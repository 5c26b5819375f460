import { isNearby } from '../../domain/places/nearest';
import { db } from '../../functions/src/firebase';
import { deletePlacesOf } from '../../functions/src/places/authors';
import { placesAround } from '../support/aPlace';
import { afterThisTest } from '../support/cleanUp';
import { anEmptyValley, putOnMap } from '../support/map';
import {
  aMember,
  expectPlaceToBecome,
  placeDetails,
  publishAs,
  reportAs,
  saveAs,
} from '../support/places';
import { expectCellsToHold } from '../support/storedCells';

const CROWD = 50;
/** The emulator runs a few functions at a time, so a call may queue for long. */
const PATIENCE_MS = 300_000;

async function visiblePlacesNear(position) {
  const { docs } = await db
    .collection('places')
    .where('state', '==', 'visible')
    .get();
  return docs
    .map(place => place.data())
    .filter(place => isNearby(position, place));
}

it(
  'keeps every count and cell exact when 50 members save, report and publish at once',
  async () => {
    const members = await Promise.all(
      Array.from({ length: CROWD }, () => aMember()),
    );
    const position = await anEmptyValley();
    // With these, the cell fills and splits while the crowd is publishing.
    await putOnMap(...placesAround(position, 180, 0.2));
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
    const visible = await visiblePlacesNear(position);
    expect(visible).toHaveLength(180 + CROWD + 1);
    await expectCellsToHold(position, visible);
  },
  PATIENCE_MS,
);
