import { screen } from '@testing-library/react-native';
import { askToDeleteAccount } from '../support/accountDeletion';
import { openAppAs } from '../support/app';
import { eventually } from '../support/eventually';
import { aMember, publishAs, storedPlace } from '../support/places';

let place;
beforeEach(async () => {
  const member = await aMember();
  place = await publishAs(member);
  await openAppAs(member);
});

it('signs the user out and anonymizes their places', async () => {
  await askToDeleteAccount(/Anonymize my places/);

  expect(await screen.findByText('Sign in / Create account')).toBeOnTheScreen();
  await eventually(async () => {
    const { name, authorId, authorName } = await storedPlace(place.id);
    expect({ name, authorId, authorName }).toEqual({ name: place.name });
  });
});

it('signs the user out and removes their places', async () => {
  await askToDeleteAccount(/Delete my places/);

  expect(await screen.findByText('Sign in / Create account')).toBeOnTheScreen();
  await eventually(async () =>
    expect(await storedPlace(place.id)).toBeUndefined(),
  );
});
