import { screen } from '@testing-library/react-native';
import { openApp, tap } from '../support/app';
import { takeAllTests } from '../support/coach';
import { joinUpToAssessment } from '../support/onboarding';

it('scores a fresh account’s results as 50, 50, 50, 75 and 50, at level 3', async () => {
  openApp();
  await tap('Sign in / Create account');
  await joinUpToAssessment();

  await takeAllTests(['10', '60', '120', '2,400', '140']);

  expect(await screen.findByText('Level 3 of 5')).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      'Scores: Strength 50, Finger endurance 50, Core 50, Endurance 75, Recovery 50',
    ),
  ).toBeOnTheScreen();
});
