import { runCommand } from './runCommand';
import { upgradeServerData } from './upgrade/steps';

runCommand(async () => {
  if (process.argv.length > 2) {
    throw new Error('Usage: npm run data:upgrade');
  }
  await upgradeServerData(subject => console.log(`Upgrading ${subject}…`));
  console.log('The server’s data is ready for this release.');
});
