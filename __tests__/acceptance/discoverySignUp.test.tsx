import { screen } from '@testing-library/react-native';
import { seedMember } from '../../dev/seed/member';
import { openApp, signIn, tap } from '../support/app';
import {
  joinUpToAssessment,
  playDiscoverySession,
} from '../support/onboarding';

async function finishDiscoveryWithNoSignal() {
  const phone = openApp();
  phone.setSignal(false);
  await playDiscoverySession(phone);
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
