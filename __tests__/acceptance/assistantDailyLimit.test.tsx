import { fireEvent, screen } from '@testing-library/react-native';
import { nextReset } from '../../domain/allowance';
import { formatTime } from '../../domain/calendar/format';
import { aPhone, openAppAs, tap, type } from '../support/app';
import { aConsentingMember, setUsage } from '../support/assistant';
import { relayTo } from '../support/relay';

it('shows the reset time, and makes no request, after 30 messages', async () => {
  const member = await aConsentingMember();
  await setUsage(member, 'messages', { used: 29 });
  const relay = await relayTo('functions');
  relay.beforeRequest = jest.fn();
  await openAppAs(member, aPhone({ ports: relay.ports }));
  await tap('Ask coach');
  await type('Message', 'The 30th');
  await tap('Send');
  await screen.findByText('0 of 30 messages left today');

  await type('Message', 'The 31st');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  const resetTime = formatTime(nextReset(Date.now()));
  expect(screen.getByText(/The limit resets/)).toHaveTextContent(resetTime, {
    exact: false,
  });
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('The 31st');
  expect(relay.beforeRequest).toHaveBeenCalledTimes(1);
});
