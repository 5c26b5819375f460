import { number, type NumberSchema } from 'yup';
import type { Quantity } from './quantities';

/** A number that people type: what it measures, and its range when stored. */
export interface Measure {
  quantity: Quantity;
  min: number;
  max: number;
}

/** An emptied field holds null, which the schema turns into "not given". */
export function measureSchema({ min, max }: Measure): NumberSchema {
  return number()
    .transform((value: number | null) => value ?? undefined)
    .min(min)
    .max(max);
}
