import { z } from "zod";
import { nameField } from "../input/fields.ts";
import { KEY_PERMISSIONS } from "./key-permissions.ts";

export const MAX_KEY_DAYS = 730;

/** HR is told this long before a key's last day. */
export const KEY_WARNING_DAYS = 14;

export const apiKeyInput = z.object({
  name: nameField,
  permissions: z.array(z.enum(KEY_PERMISSIONS)).min(1),
  days: z.int().min(1).max(MAX_KEY_DAYS),
});
export type ApiKeyInput = z.output<typeof apiKeyInput>;
