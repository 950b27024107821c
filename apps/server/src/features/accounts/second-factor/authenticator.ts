// Six digits, 30 seconds and SHA-1 are the library's defaults, and the only values that every authenticator app takes.
import { Secret, TOTP } from "otpauth";
import { seal, unseal } from "../../../sealing.ts";
import type { Runtime } from "../../../services.ts";
import { keyFor } from "../../../signing.ts";

export function newSecret(): string {
  return new Secret({ size: 20 }).base32;
}

/** The link that adds the account to an authenticator app. */
export function authenticatorLink(secret: string, email: string): string {
  return new TOTP({ issuer: "HR Timesheet Expense", label: email, secret }).toString();
}

/** The time step whose code this is, or null. The steps before and after now count too, since clocks differ. */
export function stepOfCode(secret: string, code: string, now: Date): number | null {
  const totp = new TOTP({ secret });
  const timestamp = now.getTime();
  const distance = totp.validate({ token: code, timestamp, window: 1 });
  return distance === null ? null : totp.counter({ timestamp }) + distance;
}

function keyOf({ secret }: Runtime, factorId: string): Buffer {
  return keyFor(secret, `second factor ${factorId}`);
}

export function sealSecret(runtime: Runtime, factorId: string, secret: string): Promise<string> {
  return seal(keyOf(runtime, factorId), secret);
}

export function unsealSecret(runtime: Runtime, factorId: string, sealed: string): Promise<string | null> {
  return unseal(keyOf(runtime, factorId), sealed);
}
