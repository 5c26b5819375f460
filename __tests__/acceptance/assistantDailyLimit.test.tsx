import { act, fireEvent, screen } from '@testing-library/react-native';
import { nextReset } from '../../domain/allowance';
import { formatTime } from '../../domain/calendar/format';
import { aPhone, openAppAs, tap, type } from '../support/app';
import { aConsentingMember, logRun, setUsage } from '../support/assistant';
import { relayTo } from '../support/relay';

let calls;
beforeEach(async () => {
  const member = await aConsentingMember(account => logRun(account));
  await setUsage(member, 'messages', { used: 29 });
  const relay = await relayTo('functions');
  await openAppAs(member, aPhone({ ports: relay.ports }));
  await tap('Ask coach');
  await type('Message', 'The 30th');
  await tap('Send');
  await screen.findByText('0 of 30 messages left today');
  await screen.findByText(/This reply comes from a stand-in/);

  calls = [];
  relay.beforeRequest = url => calls.push(url.split('/').at(-1));
  await type('Message', 'The 31st');
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Send' })),
  );
});

it('shows the reset time after 30 messages', () => {
  const resetTime = formatTime(nextReset(Date.now()));

  expect(screen.getByText(/The limit resets/)).toHaveTextContent(resetTime, {
    exact: false,
  });
});

it('keeps the 31st message in the field', () => {
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('The 31st');
});

it('makes no request for the 31st message', async () => {
  // A summary waits for the same sync as a message, so any message has left before it.
  await tap('Close');
  await tap(/No summary yet/);
  await tap('Generate summary');
  await screen.findByText('Regenerate');

  expect(calls).toEqual(['writeSummary']);
});
