import { z } from "zod";
import { idField, nameField, requiredText } from "../../input/fields.ts";

export const PAIRING_MINUTES = 10;

export const kioskInput = z.object({ name: nameField, siteId: idField });
export type KioskInput = z.output<typeof kioskInput>;

export const pairingInput = z.object({
  code: requiredText(20).transform((code) => code.toUpperCase().replace(/[\s-]/g, "")),
  /** Made by the device, so that it can ask again if the answer is lost. */
  pairingId: idField,
});
export type PairingInput = z.output<typeof pairingInput>;
