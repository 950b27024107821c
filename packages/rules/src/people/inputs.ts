import { z } from "zod";
import { dateField, emailField, idField, nameField, requiredText } from "../input/fields.ts";
import { LANGUAGES } from "../language.ts";
import { badgeNumberField } from "./badge-number.ts";
import { roleChoice } from "./role-choice.ts";

export const MAX_HALF_DAY_HOURS = 12;

export const MAX_PAYROLL_NUMBER_LENGTH = 30;
export const payrollNumberField = requiredText(MAX_PAYROLL_NUMBER_LENGTH);

/** Empty for someone who has no address. */
export const optionalEmailField = z
  .string()
  .transform((text) => text.trim() || undefined)
  .pipe(emailField.default(""));

export const ownDetailsInput = z.object({ name: nameField, language: z.enum(LANGUAGES) });
export type OwnDetailsInput = z.output<typeof ownDetailsInput>;

/** When a person is saved, any of these that is left out stays as it is. */
const particulars = {
  givenName: nameField.nullish(),
  surname: nameField.nullish(),
  department: nameField.nullish(),
  codiceFiscale: requiredText(40).nullish(),
  badgeNumber: badgeNumberField.nullish(),
};

export const invitationInput = ownDetailsInput.extend({
  ...particulars,
  name: nameField.nullish(),
  email: optionalEmailField,
  ...roleChoice.shape,
  managerId: idField.nullish(),
  siteId: idField.nullish(),
  profileId: idField.nullish(),
  payrollNumber: payrollNumberField.nullish(),
  hireDate: dateField.nullish(),
});
export type InvitationInput = z.output<typeof invitationInput>;

export const resendInput = z.object({ id: idField, email: emailField });
export type ResendInput = z.output<typeof resendInput>;

export const personInput = ownDetailsInput.extend({
  ...particulars,
  id: idField,
  email: optionalEmailField,
  managerId: idField.nullable().default(null),
  profileId: idField.nullable().default(null),
  payrollNumber: payrollNumberField.nullable().default(null),
  hireDate: dateField,
  leavingDate: dateField.nullable().default(null),
  successorId: idField.nullish(),
  moveWaitingRequests: z.boolean().nullish(),
});
export type PersonInput = z.output<typeof personInput>;

export const halfDayMinutes = z
  .int()
  .min(0)
  .max(MAX_HALF_DAY_HOURS * 60);

/** Whatever is left out stays as it is on that date. A new pattern takes the place of a schedule that is not named. */
export const termsInput = z.object({
  memberId: idField,
  validFrom: dateField,
  siteId: idField,
  pattern: z
    .array(z.object({ morning: halfDayMinutes, afternoon: halfDayMinutes }))
    .length(7)
    .nullish(),
  scheduleId: idField.nullish(),
  cycleStart: dateField.nullish(),
  contractId: idField.nullish(),
  exemptFromClocking: z.boolean(),
  keepsTimesheet: z.boolean().nullish(),
  /** See `carriedForward`. */
  carryForward: z.boolean().optional(),
});
export type TermsInput = z.output<typeof termsInput>;

export const MAX_GROUPS = 20;

/** A schedule or a contract that is left out stays. A schedule of null gives people their own hours back. */
export const assignmentInput = z.object({
  validFrom: dateField,
  scheduleId: idField.nullish(),
  contractId: idField.nullish(),
  groups: z
    .array(z.object({ memberIds: z.array(idField).min(1).max(5000), cycleStart: dateField.nullish() }))
    .min(1)
    .max(MAX_GROUPS),
});
export type AssignmentInput = z.output<typeof assignmentInput>;
