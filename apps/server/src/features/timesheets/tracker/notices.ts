import type { Translated } from "@hr/rules/language";
import type { OrganisationContext } from "../../../context/context.ts";
import { notifyHolders } from "../../notifications/notify-holders.ts";

export const NAMES_TO_MATCH: Translated = {
  en: "The time tracker has people or projects that need matching before their hours can be imported.",
  it: "Nel time tracker ci sono persone o progetti da abbinare prima di poterne importare le ore.",
};

export const NIGHTLY_IMPORT_FAILED: Translated = {
  en: "The nightly import from the time tracker did not succeed.",
  it: "L'importazione notturna dal time tracker non è riuscita.",
};

export function tellHr(context: OrganisationContext, text: Translated): Promise<void> {
  return notifyHolders(context, "organisation.manage", { topic: "reminders", text, path: "/settings/time-tracker" });
}
