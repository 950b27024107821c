import { z } from "zod";
import { dateField, idField, nameField, requiredText } from "../input/fields.ts";
import { LANGUAGES } from "../language.ts";
import { AREAS } from "./areas.ts";

export const CLOCKS_PER_DAY = [1, 2, 4] as const;
export const AUDIT_TOPICS = ["settings", "people", "decisions", "corrections", "payments", "payroll"] as const;
export type AuditTopic = (typeof AUDIT_TOPICS)[number];

const place = { country: requiredText(2), timeZone: requiredText(60) };

const settings = { name: nameField, ...place, currency: requiredText(3), clocksPerDay: z.literal(CLOCKS_PER_DAY) };

const switches = { mealVouchersEnabled: z.boolean(), smartWorkingEnabled: z.boolean() };

const clockTime = z.iso.time({ precision: -1 });
export const timeRange = z.object({ start: clockTime, end: clockTime });
export const MAX_INTERVALS = 4;

export const newOrganisationInput = z.object({
  founderName: nameField,
  founderHireDate: dateField.nullish(),
  language: z.enum(LANGUAGES),
  ...settings,
  sites: z
    .array(z.object({ city: nameField, name: nameField }))
    .min(1)
    .max(100),
  /** From Monday to Friday. Without them, people work a flexible 4 + 4 hours. */
  usualHours: z.array(timeRange).min(1).max(MAX_INTERVALS).nullish(),
  flags: z.object({ areas: z.array(z.enum(AREAS)), ...switches }).nullish(),
});
export type NewOrganisationInput = z.output<typeof newOrganisationInput>;

export const organisationInput = z.object({ ...settings, ...switches });
export type OrganisationInput = z.output<typeof organisationInput>;

export const siteInput = z.object({
  id: idField.nullish(),
  city: nameField,
  name: nameField,
  ...place,
  active: z.boolean(),
});
export type SiteInput = z.output<typeof siteInput>;

/** A customer or a profile. */
export const namedRecordInput = z.object({ id: idField.nullish(), name: nameField, active: z.boolean() });
export type NamedRecordInput = z.output<typeof namedRecordInput>;
