import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { runCommand } from '../scripts/runCommand';
import { startEmulators } from './emulators/start';

// Runs the given command while empty emulators are up, then stops them.
runCommand(async () => {
  const [command = '', ...args] = process.argv.slice(2);
  process.once('SIGINT', () => process.exit(1));
  process.once('SIGTERM', () => process.exit(1));

  const stopEmulators = await startEmulators();
  const [status] = await once(
    spawn(command, args, { stdio: 'inherit' }),
    'exit',
  );
  await stopEmulators();
  process.exit(status ?? 1);
});
