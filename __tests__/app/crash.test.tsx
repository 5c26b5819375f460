import { screen } from '@testing-library/react-native';
import { seedMember } from '../../dev/seed/member';
import { aPhone, openAppAs, tap } from '../support/app';

function Broken() {
  throw new Error('A native view failed.');
}

beforeEach(() => {
  // React reports the crash that each test causes.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => console.error.mockRestore());

it('shows a way back from a screen that crashes', async () => {
  await openAppAs(await seedMember(), { ...aPhone(), DatePicker: Broken });
  await tap('Settings');
  await tap('Edit profile');
  await tap(/^Target date/);

  await tap('Go back');

  expect(
    await screen.findByRole('heading', { name: 'Settings' }),
  ).toBeOnTheScreen();
});

it('keeps the other tabs, and an unsent session, when one tab crashes', async () => {
  const phone = await openAppAs(await seedMember(), {
    ...aPhone(),
    MapView: Broken,
  });
  await tap('Log session');
  phone.setSignal(false);
  await tap('Save session');
  await tap('Map tab');
  await screen.findByText('This screen ran into a problem');

  await tap('Progress tab');

  expect(await screen.findByText('Local')).toBeOnTheScreen();
});
