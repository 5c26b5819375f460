import { act, screen } from '@testing-library/react-native';
import { seedMember } from '../../dev/seed/member';
import { aPlace, kmFrom } from '../support/aPlace';
import { answer, signIn, tap } from '../support/app';
import { anEmptyValley, hideFromMap, putOnMap } from '../support/map';
import {
  aPhoneAt,
  moveMap,
  openMapAsMember,
  visitMap,
} from '../support/mapScreen';
import { joinUpToAssessment } from '../support/onboarding';
import { expectPlaceToBecome } from '../support/places';

const PIN = 'Spot: Lake Ridge';

let valley;
let place;
beforeEach(async () => {
  valley = await anEmptyValley();
  place = aPlace({
    ...kmFrom(valley, 3, 4),
    name: 'Lake Ridge',
    elevationM: 2140,
    facts: { walkInMin: 120, easiestGrade: '5c', hardestGrade: '7a' },
  });
  await putOnMap(place);
});

it('shows the facts of a place', async () => {
  const phone = aPhoneAt(valley);
  phone.setClock(Date.parse('2027-03-21T12:00Z'));
  await visitMap(phone);

  await tap(PIN);

  for (const fact of [
    'Shared by Test author · 0 saves',
    '2,140 m',
    '2 of 5',
    '2 h',
    'Unknown',
    '5c to 7a',
    '5 km NE of you',
    /Sunset \d/,
  ]) {
    expect(await screen.findByText(fact)).toBeOnTheScreen();
  }
});

it('says whose time zone the sun’s times are in for a far place', async () => {
  await visitMap(aPhoneAt({ lat: 80, lng: -100 }));
  await screen.findByLabelText('You are here');
  await moveMap(valley, 11);

  await tap(PIN);

  expect(await screen.findByText(/your phone’s time zone/)).toBeOnTheScreen();
});

it('hands the route over to the system’s map', async () => {
  const phone = await visitMap(aPhoneAt(valley));
  await tap(PIN);

  await tap('Navigate');

  expect(phone.directions).toEqual([{ lat: place.lat, lng: place.lng }]);
});

it('says that a place is gone if it was hidden meanwhile', async () => {
  await visitMap(aPhoneAt(valley));
  await screen.findByLabelText(PIN);
  await hideFromMap(place);

  await tap(PIN);

  expect(await screen.findByText(/no longer on the map/)).toBeOnTheScreen();
});

it('shows offline the facts of a pin that was never opened', async () => {
  const phone = await visitMap(aPhoneAt(valley));
  await screen.findByLabelText(PIN);
  act(() => phone.setSignal(false));

  await tap(PIN);

  expect(
    await screen.findByText(/conditions need a connection/),
  ).toBeOnTheScreen();
  expect(screen.getByText('5c to 7a')).toBeOnTheScreen();
});

describe('Save', () => {
  it('works offline, and is counted by the server later', async () => {
    const phone = await openMapAsMember(aPhoneAt(valley));
    await tap(PIN);
    await screen.findByText(/ · 0 saves$/);
    phone.setSignal(false);

    await tap('Save');
    await screen.findByText(/ · 1 save$/);
    phone.setSignal(true);

    await expectPlaceToBecome(place, { saves: 1 });
  });

  it('can be undone', async () => {
    const phone = await openMapAsMember(aPhoneAt(valley));
    await tap(PIN);
    await tap('Save');
    await expectPlaceToBecome(place, { saves: 1 });

    await tap('Saved');
    await answer(phone, 'Remove');

    await expectPlaceToBecome(place, { saves: 0 });
  });

  it('brings a visitor back to the place, saved, once they have signed in', async () => {
    const member = await seedMember();
    await visitMap(aPhoneAt(valley));
    await tap(PIN);

    await tap('Save');
    await tap('I already have one');
    await signIn(member);

    expect(
      await screen.findByRole('button', { name: 'Saved' }),
    ).toBeOnTheScreen();
  });

  it('does so for a new member too, after onboarding', async () => {
    await visitMap(aPhoneAt(valley));
    await tap(PIN);

    await tap('Save');
    await tap('I already have one');
    await joinUpToAssessment();
    await tap('I’ll test later');

    expect(
      await screen.findByRole('button', { name: 'Saved' }),
    ).toBeOnTheScreen();
  });
});
