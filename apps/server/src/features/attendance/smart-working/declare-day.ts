import { checkSmartWorkingLeft, checkTakingBack } from "@hr/rules/attendance/smart-working";
import { monthOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { loadAccess } from "../../../context/permissions.ts";
import { translatedDate } from "../../../translated.ts";
import { recordAudit } from "../../organisation/audit/audit.ts";
import { lockDayToChange } from "../day-to-change.ts";
import { loadSettings } from "../settings-queries.ts";
import { loadSmartWorkingBalance } from "./queries.ts";

interface Declaration {
  memberId?: string | null;
  date: CalendarDate;
  /** False takes the day back. */
  declared: boolean;
}

export async function declareSmartWorking(context: MemberContext, input: Declaration): Promise<boolean> {
  const { db, member, now } = context;
  const { date, declared } = input;
  const day = { memberId: input.memberId ?? member.id, date };

  // Two declarations at once must not both take the last day.
  const { name, timeZone } = await lockDayToChange(context, day);
  const existing = await db
    .selectFrom("smartWorkingDays")
    .select("date")
    .where((eb) => eb.and(day))
    .executeTakeFirst();
  if (declared === Boolean(existing)) return declared;

  if (declared) {
    if (!(await loadSettings(db)).smartWorkingEnabled) throw new Refusal("SMART_WORKING_OFF");
    checkSmartWorkingLeft(await loadSmartWorkingBalance(db, day.memberId, monthOf(date)));
    await db.insertInto("smartWorkingDays").values(day).execute();
  } else {
    checkTakingBack(date, dateInZone(now, timeZone), await loadAccess(context, day.memberId));
    await db
      .deleteFrom("smartWorkingDays")
      .where((eb) => eb.and(day))
      .execute();
  }

  if (day.memberId !== member.id) await auditDeclaration(context, name, input);
  return declared;
}

function auditDeclaration(
  context: MemberContext,
  name: string,
  { memberId, date, declared }: Declaration,
): Promise<void> {
  const day = translatedDate(date);
  return recordAudit(context, {
    topic: "corrections",
    memberId,
    summary: {
      en: `Changed the smart working of ${name} on ${day.en}`,
      it: `Ha modificato lo smart working di ${name} del ${day.it}`,
    },
    changes: [{ label: { en: "Smart working", it: "Smart working" }, before: !declared, after: declared }],
  });
}
