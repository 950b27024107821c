import { z } from "zod";
import { dateField, idField, nameField } from "../input/fields.ts";

export const BULK_FIELDS = ["manager", "department", "site", "profile"] as const;
export type BulkField = (typeof BULK_FIELDS)[number];

export const DAYS_TO_UNDO = 7;

const people = z.object({ memberIds: z.array(idField).min(1).max(5000) });

/** One new value for many people. Null empties the field. */
export const bulkChangeInput = z.discriminatedUnion("field", [
  people.extend({ field: z.literal("manager"), managerId: idField.nullable() }),
  people.extend({ field: z.literal("department"), department: nameField.nullable() }),
  people.extend({ field: z.literal("site"), siteId: idField, validFrom: dateField }),
  people.extend({ field: z.literal("profile"), profileId: idField.nullable() }),
]);
export type BulkChangeInput = z.output<typeof bulkChangeInput>;
