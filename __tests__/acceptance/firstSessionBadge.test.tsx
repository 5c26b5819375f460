import { screen, waitFor } from '@testing-library/react-native';
import { seedMember } from '../../dev/seed/member';
import { openAppAs, tap } from '../support/app';
import { storedRecords } from '../support/twoPhones';

it('awards the first-session badge once, and shows it on Home', async () => {
  const member = await seedMember();
  await openAppAs(member);

  await tap('Log session');
  await tap('Save session');
  expect(await screen.findByText('Badge earned')).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.queryByText('Badge earned')).not.toBeOnTheScreen(),
  );

  await tap('Log a session');
  await tap('Save session');
  expect(screen.queryByText('Badge earned')).not.toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getAllByLabelText('Synced')).toHaveLength(2),
  );

  await tap('Home tab');
  expect(
    await screen.findByRole('button', { name: /Newest badge/ }),
  ).toHaveTextContent(/First session/);
  expect(await storedRecords(member, 'badges')).toMatchObject([
    { id: 'firstSession' },
  ]);
});
