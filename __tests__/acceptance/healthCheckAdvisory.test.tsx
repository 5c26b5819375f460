import { screen, waitFor } from '@testing-library/react-native';
import { DEMO_PROFILE, seedMember } from '../../dev/seed/member';
import { saveProfileDetails } from '../../src/stores/profile';
import { openAppAs, tap } from '../support/app';
import { storedRecords } from '../support/backstage';
import { answerNoToEveryHealthQuestion } from '../support/onboarding';

async function answerOneYes() {
  const member = await seedMember(account =>
    saveProfileDetails(account, DEMO_PROFILE),
  );
  await openAppAs(member);
  await answerNoToEveryHealthQuestion();
  await tap('Yes');
  await tap('Continue');
  return member;
}

it('sets the status to advisory after one "yes"', async () => {
  const { uid } = await answerOneYes();

  await waitFor(async () =>
    expect(await storedRecords({ uid }, 'healthChecks')).toMatchObject([
      { status: 'advisory' },
    ]),
  );
});

it('warns before the maximal tests', async () => {
  await answerOneYes();

  expect(
    await screen.findByText('These tests are all-out efforts'),
  ).toBeOnTheScreen();
});

it('shows a banner on Home', async () => {
  await answerOneYes();

  await tap('I’ll test later');

  expect(await screen.findByText('Health advisory')).toBeOnTheScreen();
});

it('takes the banner away once the check is retaken clear', async () => {
  await answerOneYes();
  await tap('I’ll test later');

  await tap('Settings');
  await tap(/Retake the health check/);
  await answerNoToEveryHealthQuestion();
  await tap('Save answers');
  await tap('Back');

  await screen.findByText('Take your first assessment');
  expect(screen.queryByText('Health advisory')).toBeNull();
});
