import { screen } from '@testing-library/react-native';
import { setEvening, startCycle } from '../../dev/seed/coach';
import { seedMember } from '../../dev/seed/member';
import { answer, openAppAs, restartApp, tap, type } from '../support/app';
import { letSecondsPass, takeAllTests } from '../support/coach';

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

it('keeps a stopped stopwatch’s time, and offers on Home to carry on', async () => {
  const phone = await reachTheHang();
  await tap('Start the stopwatch');
  letSecondsPass(phone, 5 + 100);
  await screen.findByText(/^1:\d\d$/);
  await tap('Stop');

  await tap('Close');
  await tap(/Carry on with your assessment/);

  expect(await screen.findByLabelText('Hang time')).toHaveDisplayValue(
    /^1\d\d$/,
  );
});

it('keeps a result that was only typed when the app is killed', async () => {
  const phone = await reachTheHang();
  await type('Hang time', '42');

  restartApp(phone);
  await tap(/Carry on with your assessment/);

  expect(await screen.findByLabelText('Hang time')).toHaveDisplayValue('42');
});

it('scores what was taken when the other tests are left out', async () => {
  await reachTheHang();

  for (const position of [2, 3, 4, 5]) {
    await screen.findByText(`Test ${position} of 5`);
    await tap('Leave this test out');
  }

  expect(
    await screen.findByText('Provisional, from 1 of the 5 tests'),
  ).toBeOnTheScreen();
});

it('says before an early retest that it won’t complete the cycle', async () => {
  await openAppAs(await seedMember(startCycle));

  await tap('Plan tab');
  await tap('Details');
  await tap('Take the tests again');

  expect(
    await screen.findByText('Testing now won’t complete your cycle'),
  ).toBeOnTheScreen();
});

describe('100 pull-ups typed for 10', () => {
  let phone;
  beforeEach(async () => {
    phone = await openAppAs(await seedMember());
    await tap('Start the tests');
    await takeAllTests(['100', '60', '120', '2,400', '140']);
    await tap('Correct or delete');
  });

  it('can be corrected', async () => {
    await type('Pull-ups', '10');
    await tap('Save');

    expect(await screen.findByText('Level 3 of 5')).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    await tap('Delete this assessment');
    await answer(phone, 'Delete');

    expect(
      await screen.findByText('Take your first assessment'),
    ).toBeOnTheScreen();
  });
});
