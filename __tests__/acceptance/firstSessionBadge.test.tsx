import { screen, waitFor } from '@testing-library/react-native';
import { seedMember } from '../../dev/seed/member';
import { openAppAs, tap } from '../support/app';
import { storedRecords } from '../support/backstage';
import { eventually } from '../support/eventually';

const CELEBRATION = 'impact';

let member;
let phone;

async function logSession() {
  await tap('Log session');
  await tap('Save session');
}

beforeEach(async () => {
  member = await seedMember();
  phone = await openAppAs(member);
  await logSession();
  await tap('Home tab');
});

it('awards the badge for a first session', () =>
  eventually(async () =>
    expect(await storedRecords(member, 'badges')).toMatchObject([
      { id: 'firstSession' },
    ]),
  ));

it('shows the badge on Home', async () => {
  expect(
    await screen.findByRole('button', { name: /Newest badge/ }),
  ).toHaveTextContent(/First session/);
});

it('does not award it again for a second session', async () => {
  await logSession();
  await waitFor(() =>
    expect(screen.getAllByLabelText('Synced').length).toBe(2),
  );

  expect(phone.haptics.filter(haptic => haptic === CELEBRATION)).toHaveLength(
    1,
  );
});
