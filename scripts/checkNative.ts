import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dependencies } from '../package.json';
import { runCommand } from './runCommand';

// The two steps of a native build that need no SDK: autolinking and codegen.
runCommand(async () => {
  const nativeLibraries = Object.keys(dependencies).filter(
    name =>
      existsSync(`node_modules/${name}/android/build.gradle`) ||
      existsSync(`node_modules/${name}/android/build.gradle.kts`),
  );

  for (const platform of ['ios', 'android']) {
    const linked = linkedLibraries(platform);
    const missing = nativeLibraries.filter(name => !linked.includes(name));
    if (missing.length > 0) {
      throw new Error(`Not linked on ${platform}: ${missing.join(', ')}`);
    }
    execFileSync('react-native', [
      'codegen',
      `--platform=${platform}`,
      `--outputPath=build/codegen/${platform}`,
    ]);
    console.log(
      `${platform}: ${nativeLibraries.length} libraries link, and codegen runs.`,
    );
  }
});

function linkedLibraries(platform: string): string[] {
  const ask = (command: string): string =>
    execFileSync(
      'expo-modules-autolinking',
      [command, '--json', `--platform=${platform}`],
      { encoding: 'utf8' },
    );

  const expoModules: { packageName: string }[] = JSON.parse(
    ask('resolve'),
  ).modules;
  return [
    ...expoModules.map(({ packageName }) => packageName),
    ...Object.keys(JSON.parse(ask('react-native-config')).dependencies),
  ];
}
