import { readdirSync } from 'node:fs';
import { parse, resolve } from 'node:path';

/** The modules of a folder: those named on the command line, or else all of them. */
export function modulesIn(folder: string): { name: string; path: string }[] {
  const wanted = process.argv.slice(2);
  const modules = readdirSync(folder).map(file => ({
    name: parse(file).name,
    path: resolve(folder, file),
  }));
  const names = modules.map(({ name }) => name);

  const unknown = wanted.find(name => !names.includes(name));
  if (unknown) {
    throw new Error(
      `There is no "${unknown}". Choose from: ${names.join(', ')}.`,
    );
  }
  return modules.filter(
    ({ name }) => wanted.length === 0 || wanted.includes(name),
  );
}
