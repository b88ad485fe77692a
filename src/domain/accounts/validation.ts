import { string } from 'yup';

export const optionalEmailSchema = string().trim().email('Enter a valid e-mail address');
export const emailSchema = optionalEmailSchema.required('Enter your e-mail');
export const passwordSchema = string().required('Enter your password');
export const newPasswordSchema = string()
  .required('Choose a password')
  .min(8, 'Use at least 8 characters')
  .max(256, 'Use at most 256 characters');
