import { screen, waitFor } from '@testing-library/react-native';
import { routeFile } from '../../dev/activityFiles';
import { WITH_OBJECTIVES } from '../../dev/samplePlans';
import { DEMO_RESULTS } from '../../dev/seed/coach';
import { onboard, seedMember } from '../../dev/seed/member';
import { saveAssessment } from '../../src/stores/assessments';
import { answer, openAppAs, tap, type } from '../support/app';
import { takeAllTests } from '../support/coach';
import { openPlanOf, rateAndSave, wakeOn } from '../support/lifeWithPlan';
import { membersPhone } from '../support/phones';
import { recordsOn } from '../support/twoPhones';

const { summiteer, hurriedRunner } = WITH_OBJECTIVES;

async function pickDate(day) {
  await tap(/^Target date:/);
  await type('Picker', day);
  await tap('Done');
}

async function openObjectiveBeforeBuilding() {
  const phone = await openAppAs(
    await seedMember(account => {
      onboard(account);
      saveAssessment(account, DEMO_RESULTS);
    }),
  );
  await tap(/^Objective/);
  return phone;
}

it('is filled in with one tap in the profile, and adjusted on its own screen', async () => {
  const member = await seedMember(() => {});
  await openAppAs(member);
  await type('Display name', 'Demo member');
  await type('Birth year', '1990');
  await type('Your goal', 'A first hut tour');
  await tap('Hiking');

  await tap('Hut tour');
  await tap('Objective: 12 km, 900 m of ascent, 8 kg, 3 days in a row');
  await type('Ascent', '1,100');
  await type('Time', '2:30');
  await tap('Save');
  await tap('Continue');

  await screen.findByText('Health check');
  await waitFor(async () =>
    expect(recordsOn(await membersPhone(member)).profile).toMatchObject([
      {
        objective: { kind: 'walk', ascentM: 1100, days: 3 },
        start: { longestMin: 150 },
      },
    ]),
  );
});

it('takes its distance from a route file', async () => {
  const phone = await openObjectiveBeforeBuilding();
  await tap('Summit');

  phone.willPickFiles({ 'route.gpx': routeFile() });
  await tap(/Take it from a GPX file/);

  await waitFor(() =>
    expect(screen.getByLabelText('Distance')).not.toHaveDisplayValue('16'),
  );
});

it('says at the field what it cannot read', async () => {
  await openObjectiveBeforeBuilding();

  await type('Time', '100');
  await tap('Save');

  expect(
    await screen.findByText('Enter hours up to 24, such as 3 or 1:40.'),
  ).toBeOnTheScreen();
});

it('builds the cycle on what was changed beside the button', async () => {
  await openObjectiveBeforeBuilding();
  await tap('Route grade');
  await tap('Save');
  await tap('Yes, add a wall');

  await tap('Build my cycle');

  expect(await screen.findAllByText('Limit bouldering')).not.toHaveLength(0);
});

describe('Home', () => {
  it('counts down, and sets the longest day against what prepares the member', async () => {
    await openPlanOf(summiteer);

    expect(screen.getByText('In 12 weeks · Sun 28 Mar')).toBeOnTheScreen();
    expect(screen.getByLabelText('Longest day: 3 h of 7 h')).toBeOnTheScreen();
    expect(screen.getByText('On course')).toBeOnTheScreen();
  });

  it('says when the time is too short', async () => {
    await openPlanOf(hurriedRunner);

    expect(
      screen.getByText(/reaches 1 h 06, 300 m, which is not enough/),
    ).toBeOnTheScreen();
  });

  it('is about the objective on its days', async () => {
    await wakeOn(await openPlanOf(summiteer), '2027-03-29');

    expect(screen.getByText('Your objective · Day 2 of 2')).toBeOnTheScreen();
  });

  it('offers to log it afterwards, until it is logged', async () => {
    await wakeOn(await openPlanOf(summiteer), '2027-03-31');

    await tap('Log it');
    expect(await screen.findByLabelText('Elevation gain')).toHaveDisplayValue(
      '1400',
    );
    await rateAndSave(8);
    await tap('Home tab');

    expect(screen.queryByText('How did it go?')).toBeNull();
  });
});

it('offers to update the plan when the date changes in mid-cycle', async () => {
  const phone = await openPlanOf(hurriedRunner);
  await tap('Settings');
  await tap(/^Edit profile/);

  await pickDate('2027-08-29');
  await tap('Save profile');
  await answer(phone, 'Update my plan');
  await tap('Back');

  expect(await screen.findByText('On course')).toBeOnTheScreen();
});

it('asks for the next goal once the target has passed', async () => {
  await wakeOn(await openPlanOf(hurriedRunner), '2027-02-20');
  await tap('Start the tests');
  await takeAllTests();

  await tap('Set my next goal');
  await type('Your goal', 'An autumn race');
  await tap('Short trail race');
  await tap('Save');
  await tap('Build my next cycle');

  expect(
    await screen.findByRole('heading', { name: 'An autumn race' }),
  ).toBeOnTheScreen();
});
