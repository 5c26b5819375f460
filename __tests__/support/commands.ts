import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs an npm script on the emulators, as an operator would. */
export function runScript(name, ...args) {
  // Jest gives tests a copy of the environment, and only that names the emulators.
  return promisify(execFile)('npm', ['run', '--silent', name, '--', ...args], {
    env: process.env,
  });
}
