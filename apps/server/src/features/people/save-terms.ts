import { isDeepStrictEqual } from "node:util";
import { canAtSite } from "@hr/rules/accounts/access";
import { carriedForward, inForceOn } from "@hr/rules/calendar/dated";
import type { TermsInput } from "@hr/rules/people/inputs";
import type { Terms } from "@hr/rules/people/terms";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { Member, MemberContext } from "../../context/context.ts";
import { lockMember } from "../../context/lock-member.ts";
import { notAllowed, requirePermissionFor } from "../../context/permissions.ts";
import type { Db } from "../../database/database.ts";
import { termsChanged } from "./terms-changed.ts";
import { listTerms, requireManagedSite, writeTerms, type NamedTerms } from "./terms.ts";

/** Sets a person's site, hours and contract from a date, in place of any that start on that date. */
export async function saveTerms(context: MemberContext, input: TermsInput): Promise<void> {
  const { db } = context;
  const { memberId, carryForward } = input;
  await requirePermissionFor(context, "people.manage", memberId);
  requireManagedSite(context.member, input.siteId);

  await lockMember(db, memberId);
  const history = await listTerms(context, memberId);
  const terms = await termsOfInput(db, input, history);
  const later = carryForward ? laterTermsAfter(context.member, history, terms) : [];
  await writeTerms(
    db,
    [terms, ...later].map((each) => ({ ...each, memberId })),
  );
  await termsChanged(context, input, history);
}

/** Fills in what the input leaves out, from the terms in force on its date. */
export async function termsOfInput(db: Db, input: TermsInput, history: NamedTerms[]): Promise<Terms> {
  const { validFrom, siteId, exemptFromClocking } = input;
  const before = inForceOn(history, validFrom);
  const hasNewPattern = input.pattern && !isDeepStrictEqual(input.pattern, before.week);
  const keptScheduleId = hasNewPattern ? null : before.scheduleId;
  const scheduleId = input.scheduleId === undefined ? keptScheduleId : input.scheduleId;
  const contractId = input.contractId ?? before.contractId;

  if (scheduleId && scheduleId !== before.scheduleId) await checkActive(db, "schedules", scheduleId);
  if (contractId !== before.contractId) await checkActive(db, "contracts", contractId);
  return {
    ...before,
    validFrom,
    siteId,
    exemptFromClocking,
    keepsTimesheet: input.keepsTimesheet ?? before.keepsTimesheet,
    scheduleId,
    contractId,
    // A person's own hours wait unchanged behind a schedule.
    pattern: scheduleId ? before.pattern : (input.pattern ?? before.pattern),
    cycleStart: input.cycleStart ?? before.cycleStart,
  };
}

/** The later terms with a change carried into them. Those at a site that the member does not manage stay as they are. */
export function laterTermsAfter<Item extends Omit<Terms, "timeZone">>(
  member: Member,
  history: Item[],
  change: Item,
): Item[] {
  const managed = history.filter(({ siteId }) => canAtSite(member, "people.manage", siteId));
  return carriedForward(history, change, ["scheduleId", "cycleStart", "pattern"]).filter(
    ({ validFrom }) => validFrom > change.validFrom && managed.some((terms) => terms.validFrom === validFrom),
  );
}

export async function checkActive(db: Db, table: "schedules" | "contracts", id: string): Promise<void> {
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
