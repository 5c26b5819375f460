import { seedMember } from '../../dev/seed/member';
import { openApp, openAppAs, tap } from '../support/app';

const PAGES = {
  'Terms of use': 'terms',
  'Privacy policy': 'privacy',
  Support: 'support',
  'Account deletion': 'accountDeletion',
};

async function tapEveryLink() {
  for (const title of Object.keys(PAGES)) {
    await tap(title);
  }
}

it('opens each of the operator’s pages from sign-up', async () => {
  const phone = openApp();
  await tap('Sign in / Create account');
  await tap('I’m new here');

  await tapEveryLink();

  expect(phone.openedPages).toEqual(Object.values(PAGES));
});

it('opens each of the operator’s pages from About', async () => {
  const phone = await openAppAs(await seedMember());
  await tap('Settings');
  await tap(/^About/);

  await tapEveryLink();

  expect(phone.openedPages).toEqual(Object.values(PAGES));
});
