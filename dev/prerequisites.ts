import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOCALHOST } from './emulators/connection';

export function requireProgram(command: string, advice: string): void {
  if (spawnSync(command, ['--version']).status !== 0) {
    throw new Error(`"${command}" was not found. ${advice}`);
  }
}

export async function requireFreePort(
  port: number,
  use: string,
): Promise<void> {
  const server = createServer().listen(port, LOCALHOST);
  try {
    await once(server, 'listening');
  } catch {
    throw new Error(
      `Port ${port}, for ${use}, is busy. Stop what is using it.`,
    );
  }
  await once(server.close(), 'close');
}
