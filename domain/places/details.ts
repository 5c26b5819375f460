import {
  array,
  boolean,
  number,
  object,
  string,
  type NumberSchema,
  type ObjectSchema,
} from 'yup';
import { idSchema } from '../ids';
import { fold } from '../text/fold';
import { formatNumber } from '../units/format';
import { measureSchema, type Measure } from '../units/measure';
import { factsSchema } from './factsSchema';
import { PLACE_KINDS, type Place } from './place';

const MIN_PLACE_NAME_LENGTH = 3;
export const MAX_PLACE_NAME_LENGTH = 60;
export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_TAGS = 10;
const MAX_TAG_LENGTH = 24;
export const MAX_PLACES_PER_AUTHOR = 500;

/** For the difficulties 1 to 5. */
export const DIFFICULTY_WORDS = [
  'Easy',
  'Moderate',
  'Demanding',
  'Hard',
  'Expert',
];

/** From the shore of the Dead Sea to above Everest. */
export const ELEVATION: Measure = {
  quantity: 'elevationM',
  min: -500,
  max: 9000,
};

/** What an author, or an imported file, says about a place. */
export type PlaceDetails = Pick<
  Place,
  | 'id'
  | 'kind'
  | 'name'
  | 'description'
  | 'lat'
  | 'lng'
  | 'difficulty'
  | 'tags'
  | 'elevationM'
  | 'isElevationEstimate'
  | 'facts'
>;

export const placeDetailsSchema: ObjectSchema<PlaceDetails> = object({
  id: idSchema('That isn’t the id of a place.'),
  kind: string()
    .oneOf(PLACE_KINDS, 'Choose spot, session or bivouac.')
    .required('Choose spot, session or bivouac.'),
  name: string()
    .transform(text => (typeof text === 'string' ? onOneLine(text) : text))
    .required('Give the place a name.')
    .min(
      MIN_PLACE_NAME_LENGTH,
      `Use at least ${MIN_PLACE_NAME_LENGTH} characters for the name.`,
    )
    .max(
      MAX_PLACE_NAME_LENGTH,
      `Keep the name to ${MAX_PLACE_NAME_LENGTH} characters.`,
    )
    .test(
      'has-words',
      'Use letters or digits in the name.',
      name => !name || fold(name) !== '',
    ),
  description: string()
    .transform(text => (typeof text === 'string' ? text.trim() : (text ?? '')))
    .default('')
    .max(
      MAX_DESCRIPTION_LENGTH,
      `Keep the description to ${formatNumber(MAX_DESCRIPTION_LENGTH)} characters.`,
    ),
  lat: degreesSchema('latitude', 90),
  lng: degreesSchema('longitude', 180),
  difficulty: number()
    .oneOf([1, 2, 3, 4, 5], 'Choose a difficulty from 1 to 5.')
    .required('Choose a difficulty from 1 to 5.'),
  tags: array(string().defined())
    .default([])
    .max(MAX_TAGS, `Choose up to ${MAX_TAGS} tags.`)
    .test('are-short', `Keep each tag to ${MAX_TAG_LENGTH} characters.`, tags =>
      tags.every(tag => String(tag).trim().length <= MAX_TAG_LENGTH),
    ),
  elevationM: measureSchema(ELEVATION),
  isElevationEstimate: boolean().transform(value => value ?? undefined),
  facts: factsSchema.transform(value => value ?? undefined),
});

function degreesSchema(name: string, limit: number): NumberSchema<number> {
  const range = `The ${name} must be from −${limit} to ${limit}.`;
  return number().required(range).min(-limit, range).max(limit, range);
}

function onOneLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Tags as they are kept: in lower case, each once. */
export function tidyTags(typed: readonly string[]): string[] {
  const tags = typed.map(tag => onOneLine(tag).toLowerCase());
  return [...new Set(tags)].filter(tag => tag !== '');
}
