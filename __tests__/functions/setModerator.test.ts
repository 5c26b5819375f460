import { fetchIsModerator } from '../../src/api/auth.api';
import { setModerator } from '../../src/api/moderation.api';
import { visitorsPhone } from '../support/phones';
import { aMember, aModerator } from '../support/places';

it('gives the role to the member with that email, however it is typed', async () => {
  const [moderator, member] = await Promise.all([aModerator(), aMember()]);

  await setModerator(moderator.server, {
    email: ` ${member.email.toUpperCase()} `,
    isModerator: true,
  });

  expect(await fetchIsModerator(member.server)).toBe(true);
});

it('takes the role away', async () => {
  const [one, other] = await Promise.all([aModerator(), aModerator()]);

  await setModerator(one.server, { email: other.email, isModerator: false });

  expect(await fetchIsModerator(other.server)).toBe(false);
});

it.each([
  ['a visitor', visitorsPhone, 'unauthenticated'],
  ['a member', aMember, 'permission-denied'],
])('refuses %s', async (_, aCaller, code) => {
  const [caller, { email }] = await Promise.all([aCaller(), aMember()]);

  await expect(
    setModerator(caller.server, { email, isModerator: true }),
  ).rejects.toMatchObject({
    code: `functions/${code}`,
  });
});

it('refuses a former moderator whose token has not lapsed', async () => {
  const [moderator, former] = await Promise.all([aModerator(), aModerator()]);
  await setModerator(moderator.server, {
    email: former.email,
    isModerator: false,
  });

  await expect(
    setModerator(former.server, { email: moderator.email, isModerator: false }),
  ).rejects.toThrow('You are no longer a moderator.');
});

it('keeps a moderator from removing their own role', async () => {
  const { server, email } = await aModerator();

  await expect(
    setModerator(server, { email, isModerator: false }),
  ).rejects.toThrow('Ask another moderator');
});

it.each([
  [
    'an unknown address',
    'nobody@example.com',
    'No member has that email address.',
  ],
  ['text that is no address', 'nobody', 'such as name@example.com'],
  [
    'an address of a megabyte',
    `${'a'.repeat(1e6)}@example.com`,
    '254 characters',
  ],
  ['a list of addresses', ['nobody@example.com'], 'expected form'],
])('explains %s', async (_, email, words) => {
  const { server } = await aModerator();

  await expect(
    setModerator(server, { email, isModerator: true }),
  ).rejects.toThrow(words);
});
