import { z } from "zod";
import { emailField, nameField } from "../input/fields.ts";

export const CLIENTS = ["mobile", "web"] as const;
export type Client = (typeof CLIENTS)[number];

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const RESET_CODE_HOURS = 24;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 200;

export const deviceInput = z.object({ client: z.enum(CLIENTS), name: nameField });
export type DeviceInput = z.output<typeof deviceInput>;

export const codeRequestInput = z.object({ email: emailField });

/** A code typed as `123 456` must not use up one of its few tries. */
const codeField = z
  .string()
  .overwrite((code) => code.replace(/\s/g, ""))
  .min(1)
  .max(20);

export const codeSignInInput = z.object({ email: emailField, code: codeField });
export type CodeSignInInput = z.output<typeof codeSignInInput>;

export const passwordSignInInput = z.object({
  email: emailField,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type PasswordSignInInput = z.output<typeof passwordSignInInput>;

export const passwordInput = z.object({
  password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
  currentPassword: z.string().max(MAX_PASSWORD_LENGTH).nullish(),
});
export type PasswordInput = z.output<typeof passwordInput>;

/** A code of an authenticator app, or a recovery code, however its groups and letters are typed. */
export const secondFactorCodeInput = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, "").toUpperCase())
    .min(1)
    .max(40),
});

export const singleSignOnInput = z.object({ ticket: z.string().max(1000), answer: z.string().max(10_000) });
export type SingleSignOnInput = z.output<typeof singleSignOnInput>;

export const accountDeletionInput = z.object({ email: emailField });

export const pushTokenInput = z.object({ token: z.string().regex(/^Expo(nent)?PushToken\[[!-~]{1,200}\]$/) });
