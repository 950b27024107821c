import { FROM_THE_START } from "@hr/rules/calendar/dated";
import type { CalendarDate } from "@hr/rules/calendar/dates";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { lockMember } from "../../context/lock-member.ts";
import { requirePermissionFor } from "../../context/permissions.ts";
import { termsChanged } from "./terms-changed.ts";
import { listTerms } from "./terms.ts";

/** The terms before these then go on applying. */
export async function removeTerms(
  context: MemberContext,
  { memberId, validFrom }: { memberId: string; validFrom: CalendarDate },
): Promise<void> {
  const { db } = context;
  await requirePermissionFor(context, "people.manage", memberId);
  if (validFrom === FROM_THE_START) throw new Refusal("FIRST_TERMS_STAY");
  await lockMember(db, memberId);

  const history = await listTerms(context, memberId);
  await db.deleteFrom("terms").where("memberId", "=", memberId).where("validFrom", "=", validFrom).execute();
  await termsChanged(context, { memberId, validFrom }, history);
}
