import { Refusal } from "@hr/rules/refusals/refusal";
import { checkedHours, type ShiftInput } from "@hr/rules/schedules/shift";
import type { MemberContext } from "../../context/context.ts";
import { lockOrganisation } from "../../context/lock-organisation.ts";
import { requirePermission } from "../../context/permissions.ts";
import { jsonb, refuseBreachOf } from "../../database/sql.ts";
import { loadAll, loadShiftWorkerIds, SHIFTS } from "./queries.ts";
import { findToChange, withVersion } from "./versions.ts";

export async function saveShift(
  context: MemberContext,
  { id, validFrom, hours, ...shift }: ShiftInput,
): Promise<string> {
  const { db, member, runtime } = context;
  requirePermission(member, "organisation.manage");

  await lockOrganisation(db);
  const before = findToChange(await loadAll(db, SHIFTS), id);
  const row = { ...shift, versions: jsonb(withVersion(before, { ...checkedHours(hours), validFrom })) };
  const write = before
    ? db.updateTable("shifts").set(row).where("id", "=", before.id).returning("id")
    : db.insertInto("shifts").values(row).returning("id");
  const saved = await write
    .executeTakeFirstOrThrow()
    .catch(refuseBreachOf("shifts_name", new Refusal("NAME_TAKEN", { field: "name" })));

  await runtime.effects.shiftsChanged(context, await loadShiftWorkerIds(db, saved.id), validFrom);
  return saved.id;
}
