import { Refusal } from "@hr/rules/refusals/refusal";
import type { WaitingPunchesInput } from "@hr/rules/terminals/file-punch";
import type { MemberContext } from "../../../context/context.ts";
import { lockMember } from "../../../context/lock-member.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { announceChange } from "../../../live/announce.ts";
import { translatedPeriod } from "../../../translated.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";
import { IS_WAITING } from "./waiting-queries.ts";

/** They stay stored, so that no later file brings them back. Refused unless they are as many as the member saw. */
export async function leaveOutPunches(context: MemberContext, seen: WaitingPunchesInput): Promise<number> {
  const { db, member, organisation } = context;
  const { codeKind, code, memberId = null, reason, start, end, count } = seen;
  requirePermission(member, "attendance.import");
  if (memberId) await lockMember(db, memberId);

  const { numUpdatedRows } = await db
    .updateTable("filePunches")
    .set({ outcome: "leftOut" })
    .where((eb) => eb.and({ codeKind, code, outcome: reason }))
    .where("memberId", "is not distinct from", memberId)
    .where("workDate", ">=", start)
    .where("workDate", "<=", end)
    .where(IS_WAITING)
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) !== count) throw new Refusal("WAITING_PUNCHES_CHANGED");

  const dates = translatedPeriod(seen);
  await recordAudit(context, {
    topic: "corrections",
    memberId,
    summary: {
      en: `Left out punches of “${code}” for ${dates.en}`,
      it: `Ha escluso delle timbrature di «${code}»: ${dates.it}`,
    },
    changes: [{ label: { en: "Punches", it: "Timbrature" }, before: count, after: null }],
  });
  await announceChange(db, [organisation.id]);
  return count;
}
