import { screen, waitFor } from '@testing-library/react-native';
import { seedMember } from '../../dev/seed/member';
import { openAppAs, tap } from '../support/app';
import { storedRecords } from '../support/backstage';

const CELEBRATION = 'impact';

it('awards the first-session badge once, and shows it on Home', async () => {
  const member = await seedMember();
  const phone = await openAppAs(member);

  await tap('Log session');
  await tap('Save session');
  await tap('Home tab');

  expect(
    await screen.findByRole('button', { name: /Newest badge/ }),
  ).toHaveTextContent(/First session/);

  await tap('Log session');
  await tap('Save session');
  await waitFor(() =>
    expect(screen.getAllByLabelText('Synced').length).toBe(2),
  );
  await waitFor(() =>
    expect(screen.queryByText('Badge earned')).not.toBeOnTheScreen(),
  );

  expect(phone.haptics.filter(haptic => haptic === CELEBRATION)).toHaveLength(
    1,
  );
  expect(await storedRecords(member, 'badges')).toMatchObject([
    { id: 'firstSession' },
  ]);
});
