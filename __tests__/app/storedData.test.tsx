import { screen, waitFor } from '@testing-library/react-native';
import { formatTime } from '../../domain/calendar/format';
import { fetchPhoto } from '../../src/api/photos.api';
import { tap } from '../support/app';
import { membersPhone } from '../support/phones';
import { searchFor } from '../support/search';
import {
  aSampleOf,
  fillFirestore,
  openFromFirestore,
  openFromPhone,
  openPastTheWorkout,
} from '../support/storedSample';

let member, sample;
beforeEach(async () => {
  sample = await aSampleOf('1.0.0');
  member = sample.member;
});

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
    await open(sample);

    for (const name of taps) {
      await tap(name);
    }

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

describe('from the phone', () => {
  it('a workout in progress resumes', async () => {
    await openFromPhone(sample);

    expect(await screen.findByText(/^Exercise 2 of/)).toBeOnTheScreen();
  });

  it('reminders keep their time', async () => {
    const phone = await openFromPhone(sample);

    await waitFor(() =>
      expect(formatTime(phone.notifications.pending.reminders[0].at)).toBe(
        '07:30',
      ),
    );
  });

  it('a session that was never sent is still waiting', async () => {
    await openPastTheWorkout(sample);

    await tap('Settings');

    expect(await screen.findByText('1 record to sync')).toBeOnTheScreen();
  });

  it('a saved place is found offline', async () => {
    await openPastTheWorkout(sample);

    await searchFor('lake');

    expect(await screen.findByText('Lake Ridge')).toBeOnTheScreen();
  });
});

describe('from Firestore', () => {
  it('a place opens', async () => {
    await openFromFirestore(sample);

    await tap('Settings');
    await tap('My places');
    await tap(/Lake Ridge/);

    expect(
      await screen.findByText('A flat shelf out of the wind.'),
    ).toBeOnTheScreen();
  });

  it.each(['place', 'session'])('a %s’s photo is served', async kind => {
    await fillFirestore(sample);
    const { server } = await membersPhone(member);

    const jpeg = await fetchPhoto(
      server,
      `${member.uid}-${kind}-photo`,
      'full',
    );

    expect([...jpeg.slice(0, 2)]).toEqual([0xff, 0xd8]);
  });

  it('its records can be edited', async () => {
    await fillFirestore(sample);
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
