import { z } from 'zod';

export const emailSchema = z.string().trim().pipe(z.email('Enter an email address, like name@example.com'));

export const NEW_PASSWORD_HINT = 'At least 10 characters';

export const newPasswordSchema = z
  .string()
  .min(10, 'Use at least 10 characters')
  .max(200, 'Use 200 characters or fewer');
