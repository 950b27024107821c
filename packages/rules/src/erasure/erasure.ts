import { z } from "zod";
import { Refusal } from "../refusals/refusal.ts";
import { foldText } from "../search.ts";

/** As long as Italian law has a company keep its accounting records. */
export const DEFAULT_RETENTION_YEARS = 10;

export const retentionInput = z.object({ years: z.int().min(1).max(50) });

/** What stands in the way of erasing a person. */
export const ERASURE_BLOCKERS = [
  "hasAccess",
  "retention",
  "owedToThem",
  "owedByThem",
  "unpaidRun",
  "waitingRequest",
  "draftDelivery",
  "namedDocument",
] as const;

export type ErasureBlocker = (typeof ERASURE_BLOCKERS)[number];

/** Capitals, accents and spaces do not matter. */
export function checkTypedName(typed: string, name: string): void {
  const keyOf = (text: string): string => foldText(text).replace(/\s/g, "");
  if (keyOf(typed) !== keyOf(name)) throw new Refusal("NOT_THEIR_NAME", { field: "typedName", values: { name } });
}
