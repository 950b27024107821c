import { FROM_THE_START } from "@hr/rules/calendar/dated";
import { Refusal } from "@hr/rules/refusals/refusal";
import { checkBands, STANDARD_CONTRACT_NAME, STANDARD_RULES, type ContractInput } from "@hr/rules/schedules/contract";
import { BUILT_IN_ITEMS } from "@hr/rules/schedules/pay-items";
import type { MemberContext } from "../../../context/context.ts";
import { lockOrganisation } from "../../../context/lock-organisation.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { jsonb, refuseBreachOf } from "../../../database/sql.ts";
import { announceChange } from "../../../live/announce.ts";
import { CONTRACTS, loadAll, loadHolderIds } from "../queries.ts";
import { findToChange, withVersion } from "../versions.ts";
import { addPayItems, loadPayItems } from "./pay-items.ts";

export async function saveContract(
  context: MemberContext,
  { id, validFrom, rules, ...contract }: ContractInput,
): Promise<string> {
  const { db, member, runtime } = context;
  requirePermission(member, "organisation.manage");

  await lockOrganisation(db);
  const before = findToChange(await loadAll(db, CONTRACTS), id);
  checkBands(rules.bands, await loadPayItems(db));
  if (before?.isDefault && !contract.isDefault) throw new Refusal("DEFAULT_CONTRACT_STAYS", { field: "isDefault" });
  if (contract.isDefault && !contract.active) throw new Refusal("DEFAULT_CONTRACT_STAYS", { field: "active" });

  if (contract.isDefault) await db.updateTable("contracts").set({ isDefault: false }).execute();
  const row = { ...contract, versions: jsonb(withVersion(before, { ...rules, validFrom })) };
  const write = before
    ? db.updateTable("contracts").set(row).where("id", "=", before.id).returning("id")
    : db.insertInto("contracts").values(row).returning("id");
  const saved = await write
    .executeTakeFirstOrThrow()
    .catch(refuseBreachOf("contracts_name", new Refusal("NAME_TAKEN", { field: "name" })));

  const holderIds = await loadHolderIds(db, "contractId", [saved.id]);
  await runtime.effects.calendarChanged(context, holderIds);
  if (rules.extraTime === "bank") await runtime.effects.hoursBankNeeded(context);
  await announceChange(db, holderIds);
  return saved.id;
}

export async function addStandardContract({ db, member }: MemberContext): Promise<void> {
  await addPayItems(db, BUILT_IN_ITEMS);
  await db
    .insertInto("contracts")
    .values({
      name: STANDARD_CONTRACT_NAME[member.language],
      isDefault: true,
      versions: jsonb([{ ...STANDARD_RULES, validFrom: FROM_THE_START }]),
    })
    .execute();
}
