import { z } from 'zod';
import { MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits';
import { createIssueParams, idSchema, timestampSchema } from '../schemas/primitives';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, createIssueParams('required'))
  .max(MAX_EMAIL_LENGTH, createIssueParams('invalid_email'))
  .regex(z.regexes.email, createIssueParams('invalid_email'));

const existingPasswordSchema = z
  .string()
  .min(1, createIssueParams('required'))
  .max(MAX_PASSWORD_LENGTH, createIssueParams('password_too_long'));

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, createIssueParams('password_too_short'))
  .max(MAX_PASSWORD_LENGTH, createIssueParams('password_too_long'));

const secretSchema = z
  .string()
  .trim()
  .min(1, createIssueParams('required'))
  .max(512, createIssueParams('invalid_value'));

export const signupRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const loginRequestSchema = z.object({
  email: emailSchema,
  password: existingPasswordSchema,
});
export type Credentials = z.infer<typeof loginRequestSchema>;

export const refreshTokenRequestSchema = z.object({ refreshToken: secretSchema });

export const passwordChangeRequestSchema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChangeRequest = z.infer<typeof passwordChangeRequestSchema>;

export const recoveryCodeRequestSchema = z.object({ password: existingPasswordSchema });
export const recoveryCodeResponseSchema = z.object({ recoveryCode: z.string() });

export const passwordResetRequestSchema = z.object({
  email: emailSchema,
  recoveryCode: secretSchema,
  newPassword: newPasswordSchema,
});
export type PasswordResetRequest = z.infer<typeof passwordResetRequestSchema>;

const userSchema = z.object({ id: idSchema, email: z.string(), createdAt: timestampSchema });
export type User = z.infer<typeof userSchema>;

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const authResponseSchema = tokenPairSchema.extend({
  user: userSchema,
  serverTime: timestampSchema,
});
export type AuthResponse = z.infer<typeof authResponseSchema>;
