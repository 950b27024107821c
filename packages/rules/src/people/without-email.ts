import { ROLE_TABLE, type Role } from "../accounts/roles.ts";
import { Refusal } from "../refusals/refusal.ts";

/** What tells one person from another. An empty address means none. */
export interface Identifiers {
  email: string;
  payrollNumber?: string | null;
  codiceFiscale?: string | null;
}

export function checkIdentified({ email, payrollNumber, codiceFiscale }: Identifiers): void {
  if (!email && !payrollNumber && !codiceFiscale) throw new Refusal("EMAIL_OR_NUMBER_NEEDED", { field: "email" });
}

/** Without an address nobody can sign in, so whatever their role should decide would wait for ever. */
export function roleNeedsEmail(role: Role): boolean {
  return Object.keys(ROLE_TABLE[role].grants).length > 0;
}

export function checkEmailForRole({ email, role }: { email: string; role: Role }): void {
  if (!email && roleNeedsEmail(role)) throw new Refusal("ROLE_NEEDS_EMAIL", { field: "email" });
}
