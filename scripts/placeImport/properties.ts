import { ELEVATION } from '../../domain/places/details';
import {
  RULE_LABELS,
  SHELTER_LABELS,
  WATER_LABELS,
  type Facts,
  type Shelter,
  type WaterSupply,
} from '../../domain/places/facts';
import { fold } from '../../domain/text/fold';
import { toStored, unitOf } from '../../domain/units/quantities';

/** The values of a feature's properties with these names that are not blank. */
export type Properties = (...names: string[]) => (string | number)[];

const HEIGHT =
  /^(-?\d{1,2}[\s,'’]\d{3}|-?\d+)(?:[.,](\d+))?\s*(m|met(?:er|re)s?|ft|feet|['′])?\.?$/;
/** In English, German, Italian and Spanish. */
const ABOVE_SEA_LEVEL = / ?(?:a\.?s\.?l|ü\. ?m|s\.?[ln]\.?m)\.?$/;
/** "2.140" is 2,140 in much of Europe. */
const MAY_BE_THOUSANDS = /^\d{1,2}\.\d{3}(?!\d)/;
const FEET = ['ft', 'feet', "'", '′'];

// OpenStreetMap's and refuges.info's words for our facts.
const SHELTER_WORDS: Record<Shelter, string[]> = {
  hut: [
    'alpine_hut',
    'wilderness_hut',
    'basic_hut',
    'cabane non gardée',
    'refuge gardé',
  ],
  openShelter: ['lean_to', 'rock_shelter', 'weather_shelter'],
  pitch: ['camp_site', 'camp_pitch'],
};
const WATER_WORDS: Partial<Record<WaterSupply, string[]>> = {
  inSeason: ['seasonal'],
  none: ['no'],
};

/** Converted KML has "Name", a shapefile "NAME", and OpenStreetMap's tools nest all in "tags". */
export function propertiesOf(
  given?: Record<string, unknown> | null,
): Properties {
  const entries = [given, given?.tags].flatMap(some =>
    typeof some === 'object' ? Object.entries(some ?? {}) : [],
  );
  return (...names) =>
    names
      .flatMap(name =>
        entries.filter(([key]) => key.trim().toLowerCase() === name),
      )
      .map(([, value]) => value)
      .filter(value => typeof value === 'number' || value?.trim?.());
}

/** In metres, if the value can only mean one height on Earth. */
export function readHeight(value: string | number): number | undefined {
  const metres = typeof value === 'number' ? value : metresIn(value);
  return metres >= ELEVATION.min && metres <= ELEVATION.max
    ? metres
    : undefined;
}

function metresIn(written: string): number {
  const text = written.normalize('NFKC').trim().toLowerCase().replace('−', '-');
  const [, whole, decimals = '0', unit = 'm'] =
    HEIGHT.exec(text.replace(ABOVE_SEA_LEVEL, '')) ?? [];
  if (!whole || MAY_BE_THOUSANDS.test(text)) {
    return NaN;
  }
  return toStored(
    Number(`${whole.replace(/[^\d-]/, '')}.${decimals}`),
    unitOf('elevationM', FEET.includes(unit) ? 'imperial' : 'metric'),
  );
}

/** Only what the file plainly states. Nothing is guessed from a name. */
export function readFacts(properties: Properties): Facts {
  return {
    rule: choose(properties('rule'), RULE_LABELS),
    water: choose(
      properties('water', 'drinking_water'),
      WATER_LABELS,
      WATER_WORDS,
    ),
    shelter: choose(
      properties('shelter', 'shelter_type', 'tourism', 'type'),
      SHELTER_LABELS,
      SHELTER_WORDS,
    ),
  };
}

/** A bare "yes" does not say whether there is water all year, so it becomes a tag. */
export function readTags(properties: Properties): string[] {
  return properties('water', 'drinking_water').includes('yes') ? ['water'] : [];
}

function choose<Choice extends string>(
  values: (string | number)[],
  labels: Record<Choice, string>,
  otherWords: Partial<Record<Choice, string[]>> = {},
): Choice | undefined {
  const choices = Object.keys(labels) as Choice[];
  const [first] = values.flatMap(value =>
    choices.filter(choice =>
      [choice, labels[choice], ...(otherWords[choice] ?? [])]
        .map(fold)
        .includes(fold(String(value))),
    ),
  );
  return first;
}
