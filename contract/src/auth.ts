import * as z from 'zod';
import { ACCOUNT_TYPES, featureFlagsSchema } from './access';
import { type AlertCategory, alertCategorySchema } from './alerts';
import { idSchema, noContentSchema } from './common';
import { timestampSchema } from './dates';
import { defineEndpoint } from './endpoint';
import { localeSchema } from './locale';
import { createTextSchema, createUntrimmedTextSchema } from './text';
import { withMessage } from './validation';

export const PASSWORD_LIMITS = { min: 10, max: 128 };
export const CODE_LIFETIME_MINUTES = 10;

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const displayNameSchema = createTextSchema({ min: 1, max: 80 });
/** An organization code or a staff ID. Both ignore case, character width and outer spaces. */
export const loginNameSchema = createTextSchema({ min: 1, max: 64 }).normalize('NFKC').toLowerCase();

const newPasswordSchema = createUntrimmedTextSchema(PASSWORD_LIMITS);
const existingPasswordSchema = createUntrimmedTextSchema({ min: 1, max: PASSWORD_LIMITS.max });
const codeSchema = z
  .string()
  // Japanese and Chinese keyboards type full-width digits.
  .normalize('NFKC')
  .trim()
  .refine(
    (code) => /^\d{6}$/.test(code),
    withMessage({
      en: 'Enter the 6-digit code',
      ko: '6자리 인증 코드를 입력해 주세요',
      ja: '6桁の認証コードを入力してください',
      'zh-Hans': '请输入 6 位验证码',
      'zh-Hant': '請輸入 6 位數驗證碼',
    }),
  );

const mutedCategoriesSchema = z.array(alertCategorySchema).max(alertCategorySchema.options.length);

const accountSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  type: z.enum(ACCOUNT_TYPES),
  displayName: z.string(),
  email: z.string().nullable(),
  staffId: z.string().nullable(),
  orgId: idSchema.nullable(),
  organizationName: z.string().nullable(),
  featureFlags: featureFlagsSchema,
  locale: localeSchema,
  /** False while `locale` is only the default of an imported account. */
  hasChosenLocale: z.boolean().default(false),
  verified: z.boolean(),
  mustChangePassword: z.boolean(),
  /** Whether an operator may call the `/admin` routes. */
  canAdminister: z.boolean().default(false),
  /** Categories whose notifications and reminders are off. The inbox keeps their alerts. */
  mutedCategories: mutedCategoriesSchema,
  createdAt: timestampSchema,
});
export type Account = z.infer<typeof accountSchema>;

export type LoginName = { email: string } | { organizationCode: string; staffId: string };

/** Returns what the account's owner types on Sign-in. A staff subject is `organizationCode/staffId`. */
export function getLoginName({ authSubject, staffId }: Account): LoginName {
  if (!staffId) return { email: authSubject };
  return { organizationCode: authSubject.slice(0, authSubject.indexOf('/')), staffId };
}

const credentialsSchema = z.object({ token: z.string(), account: accountSchema });
export type Credentials = z.infer<typeof credentialsSchema>;

const accountChangesSchema = z
  .object({
    locale: localeSchema,
    displayName: displayNameSchema,
    mutedCategories: mutedCategoriesSchema,
    /** Turns the named categories on or off, and leaves the others as they are. */
    notifications: z.partialRecord(alertCategorySchema, z.boolean()),
  })
  .partial();
export type AccountChanges = z.infer<typeof accountChangesSchema>;

/** Returns `mutedCategories` after the changes in `notifications`. */
export function applyNotificationChanges(
  mutedCategories: AlertCategory[],
  notifications: NonNullable<AccountChanges['notifications']>,
): AlertCategory[] {
  return alertCategorySchema.options.filter((category) => {
    const isEnabled = notifications[category] ?? !mutedCategories.includes(category);
    return !isEnabled;
  });
}

export const authApi = {
  signUp: defineEndpoint({
    method: 'POST',
    path: '/auth/member/signup',
    summary: 'Create a member account, sign it in and mail a verification code',
    access: 'public',
    body: z.object({ email: emailSchema, password: newPasswordSchema, displayName: displayNameSchema }),
    // `codeSent` is false when the mail server did not accept the code.
    response: credentialsSchema.extend({ codeSent: z.boolean().optional() }),
    status: 201,
  }),
  signInMember: defineEndpoint({
    method: 'POST',
    path: '/auth/member/login',
    summary: 'Sign in with an e-mail address',
    access: 'public',
    body: z.object({ email: emailSchema, password: existingPasswordSchema }),
    response: credentialsSchema,
  }),
  signInStaff: defineEndpoint({
    method: 'POST',
    path: '/auth/staff/login',
    summary: 'Sign in with an organization code and a staff ID',
    access: 'public',
    body: z.object({
      organizationCode: loginNameSchema,
      staffId: loginNameSchema,
      password: existingPasswordSchema,
    }),
    response: credentialsSchema,
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: 'Revoke the token in use',
    access: 'session',
    response: noContentSchema,
  }),
  verifyEmail: defineEndpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Verify the e-mail address with a mailed code',
    access: 'membership',
    body: z.object({ code: codeSchema }),
    response: accountSchema,
  }),
  resendVerificationCode: defineEndpoint({
    method: 'POST',
    path: '/auth/verify/resend',
    summary: 'Mail a new verification code',
    access: 'membership',
    response: noContentSchema,
  }),
  getAccount: defineEndpoint({
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in account and its feature flags',
    access: 'session',
    response: accountSchema,
  }),
  updateAccount: defineEndpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change the language, the muted categories, or a member’s name',
    access: 'account',
    body: accountChangesSchema,
    response: accountSchema,
  }),
  deleteAccount: defineEndpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete a member account with all its rows and files',
    access: 'membership',
    body: z.object({ password: existingPasswordSchema }),
    response: noContentSchema,
  }),
  changePassword: defineEndpoint({
    method: 'POST',
    path: '/me/password',
    summary: 'Change the password and revoke every other token',
    access: 'session',
    body: z.object({ currentPassword: existingPasswordSchema, newPassword: newPasswordSchema }),
    response: noContentSchema,
  }),
  requestEmailChange: defineEndpoint({
    method: 'POST',
    path: '/me/email',
    summary: 'Check the password, and mail a code to a new e-mail address',
    access: 'membership',
    body: z.object({ email: emailSchema, password: existingPasswordSchema }),
    response: noContentSchema,
  }),
  confirmEmailChange: defineEndpoint({
    method: 'POST',
    path: '/me/email/confirm',
    summary: 'Replace the e-mail address with the one that received the code, and verify it',
    access: 'membership',
    body: z.object({ email: emailSchema, code: codeSchema }),
    response: accountSchema,
  }),
  requestPasswordReset: defineEndpoint({
    method: 'POST',
    path: '/auth/password/forgot',
    summary: 'Mail a reset code. The response is the same for an unknown address.',
    access: 'public',
    body: z.object({ email: emailSchema }),
    response: noContentSchema,
  }),
  resetPassword: defineEndpoint({
    method: 'POST',
    path: '/auth/password/reset',
    summary: 'Set a new password with a mailed code, verify the address and revoke every token',
    access: 'public',
    body: z.object({ email: emailSchema, code: codeSchema, password: newPasswordSchema }),
    response: noContentSchema,
  }),
};
