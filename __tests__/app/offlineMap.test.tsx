import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { onboard, seedMember } from '../../dev/seed/member';
import { savePlace } from '../../src/stores/map/saves';
import { aPlace, kmFrom } from '../support/aPlace';
import { answer, openAppAs, restartApp, tap } from '../support/app';
import { anEmptyValley, hideFromMap, putOnMap } from '../support/map';
import {
  aPhoneAt,
  moveMap,
  openMapAsMember,
  visitMap,
} from '../support/mapScreen';
import { uploadToPlace } from '../support/photos';
import { aMember, publishAs } from '../support/places';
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

  it('shows the outline and an estimate first', async () => {
    expect(
      await screen.findByText(/^Roughly \d+ MB of map, and 1 place\./),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Outline of the area')).toBeOnTheScreen();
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

    expect(await screen.findByText('Download this area')).toBeOnTheScreen();
    expect(phone.packs.size).toBe(0);
  });
});

it('opens all of an area from its row', async () => {
  await putOnMap(aPlace({ ...kmFrom(place, 25, 15), name: 'Corner' }));
  await visitMap(aPhoneAt(place));
  await moveMap(place, 9);
  const corner = await screen.findByLabelText('Spot: Corner');
  await tap('Offline areas');
  await tap('Download this area');
  await tap('Back');
  await moveMap(place, 13);
  await waitFor(() => expect(corner).not.toBeOnTheScreen());
  await tap('Offline areas');

  await tap(/^Around /);

  expect(await screen.findByLabelText('Spot: Corner')).toBeOnTheScreen();
});

it('says which photos an area lacks, and fetches them by itself', async () => {
  const author = await aMember();
  await uploadToPlace(author, await publishAs(author, kmFrom(place, 1)));
  const relay = await relayTo('functions');
  const stalled = [];
  relay.beforeRequest = () => new Promise((_resume, cut) => stalled.push(cut));
  await visitMap(aPhoneAt(place, { ports: relay.ports }));
  await screen.findByLabelText('2 places');
  await tap('Offline areas');

  await tap('Download this area');
  const row = await screen.findByText(/1 photo still to download/);
  relay.beforeRequest = async () => {};
  stalled.forEach(cut => cut());

  await waitFor(() => expect(row).not.toHaveTextContent(/still to download/));
});

it('opens offline an area and its place as 1.0.0 stored them', async () => {
  const sample = JSON.parse(
    readFileSync('__tests__/data/stored-1.0.0.json', 'utf8'),
  );
  const cached = sample.phone['place/<uid>-saved'];
  const { id, name, description, lat, lng } = JSON.parse(cached).place;
  const bounds = {
    south: lat - 0.1,
    west: lng - 0.1,
    north: lat + 0.1,
    east: lng + 0.1,
  };
  const area = {
    id: 'a',
    name: 'Around home',
    bounds,
    placeIds: [id],
    createdAt: 0,
    sizeBytes: 9e6,
  };
  const phone = aPhoneAt('denied');
  phone.openStorage('phone').set(`place/${id}`, cached);
  phone.openStorage('phone').set('offlineAreas', JSON.stringify([area]));
  phone.setSignal(false);
  await visitMap(phone);

  await tap('Offline areas');
  await tap(/^Around home/);
  await tap(new RegExp(`: ${name}$`));

  expect(await screen.findByText(description)).toBeOnTheScreen();
});

it('downloads a saved place’s photos over mobile data when asked', async () => {
  const author = await aMember();
  const published = await publishAs(author, kmFrom(place, 60));
  await uploadToPlace(author, published);
  await uploadToPlace(author, published);
  await openMapAsMember(aPhoneAt(place), account => {
    onboard(account);
    savePlace(account, published.id);
  });
  await tap('Saved places');

  await tap('Download 2 photos');

  await waitFor(() => expect(screen.queryByText(/^Download \d/)).toBeNull());
});
