import { roleChangeSchema } from '../domain/places/role';
import { changeRole } from '../functions/src/places/moderators';
import { runCommand } from './runCommand';

runCommand(async () => {
  const [email, ...rest] = process.argv.slice(2);
  if (!email || rest.length > 0) {
    throw new Error('Usage: npm run moderator:add -- <email of a member>');
  }
  const change = roleChangeSchema.validateSync({ email, isModerator: true });
  await changeRole(change);
  console.log(`${change.email} is now a moderator.`);
});
