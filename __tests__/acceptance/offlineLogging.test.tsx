import { screen } from '@testing-library/react-native';
import { seedMember } from '../../dev/seed/member';
import { openAppAs, tap, type } from '../support/app';
import { storedRecords } from '../support/backstage';

it('marks a session logged in airplane mode local, then synced after reconnecting', async () => {
  const member = await seedMember();
  const phone = await openAppAs(member);
  await screen.findByText('Log session');
  phone.setSignal(false);

  await tap('Log session');
  await type('Duration', '95');
  await tap('Save session');

  expect(await screen.findByText(/1 h 35 · effort/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'History' })).toBeSelected();
  expect(screen.getByText('Local')).toBeOnTheScreen();

  phone.setSignal(true);

  expect(await screen.findByLabelText('Synced')).toBeOnTheScreen();
  expect(screen.queryByText('Local')).not.toBeOnTheScreen();
  expect(await storedRecords(member, 'sessions')).toMatchObject([
    { durationMin: 95 },
  ]);
});
