import { isDeepStrictEqual } from "node:util";
import { inForceOn } from "@hr/rules/calendar/dated";
import type { TermsInput } from "@hr/rules/people/inputs";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../context/context.ts";
import { lockMember } from "../../context/lock-member.ts";
import { notAllowed, requirePermissionFor } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { termsChanged } from "./terms-changed.ts";
import { listTerms, requireManagedSite, writeTerms } from "./terms.ts";

/** Sets a person's site, hours and contract from a date, in place of any that start on that date. */
export async function saveTerms(context: MemberContext, input: TermsInput): Promise<void> {
  const { db } = context;
  await requirePermissionFor(context, "people.manage", input.memberId);
  requireManagedSite(context.member, input.siteId);

  await lockMember(db, input.memberId);
  const history = await listTerms(context, input.memberId);
  const before = inForceOn(history, input.validFrom);
  const pattern = input.pattern ?? before.pattern;
  const keptScheduleId = isDeepStrictEqual(pattern, before.pattern) ? before.scheduleId : null;
  const terms = {
    ...input,
    pattern,
    scheduleId: input.scheduleId === undefined ? keptScheduleId : input.scheduleId,
    cycleStart: input.cycleStart ?? before.cycleStart,
    contractId: input.contractId ?? before.contractId,
  };

  if (terms.scheduleId && terms.scheduleId !== before.scheduleId) await checkActive(db, "schedules", terms.scheduleId);
  if (terms.contractId !== before.contractId) await checkActive(db, "contracts", terms.contractId);
  await writeTerms(db, [terms]);
  await termsChanged(context, input, history);
}

async function checkActive(db: Db, table: "schedules" | "contracts", id: string): Promise<void> {
  const { active } = await db
    .selectFrom(table)
    .select("active")
    .where("id", "=", id)
    .executeTakeFirstOrThrow(notAllowed);
  if (active) return;
  throw table === "schedules"
    ? new Refusal("SCHEDULE_ARCHIVED", { field: "scheduleId" })
    : new Refusal("CONTRACT_ARCHIVED", { field: "contractId" });
}
