import { dateField, idField, monthField } from "@hr/rules/input/fields";

const isId = (text: string): boolean => idField.safeParse(text).success;
const isDate = (text: string): boolean => dateField.safeParse(text).success;
const isVersion = (text: string): boolean => /^[1-9]\d{0,5}$/.test(text);

/** A parameter's name means the same in every screen's address. */
const CHECKS = new Map<string, (text: string) => boolean>([
  ["id", isId],
  ["memberId", isId],
  ["categoryId", isId],
  ["customerId", isId],
  ["managerId", isId],
  ["projectId", isId],
  ["partId", isId],
  ["siteId", isId],
  ["tripId", isId],
  ["date", isDate],
  ["from", isDate],
  ["weekStart", isDate],
  ["month", (text) => monthField.safeParse(text).success],
  ["version", isVersion],
  ["since", isVersion],
]);

/** False for an address that was mistyped or cut short. */
export function areWellFormed(params: object = {}): boolean {
  return Object.entries(params).every(([name, text]) => text === undefined || (CHECKS.get(name)?.(text) ?? true));
}
