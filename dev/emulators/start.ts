import './environment';
import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import { startLanguageModel } from '../languageModel';
import { requireFreePort, requireProgram } from '../prerequisites';
import { DEMO_FIREBASE, EMULATOR_PORTS } from './connection';

export const EMULATOR_LOG = 'build/emulators.log';
const READY_LINE = 'All emulators ready';

/** Starts the emulators and the language model's stand-in. Gives a way to stop them. */
export async function startEmulators(
  flags: string[] = [],
): Promise<() => Promise<void>> {
  requireProgram(
    'java',
    'Install Java 17 or later; the Firestore emulator needs it.',
  );
  requireProgram(
    'firebase',
    'Install it with: npm install -g firebase-tools@14',
  );
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    await requireFreePort(port, `the ${name} emulator`);
  }

  execFileSync('npm', ['run', '--silent', 'build', '-w', 'functions'], {
    stdio: 'inherit',
  });
  const stopLanguageModel = await startLanguageModel();

  const only = Object.keys(EMULATOR_PORTS).join(',');
  const firebase = spawn(
    'firebase',
    [
      'emulators:start',
      `--only=${only}`,
      `--project=${DEMO_FIREBASE.projectId}`,
      ...flags,
    ],
    // Detached, it gets one Ctrl-C, from us. A second would cut its shutdown short.
    { detached: true, stdio: ['ignore', 'pipe', 'pipe'] },
  );
  const exited = once(firebase, 'exit');
  process.once('exit', () => firebase.kill('SIGINT'));
  await untilReady(firebase);

  return async () => {
    firebase.kill('SIGINT');
    await exited;
    stopLanguageModel();
  };
}

function untilReady(firebase: ChildProcess): Promise<void> {
  mkdirSync('build', { recursive: true });
  const log = createWriteStream(EMULATOR_LOG);
  firebase.stdout?.pipe(log, { end: false });
  firebase.stderr?.pipe(log, { end: false });

  return new Promise((resolve, reject) => {
    firebase.stdout?.on('data', (output: Buffer) => {
      if (output.includes(READY_LINE)) {
        resolve();
      }
    });
    firebase.once('exit', () =>
      reject(new Error(`The emulators did not start. See ${EMULATOR_LOG}.`)),
    );
  });
}
