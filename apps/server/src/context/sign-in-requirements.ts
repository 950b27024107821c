import { requiredOf, SIGN_IN_REQUIREMENTS } from "@hr/rules/accounts/sign-in-requirements";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "./context.ts";
import { hasAccess } from "./leavers.ts";

/** Refuses a session that lacks what its organisation requires now. The viewer tells the app what that is. */
export async function checkSignInRequirements({ db, now, caller, member }: MemberContext): Promise<void> {
  if (caller.kind !== "session") return;
  const required = requiredOf(member, caller.required);
  const lacksOne = SIGN_IN_REQUIREMENTS.some((each) => required[each] && !caller.met[each]);

  // A leaver cannot sign in again, and their session only delivers what is queued.
  // Every released app keeps its queue at this code. At a new one, it would mark each write as refused.
  if (lacksOne && (await hasAccess(db, now, member.id))) throw new Refusal("SESSION_LAPSED");
}
