import { screen } from '@testing-library/react-native';
import { WITH_OBJECTIVES } from '../../dev/samplePlans';
import { answer, tap } from '../support/app';
import { logOuting, openPlanOf, wakeOn } from '../support/lifeWithPlan';

let phone;

beforeEach(async () => {
  phone = await openPlanOf(WITH_OBJECTIVES.ultraRunner);
});

async function logMountainDay(reply) {
  await wakeOn(phone, '2027-01-09', 20);
  await logOuting('Hike', '6h', 9);
  const question = await answer(phone, reply);
  await tap('Plan tab');
  return question;
}

it('counts a saved outing as the workout that it fits, in one tap', async () => {
  const question = await logMountainDay('Count it');

  expect(question.title).toBe('Count it as Saturday’s long run?');
  expect(
    await screen.findByText('Sat 9 Jan · counted from your hike'),
  ).toBeOnTheScreen();
});

it('gives the outing back to the member when the count is undone', async () => {
  await logMountainDay('Count it');

  await tap(/counted from your hike/);
  await tap('Don’t count it');
  await tap('Close');

  expect(await screen.findByText('Your own')).toBeOnTheScreen();
});

it('eases the workout after a hard outing, until the member undoes that', async () => {
  await logMountainDay('Count it');
  await screen.findByText('Monday was made easy');

  await tap('Keep it as planned');

  expect(screen.queryByText('Monday was made easy')).toBeNull();
});

it('offers an outing that was kept separate under “I did this”', async () => {
  await logMountainDay('Keep it separate');

  await tap(/Sat 9 Jan · \d+ min/);
  await tap('I did this');
  await tap(/^Hike on Saturday/);

  expect(await screen.findByText('Counted from your hike')).toBeOnTheScreen();
});

it('moves a workout to another day', async () => {
  await tap('Start workout');

  await tap('Move to another day');
  await tap('Tomorrow');

  expect(await screen.findByText('Tomorrow · Week 1 of 12')).toBeOnTheScreen();
});
