import type { RefusalCode } from "@hr/rules/refusals/codes";
import { z } from "zod";
import { isRefusalCode } from "./create-api.ts";

/** Reads a refusal that was kept or sent as JSON text. */
export const refusalDetails = z.object({
  code: z.custom<RefusalCode>(isRefusalCode),
  field: z.string().optional(),
  values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});
