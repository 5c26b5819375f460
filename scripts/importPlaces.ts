import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { inChunks } from '../domain/lists';
import { PLACE_KINDS } from '../domain/places/place';
import { formatCount, formatNumber } from '../domain/units/format';
import { readPoints } from './placeImport/geoJson';
import { importPoints, type Source } from './placeImport/importPoints';
import { runCommand } from './runCommand';

const USAGE = `Usage: npm run places:import -- <file.geojson> --kind <${PLACE_KINDS.join('|')}> --credit "<source and licence>"`;
const MAX_CREDIT_LENGTH = 200;
const POINTS_AT_ONCE = 10;
const PROGRESS_EVERY = 100;

runCommand(async () => {
  const { file, source } = readArguments();
  const points = readPoints(await readFile(file));

  const totals = { added: 0, earlier: 0, skipped: 0 };
  let done = 0;
  for (const some of inChunks(points, POINTS_AT_ONCE)) {
    for (const { name, outcome, reason } of await importPoints(some, source)) {
      done += 1;
      totals[outcome] += 1;
      if (reason) {
        console.log(
          `Skipped feature ${done}, ${JSON.stringify(name)}: ${reason}`,
        );
      }
      if (done % PROGRESS_EVERY === 0) {
        console.log(`${formatNumber(done)} of ${formatNumber(points.length)}…`);
      }
    }
  }
  console.log(
    `${formatCount(totals.added, 'place')} added, ${formatNumber(totals.earlier)} imported before, ${formatNumber(totals.skipped)} skipped.`,
  );
});

function readArguments(): { file: string; source: Source } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { kind: { type: 'string' }, credit: { type: 'string' } },
  });
  const [file, ...rest] = positionals;
  const kind = PLACE_KINDS.find(known => known === values.kind?.toLowerCase());
  const credit = values.credit?.trim();
  if (!file || rest.length > 0 || !kind || !credit) {
    throw new Error(USAGE);
  }
  if (credit.length > MAX_CREDIT_LENGTH) {
    throw new Error(`Keep the credit to ${MAX_CREDIT_LENGTH} characters.`);
  }
  return { file, source: { kind, credit } };
}
