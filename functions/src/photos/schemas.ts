import { object, string } from 'yup';
import { idSchema } from '../../../domain/ids';
import { PHOTO_SIZES, RECORD_KINDS } from '../../../domain/photos/photo';

const MAX_UPLOAD_MB = 5;
const MAX_BASE64_LENGTH = Math.ceil((MAX_UPLOAD_MB * 1e6) / 3) * 4;

export const textIdSchema = idSchema().strict();

export const removalSchema = object({
  photoId: textIdSchema,
  recordId: textIdSchema,
});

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
  id: textIdSchema,
  size: string().required().oneOf(PHOTO_SIZES),
});
