import { writeFileSync } from 'node:fs';
import { brotliCompressSync } from 'node:zlib';
import { buildLocationIndex } from '../domain/geo/locationIndex';
import { formatCount } from '../domain/units/format';
import { INDEX_FILE } from '../functions/src/geo/indexFile';
import { readTowns } from './geoNames';
import { runCommand } from './runCommand';

runCommand(async () => {
  const index = buildLocationIndex(readTowns());
  console.log(
    `Compressing ${formatCount(index.keys.length, 'name')} of ${formatCount(index.names.length, 'town')}, which takes a minute or two…`,
  );
  writeFileSync(INDEX_FILE, brotliCompressSync(JSON.stringify(index)));
  console.log(`Wrote ${INDEX_FILE}.`);
});
