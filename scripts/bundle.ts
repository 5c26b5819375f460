import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { runCommand } from './runCommand';

const LARGEST_BYTES = 6_500_000;
const HERMES_BUILD = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMES_BUILD}/hermesc`;

// Builds what a release embeds, and checks its size and its contents.
runCommand(async () => {
  mkdirSync('build', { recursive: true });

  for (const platform of ['ios', 'android']) {
    const script = `build/${platform}.js`;
    const bytecode = `build/${platform}.hbc`;
    bundle(platform, script);
    refuseDevCode(`${script}.map`);
    // As in the native builds, debug information goes into a map beside it.
    execFileSync(HERMESC, [
      '-O',
      '-w',
      '-emit-binary',
      '-output-source-map',
      `-out=${bytecode}`,
      script,
    ]);

    const { size } = statSync(bytecode);
    console.log(`${bytecode}: ${(size / 1e6).toFixed(2)} MB`);
    if (size > LARGEST_BYTES) {
      throw new Error(
        `${bytecode} is over the limit of ${LARGEST_BYTES / 1e6} MB.`,
      );
    }
  }
});

function bundle(platform: string, script: string): void {
  execFileSync(
    'expo',
    [
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${script}`,
      `--sourcemap-output=${script}.map`,
    ],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

function refuseDevCode(sourceMap: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMap, 'utf8'),
  );
  const files = sources.map(source =>
    source.replace(process.cwd(), '').replace(/^\//, ''),
  );

  if (!files.includes('App.tsx')) {
    throw new Error(
      `${sourceMap} does not list the app's files, so it can't be checked.`,
    );
  }
  const fromDev = files.filter(file => file.startsWith('dev/'));
  if (fromDev.length > 0) {
    throw new Error(`The release holds files from dev/: ${fromDev.join(', ')}`);
  }
}
