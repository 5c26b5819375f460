import { screen, waitFor } from '@testing-library/react-native';
import { onboard, seedMember } from '../../dev/seed/member';
import { savePlace } from '../../src/stores/map/saves';
import { answer, aPhone, openAppAs, tap, type } from '../support/app';
import { storedRecords } from '../support/backstage';
import { at } from '../support/logbook';
import { aMember, publishAs, uniqueName } from '../support/places';
import { openMenuOf } from '../support/placeScreens';

async function openForm(story?) {
  const member = await seedMember(story);
  const phone = await openAppAs(member);
  await tap('Log session');
  return { member, phone };
}

async function saveAndExpectStored(member, fields) {
  await tap('Save session');
  await screen.findByLabelText('Synced');
  expect(await storedRecords(member, 'sessions')).toMatchObject([fields]);
}

async function pick(field, text) {
  await tap(field);
  await type('Picker', text);
  await tap('Done');
}

it('stores every field of a 30-hour outing', async () => {
  const { member } = await openForm();

  await tap('Run');
  await pick(/^Start:/, '18:00');
  await pick(/^Date:/, '2025-08-29');
  await type('Duration', '30:00');
  await type('Distance', '171,5');
  await type('Elevation gain', '10 000');
  await tap('10, All out');
  await type('Title', ' Round the massif ');
  await type('Notes', ' Two nights out ');
  await tap('Gallery');
  await screen.findByText('1 of 4');

  await saveAndExpectStored(member, {
    type: 'run',
    title: 'Round the massif',
    startedAt: at('2025-08-29 18:00'),
    durationMin: 1800,
    distanceKm: 171.5,
    elevationGainM: 10_000,
    rpe: 10,
    notes: 'Two nights out',
    photoIds: [expect.any(String)],
  });
});

it('reads 24:35 as minutes once the run turns out to be 5 km', async () => {
  const { member } = await openForm();

  await tap('Run');
  await type('Duration', '24:35');
  await type('Distance', '5');

  await screen.findByText('Read as 24 min 35 s.');
  await saveAndExpectStored(member, { durationMin: 25, durationSec: 1475 });
});

it('asks what 24:35 means when there is no distance', async () => {
  const { member } = await openForm();
  await type('Duration', '24:35');
  await tap('Save session');

  await tap('24 h 35');

  await saveAndExpectStored(member, { durationMin: 1475 });
});

it('asks a climb for its hardest grade, not for a distance', async () => {
  const { member } = await openForm();

  await tap('Climb');
  await tap(/^Hardest grade/);
  await tap('6b+');

  expect(screen.queryByLabelText('Distance')).not.toBeOnTheScreen();
  await saveAndExpectStored(member, { hardestGrade: '6b+' });
});

it.each([
  ['Duration', '0', /from 1 minute to 10 days/],
  ['Distance', 'abc', 'Enter a number from 0 to 1,000 km.'],
  ['Distance', '400', 'Too far for this duration.'],
])('answers %s "%s" at the field', async (label, text, message) => {
  await openForm();

  await type(label, text);
  await tap('Save session');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('takes a new session to have just ended', async () => {
  const phone = aPhone();
  phone.setClock(at('2026-06-14 17:00'));
  await openAppAs(await seedMember(), phone);
  await tap('Log session');

  await type('Duration', '8:30');

  expect(await screen.findByLabelText('Start: 08:30')).toBeOnTheScreen();
});

it('refuses 8 hours that began an hour ago at the duration', async () => {
  const phone = aPhone();
  phone.setClock(at('2026-06-14 17:00'));
  await openAppAs(await seedMember(), phone);
  await tap('Log session');

  await pick(/^Start:/, '16:00');
  await type('Duration', '8h');
  await tap('Save session');

  expect(await screen.findByText(/would end in the future/)).toBeOnTheScreen();
});

it('refuses a start in the future at its field', async () => {
  await openForm();

  await pick(/^Date:/, '2199-01-01');
  await tap('Save session');

  expect(await screen.findByText('This is in the future.')).toBeOnTheScreen();
});

it('asks before typed work is thrown away', async () => {
  const { phone } = await openForm();
  await type('Notes', 'Windy');

  await tap('Cancel');
  await answer(phone, 'Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Windy');
});

it('closes an untouched form without asking', async () => {
  await openForm();

  await tap('Cancel');

  await waitFor(() =>
    expect(screen.queryByLabelText('Notes')).not.toBeOnTheScreen(),
  );
});

describe('the linked place', () => {
  let place;

  beforeEach(async () => {
    place = await publishAs(await aMember(), { name: uniqueName() });
  });

  async function linkAndExpectStored(member) {
    await tap(new RegExp(place.name));
    await saveAndExpectStored(member, {
      placeId: place.id,
      placeName: place.name,
    });
  }

  it('comes from the saved places', async () => {
    const { member } = await openForm(account => {
      onboard(account);
      savePlace(account, place.id);
    });

    await tap(/^Place:/);

    await linkAndExpectStored(member);
  });

  it('comes from the places nearby', async () => {
    const { member, phone } = await openForm();
    phone.setLocation({ lat: place.lat, lng: place.lng, accuracyM: 10 });

    await tap(/^Place:/);
    await tap('Use my location');

    await linkAndExpectStored(member);
  });

  it('comes from “Log a session here” on Place detail', async () => {
    const member = await seedMember();
    await openMenuOf(place, member);

    await tap('Log a session here');

    await saveAndExpectStored(member, {
      placeId: place.id,
      placeName: place.name,
    });
  });

  it('comes from a search', async () => {
    const { member } = await openForm();

    await tap(/^Place:/);
    await type('Search places', place.name);

    await linkAndExpectStored(member);
  });
});
