import { parseArgs } from 'node:util';
import { buildIndex, type Entry } from '../domain/geo/buildIndex';
import { LOCATION_KIND_LABELS, LOCATION_KINDS } from '../domain/geo/location';
import { formatNumber } from '../domain/units/format';
import {
  ADDED_FOLDER,
  BUILT_IN_FOLDER,
  writeIndex,
} from '../functions/src/geo/indexFiles';
import { readLandmarks, readTowns } from './gazetteer/geoNames';
import { mergedWithWellKnown, readWellKnown } from './gazetteer/wellKnown';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { positionals: files } = parseArgs({ allowPositionals: true });
  if (files.length === 0) {
    build(BUILT_IN_FOLDER, [...readWellKnown(), ...readTowns()]);
    return;
  }
  const landmarks = readLandmarks(files);
  if (landmarks.length === 0) {
    throw new Error('These files hold no peak, pass, lake, hut or crag.');
  }
  build(ADDED_FOLDER, mergedWithWellKnown(landmarks));
});

function build(folder: string, entries: Entry[]): void {
  for (const kind of LOCATION_KINDS) {
    const count = entries.filter(entry => entry.kind === kind).length;
    if (count > 0) {
      console.log(`${LOCATION_KIND_LABELS[kind]}: ${formatNumber(count)}`);
    }
  }
  writeIndex(folder, buildIndex(entries));
  console.log(`Wrote ${folder}. Deploy the functions to use it.`);
}
