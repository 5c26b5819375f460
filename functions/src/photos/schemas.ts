import { object, string } from 'yup';
import { PHOTO_SIZES, RECORD_KINDS } from '../../../domain/photos/photo';

const MAX_UPLOAD_MB = 5;
const MAX_BASE64_LENGTH = Math.ceil((MAX_UPLOAD_MB * 1e6) / 3) * 4;

export const idSchema = string()
  .strict()
  .required('An id is missing.')
  .matches(/^[A-Za-z0-9][\w-]{0,127}$/, 'That isn’t a valid id.');

export const removalSchema = object({ photoId: idSchema, recordId: idSchema });

export const uploadSchema = removalSchema.shape({
  kind: string()
    .required('Say whether the photo is for a place or a session.')
    .oneOf(RECORD_KINDS, 'A photo is for a place or a session.'),
  base64: string()
    .strict()
    .required('The photo is empty.')
    .max(MAX_BASE64_LENGTH, `A photo can be up to ${MAX_UPLOAD_MB} MB.`),
});

export const addressSchema = object({
  id: idSchema,
  size: string().required().oneOf(PHOTO_SIZES),
});
