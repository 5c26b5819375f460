import { boolean, type InferType } from 'yup';
import { emailSchema } from '../profile/credentials';

export const roleChangeSchema = emailSchema.shape({
  isModerator: boolean().required(),
});
export type RoleChange = InferType<typeof roleChangeSchema>;
