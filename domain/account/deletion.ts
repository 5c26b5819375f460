import { object, string, type ObjectSchema } from 'yup';

export const CONFIRMATION_WORD = 'DELETE';

const PLACE_FATES = ['anonymize', 'delete'] as const;
export type PlaceFate = (typeof PLACE_FATES)[number];

export interface DeletionRequest {
  /** What becomes of the places that the member shared. */
  places: PlaceFate;
  confirmation: string;
}

const CHOOSE = 'Choose what happens to your places.';
const CONFIRM = `Type ${CONFIRMATION_WORD} to confirm.`;

export const deletionSchema: ObjectSchema<DeletionRequest> = object({
  places: string().required(CHOOSE).oneOf(PLACE_FATES, CHOOSE),
  confirmation: string()
    .trim()
    .uppercase()
    .required(CONFIRM)
    .oneOf([CONFIRMATION_WORD], CONFIRM),
});
