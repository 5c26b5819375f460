import '../emulators/environment';
import express from 'express';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { LOCALHOST } from '../emulators/connection';

const OUTPUT = 'build/preview';

export async function buildPreview(): Promise<void> {
  await promisify(execFile)('npx', [
    'expo',
    'export:embed',
    '--platform=web',
    '--dev=false',
    '--minify=false',
    '--entry-file=dev/preview/index.tsx',
    `--bundle-output=${OUTPUT}/preview.js`,
    `--assets-dest=${OUTPUT}`,
  ]);
}

/** Serves the last build, and gives its address. Port 0 takes any free port. */
export async function servePreview(port: number): Promise<string> {
  const server = express()
    .get('/', (_request, response) =>
      response.sendFile('index.html', { root: 'dev/preview' }),
    )
    .use(express.static(OUTPUT))
    .use('/fonts', express.static('src/assets/fonts'))
    .use('/maplibre', express.static('node_modules/maplibre-gl/dist'))
    .listen(port, LOCALHOST);
  await once(server, 'listening');
  return `http://${LOCALHOST}:${(server.address() as AddressInfo).port}`;
}
