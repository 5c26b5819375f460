import { object, string } from 'yup';
import { placeDetailsSchema } from '../places/details';
import { MAX_QUERY_LENGTH } from './location';

export const positionSchema = placeDetailsSchema.pick(['lat', 'lng']);

export const searchSchema = object({
  query: string()
    .strict()
    .defined('Say what to search for.')
    .max(MAX_QUERY_LENGTH, `Keep a search to ${MAX_QUERY_LENGTH} characters.`),
  near: positionSchema.nullable().default(null),
});
