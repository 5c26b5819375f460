import { screen } from '@testing-library/react-native';
import { onboard, seedMember } from '../../dev/seed/member';
import { updateProfile } from '../../src/stores/profile';
import { openAppAs, tap, type } from '../support/app';
import { storedRecords } from '../support/backstage';
import { eventually } from '../support/eventually';
import { answerNoToEveryHealthQuestion } from '../support/onboarding';

let member;

beforeEach(async () => {
  member = await seedMember(account => {
    onboard(account);
    updateProfile(account, { units: 'imperial' });
  });
  await openAppAs(member);
});

function expectStored(collection, records) {
  return eventually(async () =>
    expect(await storedRecords(member, collection)).toMatchObject(records),
  );
}

it('keeps 1,000 ft when it is saved, reopened and saved again', async () => {
  await tap('Log session');
  await type('Elevation gain', '1,000');
  await tap('Save session');
  await tap(/1,000 ft/);
  await tap('Edit');
  expect(screen.getByLabelText('Elevation gain')).toHaveDisplayValue('1000');

  await type('Notes', 'Saved again');
  await tap('Save session');

  expect(await screen.findByText('1,000 ft')).toBeOnTheScreen();
  await expectStored('sessions', [
    { elevationGainM: 304.8, notes: 'Saved again' },
  ]);
});

it('keeps 151 lb when it is saved, reopened and saved again', async () => {
  await tap('Settings');
  await tap(/Health check/i);
  await answerNoToEveryHealthQuestion();
  await type('Weight', '151');
  await tap('Save answers');
  await tap(/Health check/i);
  await answerNoToEveryHealthQuestion();
  await tap('Save answers');

  await tap(/Health check/i);

  expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('151');
});
