import { z } from 'zod';
import { emailSchema, timeZoneSchema } from '../../utils/schemas.js';

const passwordSchema = z.string().min(1).max(200);
const newPasswordSchema = z.string().min(10).max(200);

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() }).meta({ id: 'Tokens' });
export const sessionSchema = tokensSchema.extend({ userId: z.uuid() }).meta({ id: 'Session' });

export const signInBodySchema = z.object({ email: emailSchema, password: passwordSchema });
export const signUpBodySchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  hasAcceptedTerms: z.literal(true),
  timeZone: timeZoneSchema.optional(),
});
export const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(200) });
export const changePasswordBodySchema = z.object({ currentPassword: passwordSchema, newPassword: newPasswordSchema });
export const requestPasswordResetBodySchema = z.object({ email: emailSchema });
export const confirmPasswordResetBodySchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .max(20)
    .overwrite((code) => code.replace(/[\s-]/g, '')),
  newPassword: newPasswordSchema,
});

export type Tokens = z.output<typeof tokensSchema>;
export type Session = z.output<typeof sessionSchema>;
export type SignInBody = z.output<typeof signInBodySchema>;
export type SignUpBody = z.output<typeof signUpBodySchema>;
export type ChangePasswordBody = z.output<typeof changePasswordBodySchema>;
export type ConfirmPasswordResetBody = z.output<typeof confirmPasswordResetBodySchema>;
