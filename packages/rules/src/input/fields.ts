import { z } from "zod";
import { IN_KNOWN_YEARS } from "../calendar/dates.ts";
import { parseInput } from "./parse-input.ts";

/** PostgreSQL cannot store the NUL character, so no text may hold one. */
export function optionalText(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !text.includes("\0"));
}

export function requiredText(maxLength: number): z.ZodString {
  return optionalText(maxLength).min(1);
}

export const MAX_NAME_LENGTH = 120;

export const nameField = requiredText(MAX_NAME_LENGTH);
export const noteField = optionalText(2000);
export const idField = z.guid();
export const emailField = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const dateField = z.iso.date().regex(IN_KNOWN_YEARS);
export const monthField = z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/);
export const yearField = z.int().min(1900).max(2199);

const namedDates = z.record(z.string(), dateField);

/** For a form's date that is part of no larger input. */
export function checkDate(date: string, field: string): void {
  parseInput(namedDates, { [field]: date });
}
