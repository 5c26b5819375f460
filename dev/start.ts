import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { runCommand } from '../scripts/runCommand';
import { flagsForLan } from './emulators/lan';
import { EMULATOR_LOG, startEmulators } from './emulators/start';
import { requireFreePort } from './prerequisites';
import { buildPreview, servePreview } from './preview/serve';
import { DEMO_MEMBERS, DEMO_PASSWORD, seedDemoData } from './seed';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8090;
const SAVED_DATA = '.emulator-data';

runCommand(async () => {
  // Listening from the start lets an early Ctrl-C wait for the seed to be whole.
  const interrupted = new Promise(resolve => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal =>
      process.on(signal, resolve),
    );
  });
  await requireFreePort(METRO_PORT, 'Metro');
  await requireFreePort(PREVIEW_PORT, 'the preview');

  console.log('Starting the emulators…');
  const stopEmulators = await startEmulators([
    `--export-on-exit=${SAVED_DATA}`,
    ...(existsSync(SAVED_DATA) ? [`--import=${SAVED_DATA}`] : []),
    ...(process.argv.includes('--lan') ? flagsForLan() : []),
  ]);

  console.log('Seeding demo data and building the preview…');
  await Promise.all([seedDemoData(), buildPreview()]);
  const metro = spawn(
    'expo',
    ['start', '--dev-client', `--port=${METRO_PORT}`],
    {
      stdio: ['ignore', 'inherit', 'inherit'],
    },
  );
  printWelcome(await servePreview(PREVIEW_PORT));

  await Promise.race([interrupted, once(metro, 'exit')]);
  console.log('\nSaving the emulators’ data…');
  metro.kill();
  await stopEmulators();
  process.exit(0);
});

function printWelcome(previewUrl: string): void {
  const logins = DEMO_MEMBERS.map(
    ({ email, who }) => `  ${email.padEnd(23)} ${who}`,
  );
  console.log(`
Ridgeward is running.

  Browser preview   ${previewUrl}
  Metro             http://localhost:${METRO_PORT}, for "npm run ios" or "npm run android"
  Emulators' log    ${EMULATOR_LOG}, with password-reset links

Test logins, all with the password "${DEMO_PASSWORD}":

${logins.join('\n')}

Ctrl-C stops everything. Delete ${SAVED_DATA} to start afresh.
`);
}
