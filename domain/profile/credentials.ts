import { object, string } from 'yup';

export interface Credentials {
  email: string;
  password: string;
}

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = object({
  email: string()
    .trim()
    .lowercase()
    .required('Enter your email address.')
    .max(MAX_EMAIL_LENGTH, `Keep it to ${MAX_EMAIL_LENGTH} characters.`)
    .email('Enter an address such as name@example.com.'),
});

export const signInSchema = emailSchema.shape({
  password: string().required('Enter your password.'),
});

export const newAccountSchema = emailSchema.shape({
  password: string()
    .defined()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
    .max(MAX_PASSWORD_LENGTH, `Keep it to ${MAX_PASSWORD_LENGTH} characters.`),
});
