import type { MemberContext } from "../../context/context.ts";
import { notAllowed, requirePermission } from "../../context/permissions.ts";
import { recordAudit } from "../organisation/audit/audit.ts";
import { enteredHolidayChanged } from "./holidays-changed.ts";

export async function removeHoliday(context: MemberContext, id: string): Promise<string> {
  requirePermission(context.member, "organisation.manage");
  const holiday = await context.db
    .deleteFrom("holidays")
    .where("id", "=", id)
    .returning(["name", "date", "siteId"])
    .executeTakeFirstOrThrow(notAllowed);

  await enteredHolidayChanged(context, [holiday]);
  await recordAudit(context, {
    topic: "settings",
    summary: { en: `Removed the holiday ${holiday.name}`, it: `Ha rimosso la festività ${holiday.name}` },
    changes: [{ label: { en: "Date", it: "Data" }, before: holiday.date, after: null }],
  });
  return id;
}
