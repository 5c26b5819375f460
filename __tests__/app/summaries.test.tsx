import { act, screen } from '@testing-library/react-native';
import { startCycle } from '../../dev/seed/coach';
import { onboard, seedMember } from '../../dev/seed/member';
import { weekPeriod } from '../../domain/assistant/periods';
import { dayOf, mondayOf } from '../../domain/calendar/days';
import { readStored } from '../../src/storage/stored';
import { generateSummary, pullSummaries } from '../../src/stores/summaries';
import { answer, aPhone, openAppAs, restartApp, tap } from '../support/app';
import { aConsentingMember, logRun, setUsage } from '../support/assistant';
import { membersPhone } from '../support/phones';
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

describe('once the session that it counted is deleted', () => {
  let otherPhone;
  let phone;
  beforeEach(async () => {
    const member = await aConsentingMember(account =>
      logRun(account, { id: 'run' }),
    );
    otherPhone = await membersPhone(member);
    const { account } = otherPhone;
    await generateSummary(account, weekPeriod(mondayOf(dayOf(Date.now()))));
    account.records.remove('sessions', 'run');
    await account.sync.run();
    phone = await openAppAs(member);
    await screen.findByText('Your summary is out of date');
  });

  async function removeIt() {
    await tap(/Your summary is out of date/);
    await tap('Remove');
    await answer(phone, 'Remove');
    await screen.findByText('Summary removed');
  }

  it('is off Home', () => {
    expect(screen.queryByText(SUMMARY)).toBeNull();
  });

  it('is marked out of date', async () => {
    await tap(/Your summary is out of date/);

    expect(await screen.findByText('Out of date')).toBeOnTheScreen();
  });

  it('can be removed', async () => {
    await removeIt();

    expect(screen.getByText('No week to sum up yet')).toBeOnTheScreen();
  });

  it('leaves the member’s other phone too when it is removed', async () => {
    await removeIt();

    await pullSummaries(otherPhone.account);

    expect(
      readStored(otherPhone.account.storage, 'assistant/summaries'),
    ).toEqual({});
  });
});
