import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { PLACE_KINDS } from '../domain/places/place';
import { formatCount, formatNumber } from '../domain/units/format';
import { readPoints, type Point } from './placeImport/geoJson';
import {
  importPoints,
  type Result,
  type Source,
} from './placeImport/importPoints';
import { takeBack } from './placeImport/takeBack';
import { runCommand } from './runCommand';

const USAGE = `Usage:
  npm run places:import -- <file.geojson> --kind <${PLACE_KINDS.join('|')}> --credit "<source and licence>"
  npm run places:import -- --undo <file.geojson>
  npm run places:import -- --undo --credit "<source and licence>"`;
const MAX_CREDIT_LENGTH = 200;
const PROGRESS_EVERY = 100;

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      kind: { type: 'string' },
      credit: { type: 'string' },
      undo: { type: 'boolean' },
    },
  });
  const [file, ...rest] = positionals;
  const kind = PLACE_KINDS.find(known => known === values.kind?.toLowerCase());
  const credit = values.credit?.trim();
  if (rest.length > 0) {
    throw new Error(USAGE);
  }
  if (credit && credit.length > MAX_CREDIT_LENGTH) {
    throw new Error(`Keep the credit to ${MAX_CREDIT_LENGTH} characters.`);
  }

  const points = file ? readPoints(await readFile(file)) : undefined;
  if (values.undo && (points || credit)) {
    const removed = await takeBack({ points, credit });
    console.log(`${formatCount(removed, 'place')} removed.`);
  } else if (points && kind && credit) {
    await importAndReport(points, { kind, credit });
  } else {
    throw new Error(USAGE);
  }
});

async function importAndReport(points: Point[], source: Source): Promise<void> {
  const results = await importPoints(points, source, (batch, doneBefore) =>
    batch.forEach((result, index) =>
      report(result, doneBefore + index + 1, points.length),
    ),
  );
  const count = (wanted: Result['outcome']): number =>
    results.filter(({ outcome }) => outcome === wanted).length;

  const totals = [
    `${formatCount(count('added'), 'place')} added`,
    count('corrected') > 0 && `${formatNumber(count('corrected'))} corrected`,
    `${formatNumber(count('earlier'))} imported before`,
    `${formatNumber(count('skipped'))} skipped`,
  ];
  console.log(`${totals.filter(Boolean).join(', ')}.`);
}

function report(
  { name, outcome, reason }: Result,
  number: number,
  total: number,
): void {
  if (reason) {
    const verb = outcome === 'skipped' ? 'Skipped' : 'Kept';
    console.log(
      `${verb} feature ${number}, ${JSON.stringify(name)}: ${reason}`,
    );
  }
  if (number % PROGRESS_EVERY === 0) {
    console.log(`${formatNumber(number)} of ${formatNumber(total)}…`);
  }
}
