import { string, type StringSchema } from 'yup';

/** Ids are made on phones and become parts of paths, so each one is checked. */
export function idSchema(
  refusal = 'That id isn’t valid.',
): StringSchema<string> {
  return string()
    .required(refusal)
    .matches(/^[A-Za-z0-9][\w-]{0,127}$/, refusal);
}
