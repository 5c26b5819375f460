import { act, screen } from '@testing-library/react-native';
import { seedMember } from '../../dev/seed/member';
import { openApp, restartApp, signIn, tap } from '../support/app';
import { letSecondsPass } from '../support/coach';
import { playDiscoverySession } from '../support/onboarding';

let phone;
beforeEach(async () => {
  phone = openApp();
  await act(async () => phone.setSignal(false));
  await playDiscoverySession(phone);
});

async function signInAfterRestart() {
  restartApp(phone);
  await act(async () => phone.setSignal(true));
  await tap('Sign in / Create account');
  await signIn(await seedMember());
  await tap('Progress tab');
}

it('says that the phone holds the session', async () => {
  await screen.findByText(/holds your session for a day/);

  await tap('Not now');

  expect(
    await screen.findByText('Your discovery session is waiting'),
  ).toBeOnTheScreen();
});

it('adds it to the account after a restart', async () => {
  await signInAfterRestart();

  expect(await screen.findByText('Discovery session')).toBeOnTheScreen();
});

it('lets it go after a day', async () => {
  letSecondsPass(phone, 25 * 3600);

  await signInAfterRestart();

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});
