import { string } from 'yup';

export const emailSchema = string()
  .trim()
  .required('Enter your e-mail')
  .email('Enter a valid e-mail address');
export const passwordSchema = string().required('Enter your password');
export const newPasswordSchema = string()
  .required('Choose a password')
  .min(8, 'Use at least 8 characters')
  .max(256, 'Use at most 256 characters');
