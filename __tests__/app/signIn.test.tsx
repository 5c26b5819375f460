import { screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { seedMember, unusedLogin } from '../../dev/seed/member';
import { signInPersistence } from '../../src/device/signInPersistence';
import {
  aPhone,
  openApp,
  openAppAs,
  restartApp,
  tap,
  type,
} from '../support/app';
import { createAccount, fillInProfile } from '../support/onboarding';
import { cutConnection, relayTo } from '../support/relay';

it('takes a returning member to Home', async () => {
  await openAppAs(await seedMember());

  expect(await screen.findByText('Log session')).toBeOnTheScreen();
});

it('finds the account whatever the case and spacing of the email', async () => {
  const member = await seedMember();

  await openAppAs({ ...member, email: ` ${member.email.toUpperCase()} ` });

  expect(await screen.findByText('Log session')).toBeOnTheScreen();
});

it('says why a sign-in was refused', async () => {
  await openAppAs({ ...(await seedMember()), password: 'not-the-one' });

  expect(await screen.findByText(/don’t match an account/)).toBeOnTheScreen();
});

it('says when the server cannot be reached', async () => {
  const relay = await relayTo('auth');
  relay.beforeRequest = cutConnection;

  await openAppAs(unusedLogin(), aPhone({ ports: relay.ports }));

  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
});

it('does not sign in when the answer to a cancelled attempt arrives', async () => {
  const relay = await relayTo('auth');
  let letThrough;
  const held = new Promise(resolve => (letThrough = resolve));
  relay.beforeReply = () => held;
  const phone = await openAppAs(
    await seedMember(),
    aPhone({ ports: relay.ports }),
  );

  await tap('Cancel');
  letThrough();
  await waitFor(() =>
    expect(phone.firebase.trialAuth.currentUser).not.toBeNull(),
  );
  restartApp(phone);

  expect(await screen.findByText('Sign in / Create account')).toBeOnTheScreen();
  expect(phone.firebase.auth.currentUser).toBeNull();
});

it('opens on Home, offline, after a cold start with no signal', async () => {
  const phone = await openAppAs(await seedMember());
  await screen.findByText('Log session');

  phone.setSignal(false);
  restartApp(phone);

  expect(await screen.findByText('Log session')).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

it('restores the sign-in from the phone’s storage in a new process', async () => {
  const { openStorage } = aPhone();
  const options = {
    appName: 'cold-start',
    persistence: signInPersistence(openStorage('sign-in')),
  };
  const { firebase } = await openAppAs(await seedMember(), {
    ...aPhone(options),
    openStorage,
  });
  await screen.findByText('Log session');
  screen.unmount();
  await deleteApp(firebase.auth.app);
  await deleteApp(firebase.trialAuth.app);

  openApp({ ...aPhone(options), openStorage });
  await tap('Settings');
  await tap('Imperial (mi, lb)');

  expect(await screen.findByText('Your training is synced')).toBeOnTheScreen();
});

it('offers Retry, not profile setup, on a new phone that got no answer', async () => {
  const relay = await relayTo('firestore');
  relay.beforeRequest = cutConnection;

  await openAppAs(await seedMember(), aPhone({ ports: relay.ports }));

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Your profile')).toBeNull();
});

it('opens profile setup once the server says that there is no profile', async () => {
  await openAppAs(await seedMember(() => {}));

  expect(await screen.findByText('Your profile')).toBeOnTheScreen();
});

it('resumes onboarding at the step where it was left', async () => {
  const phone = openApp();
  await tap('Sign in / Create account');
  await createAccount();
  await fillInProfile();
  await screen.findByText('Step 2 of 3');

  restartApp(phone);

  expect(await screen.findByText('Step 2 of 3')).toBeOnTheScreen();
});

it('answers a password reset alike for an address with no account', async () => {
  openApp();
  await tap('Sign in / Create account');
  await type('Email', unusedLogin().email);
  await tap('Forgot your password?');

  await tap('Send the link');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});
