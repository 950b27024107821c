import { CODE_MINUTES } from "@hr/rules/accounts/inputs";
import { MINUTE_MS } from "@hr/rules/calendar/instants";
import type { DurableStore } from "../../device/device.ts";

const KEY = "awaited-code";

/** A phone may close the app, or reload the page, while its owner is reading the e-mail. */
export function rememberAwaitedCode(storage: DurableStore, email: string): Promise<void> {
  return storage.set(KEY, JSON.stringify({ email, expiresAt: Date.now() + CODE_MINUTES * MINUTE_MS }));
}

export function forgetAwaitedCode(storage: DurableStore): Promise<void> {
  return storage.remove(KEY);
}

/** The address for which this device has asked for a code that still works. */
export async function addressAwaitingCode(storage: DurableStore): Promise<string | null> {
  const awaited: { email: string; expiresAt: number } | null = JSON.parse((await storage.get(KEY)) ?? "null");
  return awaited && Date.now() < awaited.expiresAt ? awaited.email : null;
}
