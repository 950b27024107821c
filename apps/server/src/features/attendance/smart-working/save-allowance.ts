import type { SmartWorkingAllowance } from "@hr/rules/attendance/settings";
import type { MemberContext } from "../../../context/context.ts";
import { lockMember } from "../../../context/lock-member.ts";
import { requirePermissionFor } from "../../../context/permissions.ts";
import { translatedMonth } from "../../../translated.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";
import { loadVisiblePerson } from "../visible-people.ts";

type AllowanceKey = Omit<SmartWorkingAllowance, "days">;

/** Sets a person's allowance from a month on. With no days, that allowance is removed. */
export async function saveAllowance(
  context: MemberContext,
  { memberId, fromMonth, days }: AllowanceKey & { days: number | null },
): Promise<boolean> {
  const { db } = context;
  await requirePermissionFor(context, "attendance.manage", memberId);
  const { name } = await loadVisiblePerson(context, memberId);
  await lockMember(db, memberId);

  const before = await db
    .deleteFrom("smartWorkingAllowances")
    .where("memberId", "=", memberId)
    .where("fromMonth", "=", fromMonth)
    .returning("days")
    .executeTakeFirst();
  if (days !== null) await db.insertInto("smartWorkingAllowances").values({ memberId, fromMonth, days }).execute();

  const month = translatedMonth(fromMonth);
  await recordAudit(context, {
    topic: "people",
    memberId,
    summary: {
      en: `Changed the smart-working allowance of ${name} from ${month.en}`,
      it: `Ha modificato i giorni di smart working di ${name} da ${month.it}`,
    },
    changes: [{ label: { en: "Days a month", it: "Giorni al mese" }, before: before?.days ?? null, after: days }],
  });
  return true;
}
