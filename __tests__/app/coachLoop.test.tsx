import { screen, waitFor } from '@testing-library/react-native';
import { setEvening, startCycle } from '../../dev/seed/coach';
import { seedMember } from '../../dev/seed/member';
import {
  answer,
  openApp,
  openAppAs,
  restartApp,
  tap,
  type,
} from '../support/app';
import { storedRecords } from '../support/backstage';
import { letSecondsPass, playAndRate, takeAllTests } from '../support/coach';
import { joinUpToAssessment } from '../support/onboarding';

async function cycleStates(uid) {
  return (await storedRecords({ uid }, 'cycles'))
    .map(({ state }) => state)
    .sort();
}

it('goes from Welcome to a second cycle with no signal, then catches up', async () => {
  const phone = openApp();
  await tap('Sign in / Create account');
  await joinUpToAssessment();
  phone.setSignal(false);

  await takeAllTests();
  await tap('Build my cycle');
  await tap('Home tab');
  await tap('See the workout');
  await playAndRate(phone, 7);
  setEvening(phone, 43);
  restartApp(phone);
  await tap('Start the tests');
  await takeAllTests(['14', '80', '2:40', '2 600', '125']);
  await tap('Build my next cycle');
  phone.setSignal(true);

  const { uid } = phone.firebase.auth.currentUser;
  await waitFor(async () =>
    expect(await cycleStates(uid)).toEqual(['active', 'completed']),
  );
});

describe('the assessment', () => {
  async function reachTheHang() {
    const phone = await openAppAs(await seedMember());
    await tap('Start the tests');
    await tap(/^Full/);
    await type('Pull-ups', '7');
    await tap('Next test');
    return phone;
  }

  it('resumes where it was left, with its results', async () => {
    restartApp(await reachTheHang());

    await tap('Start the tests');
    await screen.findByText('Test 2 of 5');
    await tap('Previous');

    expect(await screen.findByLabelText('Pull-ups')).toHaveDisplayValue('7');
  });

  it('starts afresh once its results are over a week old', async () => {
    const phone = await reachTheHang();

    setEvening(phone, 8);
    restartApp(phone);
    await tap('Start the tests');
    await tap(/^Full/);

    expect(await screen.findByLabelText('Pull-ups')).toHaveDisplayValue('');
  });

  it('fills in the stopwatch’s time', async () => {
    const phone = await reachTheHang();

    await tap('Start the stopwatch');
    letSecondsPass(phone, 5 + 100);
    await screen.findByText(/^1:\d\d$/);
    await tap('Stop');

    expect(screen.getByLabelText('Hang time')).toHaveDisplayValue(/^1\d\d$/);
  });

  it('gives the range at a field that cannot be read', async () => {
    await reachTheHang();

    await type('Hang time', '1e9');
    await tap('Next test');

    expect(
      await screen.findByText('Enter a whole number from 0 to 900 s.'),
    ).toBeOnTheScreen();
  });
});

describe('an open cycle', () => {
  let member, phone;
  beforeEach(async () => {
    member = await seedMember(startCycle);
    phone = await openAppAs(member);
    await tap('Plan tab');
  });

  it('can be paused and resumed', async () => {
    await tap('Cycle options');
    await tap(/Pause cycle/);
    await screen.findByText('Paused');

    await tap('Resume cycle');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  it('can be abandoned, after a question', async () => {
    await tap('Cycle options');
    await tap('Abandon cycle');
    await answer(phone, 'Abandon');

    expect(await screen.findByText('Abandoned')).toBeOnTheScreen();
  });

  it('is abandoned, not completed, by an early assessment and a new cycle', async () => {
    await tap('Details');
    await tap('Take the tests again');
    await takeAllTests();
    await tap('Build my next cycle');
    await answer(phone, 'Start a new one');

    await waitFor(async () =>
      expect(await cycleStates(member.uid)).toEqual(['abandoned', 'active']),
    );
  });

  it('shows what a change of equipment did', async () => {
    await tap('Details');
    await tap(/^Equipment/);
    await tap('Backpack');
    await tap('Save');

    expect(
      await screen.findByText(/In: .*uphill with a pack/),
    ).toBeOnTheScreen();
  });

  it('offers on Home to shift after two missed workouts', async () => {
    setEvening(phone, 3);
    restartApp(phone);

    await tap('Shift plan');
    await tap('Plan tab');

    expect(await screen.findByText('Plan shifted')).toBeOnTheScreen();
    expect(screen.queryByText('Missed')).toBeNull();
  });
});
