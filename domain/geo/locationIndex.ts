import type { Position } from '../places/place';
import { fold, foldedWords } from '../text/fold';
import { roundTo } from '../units/quantities';

export interface Town extends Position {
  name: string;
  alternateNames: string[];
  region: string;
  country: string;
  population: number;
}

/** How a key comes from its town. The index keeps one letter a key. */
export const KEY_KINDS = { name: 'n', laterWords: 'w', alternate: 'a' };

/** Columns, which load several times faster than an object for each row. */
export interface LocationIndex {
  /** Folded names in order, so that those with one beginning lie together. */
  keys: string[];
  keyKinds: string;
  keyTowns: number[];

  names: string[];
  lats: number[];
  lngs: number[];
  /** The logarithm of the population: 3 is a village, 6 a city. */
  sizes: number[];
  townAreas: number[];

  areas: { region: string; country: string }[];
}

/** GeoNames gives 0 for a population that it does not know. */
const LEAST_POPULATION = 300;
const SHORTEST_LATER_WORD = 4;
const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sainte', 'ste'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);

export function buildLocationIndex(towns: readonly Town[]): LocationIndex {
  const entries = towns
    .flatMap((town, number) =>
      [...keysOf(town)].map(([key, kind]) => ({ key, kind, number })),
    )
    .sort(
      (one, other) => Number(one.key > other.key) - Number(one.key < other.key),
    );

  const areaOfTown = towns.map(({ region, country }) =>
    JSON.stringify({ region, country }),
  );
  const areas = [...new Set(areaOfTown)];
  const areaNumbers = new Map(areas.map((area, number) => [area, number]));

  return {
    keys: entries.map(entry => entry.key),
    keyKinds: entries.map(entry => entry.kind).join(''),
    keyTowns: entries.map(entry => entry.number),
    names: towns.map(town => town.name),
    lats: towns.map(town => roundTo(town.lat, 3)),
    lngs: towns.map(town => roundTo(town.lng, 3)),
    sizes: towns.map(town =>
      roundTo(Math.log10(Math.max(town.population, LEAST_POPULATION)), 1),
    ),
    townAreas: areaOfTown.map(area => areaNumbers.get(area) ?? 0),
    areas: areas.map(area => JSON.parse(area)),
  };
}

/** Each key once, with its kind. Of two kinds, the one set later holds. */
function keysOf({ name, alternateNames }: Town): Map<string, string> {
  const keys = new Map<string, string>();
  const [first = '', ...later] = foldedWords(name);

  later.forEach((word, position) => {
    if (word.length >= SHORTEST_LATER_WORD) {
      keys.set(later.slice(position).join(''), KEY_KINDS.laterWords);
    }
  });
  for (const alternate of alternateNames) {
    keys.set(fold(alternate), KEY_KINDS.alternate);
  }
  for (const form of [SHORT_FORMS.get(first) ?? first, first]) {
    keys.set(form + later.join(''), KEY_KINDS.name);
  }
  keys.delete('');
  return keys;
}
