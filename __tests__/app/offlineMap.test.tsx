import { screen, waitFor } from '@testing-library/react-native';
import { onboard, seedMember } from '../../dev/seed/member';
import { savePlace } from '../../src/stores/map/saves';
import { aPlace } from '../support/aPlace';
import { answer, openAppAs, restartApp, tap } from '../support/app';
import { anEmptyValley, hideFromMap, putOnMap } from '../support/map';
import { aPhoneAt, openMapAsMember, visitMap } from '../support/mapScreen';
import { cutConnection, relayTo } from '../support/relay';

const PIN = 'Spot: Lake Ridge';

let place;
beforeEach(async () => {
  place = aPlace({ ...(await anEmptyValley()), name: 'Lake Ridge' });
  await putOnMap(place);
});

it('shows seen places under the banner after a cold start with no signal', async () => {
  const phone = await visitMap(aPhoneAt(place));
  await screen.findByLabelText(PIN);

  phone.setSignal(false);
  restartApp(phone);
  await tap('Explore the map');

  expect(await screen.findByLabelText(PIN)).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

it('keeps a place that was saved on another phone, unopened', async () => {
  const member = await seedMember(account => {
    onboard(account);
    savePlace(account, place.id);
  });
  const phone = await openAppAs(member, aPhoneAt(place));
  const storage = phone.openStorage(`account-${member.uid}`);
  await waitFor(() =>
    expect(storage.getAllKeys()).toContain(`place/${place.id}`),
  );

  phone.setSignal(false);
  await tap('Map tab');

  expect(await screen.findByLabelText(PIN)).toBeOnTheScreen();
});

it('takes a hidden place off the map at the next contact', async () => {
  const phone = await visitMap(aPhoneAt(place));
  const pin = await screen.findByLabelText(PIN);
  phone.setSignal(false);
  await hideFromMap(place);

  phone.setSignal(true);

  await waitFor(() => expect(pin).not.toBeOnTheScreen());
});

it('disables Add place offline, and says why', async () => {
  const phone = await openMapAsMember(aPhoneAt(place));

  phone.setSignal(false);

  expect(
    await screen.findByText(/Adding a place needs a connection/),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add place' })).toBeDisabled();
});

it('offers Retry when there is a signal but no answer', async () => {
  const relay = await relayTo('firestore');
  relay.beforeRequest = cutConnection;

  await visitMap(aPhoneAt(place, { ports: relay.ports }));

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

describe('Download this area', () => {
  let phone;
  beforeEach(async () => {
    phone = await visitMap(aPhoneAt(place));
    await screen.findByLabelText(PIN);
    await tap('Offline areas');
  });

  it('shows its progress', async () => {
    phone.offlinePacks.download = (_id, _bounds, onProgress) =>
      new Promise(() => onProgress(0.4));

    await tap('Download this area');

    expect(await screen.findByText('Downloading, 40%')).toBeOnTheScreen();
  });

  it('lists the area with its size and places', async () => {
    await tap('Download this area');

    expect(await screen.findByText(/^24 MB · 1 place · /)).toBeOnTheScreen();
  });

  it('frees the pack when the area is removed', async () => {
    await tap('Download this area');

    await tap('Remove Around Lake Ridge');
    await answer(phone, 'Remove');

    expect(await screen.findByText('Take the map with you')).toBeOnTheScreen();
    expect(phone.packs.size).toBe(0);
  });
});
