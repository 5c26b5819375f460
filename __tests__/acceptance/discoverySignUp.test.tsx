import { screen } from '@testing-library/react-native';
import { seedMember } from '../../dev/seed/member';
import { openApp, signIn, tap } from '../support/app';
import { letSecondsPass, skipExercise } from '../support/coach';
import { joinUpToAssessment } from '../support/onboarding';

async function finishDiscoveryWithNoSignal() {
  const phone = openApp();
  phone.setSignal(false);
  await tap('Try a discovery session');
  await tap('Begin');
  for (const number of [1, 2, 3, 4, 5]) {
    await screen.findByText(`Exercise ${number} of 5`);
    await tap('Skip');
    letSecondsPass(phone, 10);
    await skipExercise();
  }
  await tap('3, Light');
  await tap('Finish');
  phone.setSignal(true);
}

it('puts the discovery session in the History of a new account', async () => {
  await finishDiscoveryWithNoSignal();

  await tap('Create an account');
  await joinUpToAssessment();
  await tap('I’ll test later');
  await tap('Progress tab');

  expect(await screen.findByText('Discovery session')).toBeOnTheScreen();
});

it('puts it in the History of a member who signs in', async () => {
  await finishDiscoveryWithNoSignal();

  await tap('I already have one');
  await signIn(await seedMember());
  await tap('Progress tab');

  expect(await screen.findByText('Discovery session')).toBeOnTheScreen();
});

it('keeps nothing when the visitor declines', async () => {
  await finishDiscoveryWithNoSignal();

  await tap('Not now');
  await tap('Sign in / Create account');
  await signIn(await seedMember());
  await tap('Progress tab');

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});
