import { fetchIsModerator } from '../../src/api/auth.api';
import { runScript } from '../support/commands';
import { aMember } from '../support/places';

it('makes the member with that email a moderator', async () => {
  const member = await aMember();

  await runScript('moderator:add', member.email);

  expect(await fetchIsModerator(member.server)).toBe(true);
});

it('says when no member has that email', async () => {
  await expect(
    runScript('moderator:add', 'nobody@example.com'),
  ).rejects.toThrow('No member has that email address.');
});
