import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { reachMidCycle, setEvening } from '../../dev/seed/coach';
import { seedMember } from '../../dev/seed/member';
import { dayOf } from '../../domain/calendar/days';
import { formatDay } from '../../domain/calendar/format';
import { openAppAs, restartApp, tap } from '../support/app';
import { letSecondsPass, skipExercise, skipToExercise } from '../support/coach';

let phone;
beforeEach(async () => {
  phone = await openAppAs(await seedMember(reachMidCycle));
  await tap('Start workout');
  AppState.addEventListener.mockClear();
  await tap('Begin');
});

async function doSetsOfPullUps(count) {
  await skipToExercise('Pull-up');
  for (let set = 0; set < count; set += 1) {
    await tap(/^Skip( rest)?$/);
    await tap('Set done');
  }
}

async function setAppState(state) {
  await act(async () => {
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    );
    if (state === 'active') {
      phone.comeToForeground();
    }
  });
}

it('resumes at set 3 when the app is killed after set 2', async () => {
  await doSetsOfPullUps(2);

  letSecondsPass(phone, 600);
  restartApp(phone);

  expect(await screen.findByText('Set 3 of 4')).toBeOnTheScreen();
});

it('hands the end of a rest to a notification only while the phone is locked', async () => {
  await doSetsOfPullUps(1);

  await setAppState('background');
  expect(phone.notifications.pending.timers).toMatchObject([
    { title: 'Go: Pull-up' },
  ]);

  await setAppState('active');
  expect(phone.notifications.pending.timers).toEqual([]);
});

it('skips the workout, and logs nothing, when every exercise is skipped', async () => {
  await skipToExercise('Calf stretch');
  await skipExercise();

  await screen.findByText('Skipped');
  await tap('Close');
  expect(await screen.findByText('4 of 18 done')).toBeOnTheScreen();
});

it('swaps an exercise for an easier rung', async () => {
  await skipToExercise('Pull-up');

  await tap('Swap or skip this exercise');
  await tap(/Easier/);

  expect(
    await screen.findByRole('heading', { name: 'Negative pull-up' }),
  ).toBeOnTheScreen();
});

it('holds the clock while it asks "Stop here?"', async () => {
  await tap('Skip');
  await tap('Close');

  letSecondsPass(phone, 600);
  await tap('Keep going');

  expect(await screen.findByText(/^(2:00|1:\d\d)$/)).toBeOnTheScreen();
  expect(screen.getByText('Go')).toBeOnTheScreen();
});

it('holds the clock while the swap sheet is open', async () => {
  await tap('Skip');
  await tap('Swap or skip this exercise');

  letSecondsPass(phone, 600);
  await tap('Close');

  expect(await screen.findByText(/^1:\d\d$/)).toBeOnTheScreen();
});

it('dates a workout by when it was done, not when it was rated', async () => {
  setEvening(phone, 1);
  const doneOn = formatDay(dayOf(phone.now()));
  await doSetsOfPullUps(1);
  await tap('Close');
  await tap(/Save what I did/);

  setEvening(phone, 1);
  restartApp(phone);
  await tap(/^7, /);
  await tap('Finish');

  expect(await screen.findByText(`${doneOn} · Week 2 of 6`)).toBeOnTheScreen();
});

it('cues the start of a set', async () => {
  await tap('Skip');

  expect(phone.sounds.at(-1)).toBe('go');
});

it('gives no cue once muted', async () => {
  await tap('Mute cues');

  await tap('Skip');

  expect(phone.sounds).not.toContain('go');
});

it('keeps the screen awake only while it plays', async () => {
  expect(phone.isScreenKeptAwake()).toBe(true);

  await tap('Close');
  await tap('Discard this attempt');

  expect(phone.isScreenKeptAwake()).toBe(false);
});

it('renders only the dial on a tick', async () => {
  await tap('Skip');
  const heading = () =>
    screen.getByRole('heading', { name: 'March on the spot' });
  const propsBefore = heading().props;

  letSecondsPass(phone, 61);
  await screen.findByText(/^0:\d\d$/);

  expect(heading().props).toBe(propsBefore);
});

it('offers exact alarms on a phone that would deliver alerts late', async () => {
  phone.notifications.hasExactAlarms = false;

  await tap('Close');
  await tap('Discard this attempt');

  expect(
    await screen.findByRole('button', { name: 'Allow alarms' }),
  ).toBeOnTheScreen();
});
