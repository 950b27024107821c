import type { Db } from "../../database/database.ts";
import type { Services } from "../../services.ts";
import { StartupError } from "../../startup-error.ts";

export type SignUp = Pick<Services, "openSignUp" | "founderEmail">;

export async function mayCreateOrganisation(db: Db, signUp: SignUp, email: string): Promise<boolean> {
  if (signUp.openSignUp) return true;
  return email === signUp.founderEmail && !(await hasOrganisation(db));
}

/** Nobody could use a server that has no organisation and lets nobody create one. */
export async function checkFounderIsNamed(db: Db, signUp: SignUp): Promise<void> {
  if (signUp.openSignUp || signUp.founderEmail || (await hasOrganisation(db))) return;
  throw new StartupError(
    "This server has no organisation yet: set FOUNDER_EMAIL to the e-mail address of the person who will create it.",
  );
}

async function hasOrganisation(db: Db): Promise<boolean> {
  return (await db.selectFrom("organisations").select("id").limit(1).executeTakeFirst()) !== undefined;
}
