import type { Db } from "../../database/database.ts";
import type { Services } from "../../services.ts";

export type SignUp = Pick<Services, "openSignUp" | "founderEmail">;

export async function mayCreateOrganisation(db: Db, signUp: SignUp, email: string): Promise<boolean> {
  if (signUp.openSignUp) return true;
  return email === signUp.founderEmail && !(await hasOrganisation(db));
}

/** True of a server that has no organisation and lets nobody create one. */
export async function lacksFounder(db: Db, signUp: SignUp): Promise<boolean> {
  return !signUp.openSignUp && !signUp.founderEmail && !(await hasOrganisation(db));
}

async function hasOrganisation(db: Db): Promise<boolean> {
  return (await db.selectFrom("organisations").select("id").limit(1).executeTakeFirst()) !== undefined;
}
