import { act, screen } from '@testing-library/react-native';
import { makeModerator } from '../../dev/seed/moderator';
import { updateProfile } from '../../src/stores/profile';
import { openAppAs, restartApp, tap, type } from '../support/app';
import { aConsentingMember } from '../support/assistant';

async function beginReport(member) {
  const phone = await openAppAs(member);
  await tap('Ask coach');
  await type('Message', 'How long should I rest?');
  await tap('Send');
  await tap('Report this reply');
  await tap('Unsafe advice');
  return phone;
}

it('says that nothing else of the chat goes to the moderators', async () => {
  await beginReport(await aConsentingMember());

  expect(screen.getByText(/This reply, and nothing else/)).toBeOnTheScreen();
});

it('marks the reply as reported', async () => {
  await beginReport(await aConsentingMember());

  await tap('Send report');

  expect(await screen.findByText('You reported this reply.')).toBeOnTheScreen();
});

it('keeps the choice, and says why, when there is no signal', async () => {
  const phone = await beginReport(await aConsentingMember());
  act(() => phone.setSignal(false));

  await tap('Send report');

  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Unsafe advice' })).toBeChecked();
});

it('puts the reply in the moderation queue', async () => {
  // The stand-in's reply repeats the goal.
  const goal = crypto.randomUUID();
  const member = await aConsentingMember(account =>
    updateProfile(account, { goal }),
  );
  await makeModerator(member.uid);
  const phone = await beginReport(member);
  await tap('Send report');
  await screen.findByText('You reported this reply.');

  restartApp(phone);
  await tap('Settings');
  await tap(/Moderation queue/);
  await tap('Replies');

  expect(
    await screen.findByText(new RegExp(`stand-in.*${goal}`)),
  ).toBeOnTheScreen();
});
