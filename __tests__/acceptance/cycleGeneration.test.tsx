import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_RESULTS } from '../../dev/seed/coach';
import { onboard, seedMember } from '../../dev/seed/member';
import { saveAssessment } from '../../src/stores/assessments';
import { currentPlan } from '../../src/stores/plan';
import { openAppAs, tap } from '../support/app';
import { storedRecords } from '../support/backstage';
import { membersPhone } from '../support/phones';
import { secondsOfWork, weekOf } from '../support/plans';

async function buildMyCycle() {
  const member = await seedMember(account => {
    onboard(account);
    saveAssessment(account, DEMO_RESULTS);
  });
  await openAppAs(member);
  await tap('Build my cycle');
  return member;
}

it('shows six weeks, with the fourth at 70% volume', async () => {
  await buildMyCycle();

  expect(
    await screen.findByLabelText(
      'Weekly volume: 90%, 95%, 100%, 70%, 100%, 105%',
    ),
  ).toBeOnTheScreen();
});

it('makes 18 workouts, and those of week 4 hold 70% of the work', async () => {
  const member = await buildMyCycle();

  expect(await screen.findAllByText(/^\w{3} \d+ \w+ · \d+ min/)).toHaveLength(
    18,
  );
  await waitFor(async () =>
    expect(await storedRecords(member, 'cycles')).toHaveLength(1),
  );
  const plan = currentPlan((await membersPhone(member)).account);
  const share = secondsOfWork(weekOf(plan, 4)) / secondsOfWork(weekOf(plan, 3));
  expect(Math.abs(share - 0.7)).toBeLessThanOrEqual(0.03);
});
