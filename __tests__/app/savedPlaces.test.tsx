import { act, screen } from '@testing-library/react-native';
import { onboard } from '../../dev/seed/member';
import { savePlace } from '../../src/stores/map/saves';
import { aPlace } from '../support/aPlace';
import { restartApp, tap } from '../support/app';
import {
  anEmptyValley,
  changeOnMap,
  deleteFromMap,
  hideFromMap,
  putOnMap,
} from '../support/map';
import { aPhoneAt, openMapAsMember } from '../support/mapScreen';

const GONE = /It was hidden or deleted/;

let place, phone;
beforeEach(async () => {
  place = aPlace({
    ...(await anEmptyValley()),
    kind: 'bivouac',
    name: 'Lake Ridge',
    facts: { water: 'allYear' },
  });
  await putOnMap(place);
  phone = await openMapAsMember(aPhoneAt(place), account => {
    onboard(account);
    savePlace(account, place.id);
  });
  await tap('Saved places');
  await screen.findByText(/Water all year/);
});

async function learnThatItIsGone() {
  act(phone.comeToForeground);
  await screen.findByText(GONE);
}

it('still names a deleted place, and says that it is gone, after an offline restart', async () => {
  await deleteFromMap(place);
  await learnThatItIsGone();

  phone.setSignal(false);
  restartApp(phone);
  await tap('Map tab');
  await tap('Saved places');

  expect(await screen.findByText(GONE)).toBeOnTheScreen();
  expect(screen.getByText('Lake Ridge')).toBeOnTheScreen();
});

it('lists a hidden place again once it is restored', async () => {
  await hideFromMap(place);
  await learnThatItIsGone();

  await changeOnMap(place, { state: 'visible' });
  act(phone.comeToForeground);

  expect(await screen.findByText(/Water all year/)).toBeOnTheScreen();
});

it('lets the member remove a place that is gone', async () => {
  await hideFromMap(place);
  await learnThatItIsGone();

  await tap('Remove Lake Ridge');

  expect(await screen.findByText('No saved places yet')).toBeOnTheScreen();
});
