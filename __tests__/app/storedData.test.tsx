import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { DEMO_FIREBASE } from '../../dev/emulators/connection';
import { seedMember } from '../../dev/seed/member';
import { formatTime } from '../../domain/calendar/format';
import { fetchPhoto } from '../../src/api/photos.api';
import { aPhone, openAppAs, restartApp, tap } from '../support/app';
import { FIRESTORE_EMULATOR } from '../support/backstage';
import { upgradeOntoMap } from '../support/map';
import { membersPhone } from '../support/phones';
import { searchFor } from '../support/search';

// What release 1.0.0 stored for a made-up member. Never edit the sample: if a
// format changes, migrate it in the app and add a sample for the new release.
let member, sample;
beforeEach(async () => {
  member = await seedMember(() => {});
  sample = JSON.parse(
    readFileSync('__tests__/data/stored-1.0.0.json', 'utf8').replaceAll(
      '<uid>',
      member.uid,
    ),
  );
});

async function openFromPhone() {
  const phone = await openAppAs(member);
  await screen.findByText('Your profile');
  phone.setSignal(false);
  phone.setClock(sample.takenAt);
  const storage = phone.openStorage(`account-${member.uid}`);
  storage.clearAll();
  Object.entries(sample.phone).forEach(([key, value]) =>
    storage.set(key, value),
  );
  restartApp(phone);
  return phone;
}

async function openPastTheWorkout() {
  await openFromPhone();
  await tap('Close');
  await tap('Discard this attempt');
  await tap('Close');
}

async function fillFirestore() {
  const documents = `projects/${DEMO_FIREBASE.projectId}/databases/(default)/documents`;
  const writes = Object.entries(sample.firestore).map(([path, fields]) => ({
    update: { name: `${documents}/${path}`, fields },
  }));
  await fetch(`${FIRESTORE_EMULATOR}/v1/${documents}:commit`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ writes }),
  });
  await upgradeOntoMap(`${member.uid}-place`, `${member.uid}-saved`);
}

async function openFromFirestore() {
  await fillFirestore();
  const phone = aPhone();
  phone.setClock(sample.takenAt);
  await openAppAs(member, phone);
}

describe.each([
  ['on the phone', openPastTheWorkout],
  ['in Firestore', openFromFirestore],
])('what 1.0.0 stored %s', (_where, open) => {
  it.each([
    ['the plan', ['Plan tab'], 'Eased to 90%'],
    [
      'the assessment',
      ['Plan tab', 'Details', /Latest result/],
      'Level 3 of 5',
    ],
    [
      'what a workout held',
      ['Progress tab', /Pull and mountain legs/],
      'High step-up',
    ],
    ['the summary', ['Progress tab', 'Summaries'], /stand-in/i],
    [
      'the conversation',
      ['Assistant', 'Earlier conversations', /How long should I rest/],
      /stand-in/i,
    ],
    ['the profile', ['Settings'], 'Sample member'],
  ])('shows %s', async (_what, taps, text) => {
    await open();

    for (const name of taps) {
      await tap(name);
    }

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

describe('from the phone', () => {
  it('a workout in progress resumes', async () => {
    await openFromPhone();

    expect(await screen.findByText(/^Exercise 2 of/)).toBeOnTheScreen();
  });

  it('reminders keep their time', async () => {
    const phone = await openFromPhone();

    await waitFor(() =>
      expect(formatTime(phone.notifications.pending.reminders[0].at)).toBe(
        '07:30',
      ),
    );
  });

  it('a session that was never sent is still waiting', async () => {
    await openPastTheWorkout();

    await tap('Settings');

    expect(await screen.findByText('1 record to sync')).toBeOnTheScreen();
  });

  it('a saved place is found offline', async () => {
    await openPastTheWorkout();

    await searchFor('lake');

    expect(await screen.findByText('Lake Ridge')).toBeOnTheScreen();
  });
});

describe('from Firestore', () => {
  it('a place opens', async () => {
    await openFromFirestore();

    await tap('Settings');
    await tap('My places');
    await tap(/Lake Ridge/);

    expect(
      await screen.findByText('A flat shelf out of the wind.'),
    ).toBeOnTheScreen();
  });

  it.each(['place', 'session'])('a %s’s photo is served', async kind => {
    await fillFirestore();
    const { server } = await membersPhone(member);

    const jpeg = await fetchPhoto(
      server,
      `${member.uid}-${kind}-photo`,
      'full',
    );

    expect([...jpeg.slice(0, 2)]).toEqual([0xff, 0xd8]);
  });

  it('its records can be edited', async () => {
    await fillFirestore();
    const { records, sync } = (await membersPhone(member)).account;

    const { profile, cycles, sessions, workouts } = records.lists.getState();
    records.save('profile', { ...profile[0], units: 'imperial' });
    records.save('cycles', { ...cycles[0], equipment: [] });
    records.save(
      'sessions',
      ...sessions.map(each => ({ ...each, notes: 'Edited' })),
    );
    records.save(
      'workouts',
      ...workouts.map(each => ({ ...each, title: 'Edited' })),
    );

    expect(await sync.run()).toEqual({ unsent: 0 });
  });
});
