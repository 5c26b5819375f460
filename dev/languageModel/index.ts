import { writeFileSync } from 'node:fs';
import { standInCompletion } from './replies';
import { serveModel } from './server';

/** Starts the stand-in, and hands it to the emulated functions. Gives a way to stop it. */
export async function startLanguageModel(): Promise<() => void> {
  const { settings, secrets, stop } = await serveModel((request, response) =>
    response.json(standInCompletion(request)),
  );
  // Only the emulator reads these two files.
  writeVariables('functions/.env.local', settings);
  writeVariables('functions/.secret.local', secrets);
  return stop;
}

function writeVariables(path: string, variables: object): void {
  const lines = Object.entries(variables).map(pair => `${pair.join('=')}\n`);
  writeFileSync(path, lines.join(''));
}
