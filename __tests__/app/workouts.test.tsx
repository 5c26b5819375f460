import { fireEvent, screen } from '@testing-library/react-native';
import { climbForAWeek, startRunning } from '../../dev/seed/athletes';
import { setEvening, startCycle } from '../../dev/seed/coach';
import { seedMember } from '../../dev/seed/member';
import { JOINT_QUESTION } from '../../domain/profile/healthCheck';
import { openAppAs, restartApp, tap, type } from '../support/app';
import { letSecondsPass, skipToExercise, stopAndRate } from '../support/coach';
import { answerNoToEveryHealthQuestion } from '../support/onboarding';

async function openFirst(story, title) {
  const phone = await openAppAs(await seedMember(story));
  await tap('Plan tab');
  fireEvent.press((await screen.findAllByRole('button', { name: title }))[0]);
  return phone;
}

async function openTodays(story) {
  const phone = await openAppAs(await seedMember(story));
  await tap('Start workout');
  return phone;
}

describe('max hangs, a week after hanging with 6 kg', () => {
  let phone;
  beforeEach(async () => {
    phone = await openTodays(climbForAWeek);
  });

  async function hangFor(seconds) {
    await tap('Begin');
    await skipToExercise('Max hang');
    await tap('Skip');
    letSecondsPass(phone, seconds);
  }

  it('say that the load follows from last time', async () => {
    expect(
      await screen.findByText(/on 20 mm, \+7 kg.*\s1 kg more, because/),
    ).toBeOnTheScreen();
  });

  it('show last time during the rest', async () => {
    await hangFor(10);

    expect(
      await screen.findByText('Last time: 4 × 10 s on 20 mm, +6 kg'),
    ).toBeOnTheScreen();
  });

  it('end with the corrected set beside the plan, as a new best', async () => {
    await hangFor(10);
    await tap('Added: more');
    await tap('Edge: less');

    await stopAndRate(8);

    expect(
      await screen.findByText(
        /Planned: 4 × 10 s on 20 mm, \+7 kg\sDone: 10 s on 19 mm, \+8 kg/,
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText('New best: max hang')).toBeOnTheScreen();
  });
});

describe('a run in the player', () => {
  let phone;
  beforeEach(async () => {
    phone = await openFirst(startRunning, /Grip and easy run/);
    await tap('Begin');
    await skipToExercise('Easy run');
  });

  async function runHalfAnHour() {
    await tap('Skip');
    letSecondsPass(phone, 1800);
    await tap('End set');
    await tap('Close');
    await tap(/Save what I did/);
  }

  it('is rated against its own aim', async () => {
    await runHalfAnHour();

    expect(
      await screen.findByText('The aim was effort 4 to 5'),
    ).toBeOnTheScreen();
  });

  it('is in History under Run, with its distance and ascent', async () => {
    await runHalfAnHour();
    await type('Distance', '5,2');
    await type('Ascent', '120');
    await tap(/^4, /);
    await tap('Finish');

    await tap('Back to training');
    await tap('Progress tab');
    await type('Search your sessions', 'running');

    expect(await screen.findByText(/5.2 km.*120 m/)).toBeOnTheScreen();
  });

  it('is asked about if the app was closed at "Get ready" until the next day', async () => {
    setEvening(phone, 1);
    restartApp(phone);

    await screen.findByText('Did you run?');
    await tap('No, I didn’t');
    await tap('Close');

    await screen.findByText('Stop here?');
    expect(screen.queryByText('Save what I did')).toBeNull();
  });
});

it('logs a long day afterwards, with no timer', async () => {
  await openFirst(startRunning, /^Long run/);

  await screen.findByRole('button', { name: 'I did this' });
  expect(screen.queryByRole('button', { name: 'Begin' })).toBeNull();
});

it('fits a workout into 20 minutes', async () => {
  await openTodays(startCycle);

  await tap('Less time');
  await tap('I have 20 minutes');

  expect(
    await screen.findByText(/^(1[5-9]|20) min · \d+ exercises/),
  ).toBeOnTheScreen();
});

describe('a swap before starting', () => {
  async function swapHangsAndOpenNextWeeks(span) {
    await openTodays(startCycle);
    await tap(/^Bar hang/);
    await tap(span);
    await tap(/Easier/);
    await screen.findByText('Feet-assisted hang');
    await tap('Close');
    await tap('Plan tab');
    await tap(/^Grip and/);
  }

  it('for this workout leaves the later ones', async () => {
    await swapHangsAndOpenNextWeeks('This workout');

    expect(await screen.findByText('Bar hang')).toBeOnTheScreen();
  });

  it('from now on changes the later ones', async () => {
    await swapHangsAndOpenNextWeeks('From now on');

    expect(await screen.findByText('Feet-assisted hang')).toBeOnTheScreen();
  });
});

it('goes easy on fingers when asked', async () => {
  await openTodays(startCycle);

  await tap('Go easy on…');
  await tap('Fingers');
  await tap('Save');

  expect(await screen.findByText('Finger glides')).toBeOnTheScreen();
});

it('leads from the health check’s joint question to going easy', async () => {
  await openAppAs(await seedMember(startCycle));
  await tap('Settings');
  await tap(/health check/i);
  await answerNoToEveryHealthQuestion();

  fireEvent.press(
    screen.getAllByRole('radio', { name: 'Yes' })[JOINT_QUESTION],
  );
  await tap('Knees');
  await tap('Save answers');

  await tap('Back');
  await tap('Start workout');
  expect(await screen.findByText('Easy on knees')).toBeOnTheScreen();
});
