import { screen, waitFor } from '@testing-library/react-native';
import {
  DEMO_RESULTS,
  playWorkouts,
  setEvening,
  startCycle,
} from '../../dev/seed/coach';
import { seedMember } from '../../dev/seed/member';
import { saveAssessment } from '../../src/stores/assessments';
import { answer, openApp, openAppAs, restartApp, tap } from '../support/app';
import { storedRecords } from '../support/backstage';
import { playAndRate, takeAllTests } from '../support/coach';
import { joinUpToAssessment } from '../support/onboarding';
import { membersPhone } from '../support/phones';
import { recordsOn } from '../support/twoPhones';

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

describe('a retest', () => {
  /** Gives the records of a member who did this with a new cycle, and then took the tests. */
  async function afterRetest(train) {
    const member = await seedMember(async (account, phone) => {
      await account.sync.run();
      startCycle(account, phone);
      train(account, phone);
      saveAssessment(account, DEMO_RESULTS);
    });
    return recordsOn(await membersPhone(member));
  }

  it('a day early, with only a missed workout left, completes the cycle and earns the badge', async () => {
    const { cycles, badges } = await afterRetest((account, phone) => {
      setEvening(phone, 1);
      playWorkouts(account, phone, Array(17).fill(7));
      setEvening(phone, 2);
    });

    expect(cycles).toMatchObject([{ state: 'completed' }]);
    expect(badges.map(({ id }) => id)).toContain('cycleCompleted');
  });

  it('on the date, with no workout done, earns no badge', async () => {
    const { badges } = await afterRetest((_, phone) => setEvening(phone, 42));

    expect(badges).toEqual([]);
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

  it('shows no planned day on Home while it is paused', async () => {
    await tap('Cycle options');
    await tap(/Pause cycle/);

    await tap('Home tab');

    expect(screen.getByLabelText('This week: no workouts')).toBeOnTheScreen();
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

    expect(await screen.findByText(/In: .*with a pack/)).toBeOnTheScreen();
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
