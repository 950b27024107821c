import { z } from "zod";
import { dateField, idField, nameField, requiredText } from "../input/fields.ts";
import { Refusal } from "../refusals/refusal.ts";

export const HOLIDAY_KINDS = ["patron", "public"] as const;
export type HolidayKind = (typeof HOLIDAY_KINDS)[number];

export const holidayInput = z
  .object({
    id: idField.nullish(),
    kind: z.enum(HOLIDAY_KINDS),
    name: nameField,
    date: dateField,
    siteId: idField.nullable().default(null),
    yearly: z.boolean(),
  })
  .transform((holiday) => ({ ...holiday, yearly: holiday.yearly || holiday.kind === "patron" }));
export type HolidayInput = z.output<typeof holidayInput>;

export function checkHoliday({ kind, siteId }: HolidayInput): void {
  if (kind === "patron" && siteId === null) throw new Refusal("PATRON_DAY_NEEDS_SITE", { field: "siteId" });
}

export const holidayEditInput = z.object({
  country: requiredText(2),
  original: dateField,
  name: nameField,
  date: dateField,
  removed: z.boolean(),
});
export type HolidayEditInput = z.output<typeof holidayEditInput>;

export const holidayImportInput = z.object({
  country: requiredText(2),
  region: requiredText(20).nullable().default(null),
  siteId: idField.nullable().default(null),
});
export type HolidayImportInput = z.output<typeof holidayImportInput>;
