import { minutesBetween } from "@hr/rules/calendar/instants";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { Runtime } from "../../../services.ts";
import type { Session } from "../sessions.ts";
import { spendCode } from "../sign-in-with-code.ts";
import { spendSecondFactorCode } from "./spend-code.ts";

const CONFIRMED_MINUTES = 15;

/** Whoever finds a device that is signed in must not be able to set up, replace or turn off its owner's factor. */
export function requireRecentProof({ confirmedAt, startedAt }: Session, now: Date): void {
  if (minutesBetween(confirmedAt ?? startedAt, now) >= CONFIRMED_MINUTES) throw new Refusal("CONFIRM_IDENTITY");
}

/** Takes an e-mailed code only from someone who has no authenticator app. */
export async function confirmIdentity(runtime: Runtime, session: Session, code: string): Promise<void> {
  if (session.hasAuthenticator) await spendSecondFactorCode(runtime, session.accountId, code);
  else await spendCode(runtime, { email: session.email, code });

  await runtime.database.owner
    .updateTable("sessions")
    .set({ confirmedAt: runtime.clock() })
    .where("id", "=", session.id)
    .execute();
}
