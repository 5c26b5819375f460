import { act, screen } from '@testing-library/react-native';
import { startCycle } from '../../dev/seed/coach';
import { onboard, seedMember } from '../../dev/seed/member';
import { aPhone, openAppAs, restartApp, tap } from '../support/app';
import { aConsentingMember, logRun, setUsage } from '../support/assistant';
import { cutConnection, relayTo } from '../support/relay';

const SUMMARY = /You logged 1 session in 50 min/;

function aRunner() {
  return aConsentingMember(account => logRun(account));
}

async function generateOn(phone) {
  await openAppAs(await aRunner(), phone);
  await tap(/No summary yet/);
  await tap('Generate summary');
  await screen.findByText('Regenerate');
  return phone;
}

it('asks for consent before the first summary', async () => {
  const member = await seedMember(account => {
    onboard(account);
    logRun(account);
  });
  await openAppAs(member);
  await tap(/No summary yet/);
  await tap('Generate summary');

  await tap('I agree');

  expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
});

it('shows the latest summary on Home, also offline', async () => {
  const phone = await generateOn(aPhone());
  act(() => phone.setSignal(false));

  restartApp(phone);

  expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
});

it('is disabled offline, and says why', async () => {
  const phone = await generateOn(aPhone());

  act(() => phone.setSignal(false));

  expect(screen.getByText(/summaries need a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Regenerate')).toBeDisabled();
});

it('keeps the old text when a regeneration fails', async () => {
  const relay = await relayTo('functions');
  await generateOn(aPhone({ ports: relay.ports }));
  relay.beforeRequest = cutConnection;

  await tap('Regenerate');

  await screen.findByText(/can’t be reached/);
  expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
});

it('offers no request for a cycle without a session', async () => {
  await openAppAs(await aConsentingMember(startCycle));
  await tap(/No summary yet/);

  await tap('Cycles');

  expect(await screen.findByText(/nothing to sum up/)).toBeOnTheScreen();
  expect(screen.queryByText('Generate summary')).toBeNull();
});

it('is disabled at the daily limit, and says until when', async () => {
  const member = await aRunner();
  await setUsage(member, 'summaries', { used: 10 });
  await openAppAs(member);

  await tap(/No summary yet/);

  expect(await screen.findByText(/The limit resets/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Generate summary')).toBeDisabled();
});
