import { Refusal } from "@hr/rules/refusals/refusal";
import { checkEntries, type ScheduleInput } from "@hr/rules/schedules/schedule";
import type { MemberContext } from "../../context/context.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requirePermission } from "../../context/permissions.ts";
import { jsonb, refuseBreachOf } from "../../database/sql.ts";
import { loadAll, loadHolderIds, SCHEDULES, SHIFTS } from "./queries.ts";
import { findToChange, withVersion } from "./versions.ts";

export async function saveSchedule(context: MemberContext, input: ScheduleInput): Promise<string> {
  const { db, member, runtime } = context;
  const { id, name, active, validFrom, cycle } = input;
  requirePermission(member, "organisation.manage");

  await lockOrganisation(db);
  const before = findToChange(await loadAll(db, SCHEDULES), id);
  const kept = before?.versions.flatMap(({ days }) => days) ?? [];
  checkEntries(
    cycle.days.filter((entry) => !kept.includes(entry)),
    await loadAll(db, SHIFTS),
  );

  const isDefault = input.isDefault && active;
  if (isDefault) await db.updateTable("schedules").set({ isDefault: false }).execute();
  const row = { name, active, isDefault, versions: jsonb(withVersion(before, { ...cycle, validFrom })) };
  const write = before
    ? db.updateTable("schedules").set(row).where("id", "=", before.id).returning("id")
    : db.insertInto("schedules").values(row).returning("id");
  const saved = await write
    .executeTakeFirstOrThrow()
    .catch(refuseBreachOf("schedules_name", new Refusal("NAME_TAKEN", { field: "name" })));

  await runtime.effects.shiftsChanged(context, await loadHolderIds(db, "scheduleId", [saved.id]), validFrom);
  return saved.id;
}
