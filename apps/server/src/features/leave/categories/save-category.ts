import { yearOf } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { policyIn, withPolicy, type AbsenceCategory, type AbsenceCategoryInput } from "@hr/rules/leave/category";
import { CATEGORY_LABELS, CATEGORY_WORDS } from "@hr/rules/leave/category-words";
import { Refusal } from "@hr/rules/refusals/refusal";
import type { MemberContext } from "../../../context/context.ts";
import { notAllowed, requirePermission } from "../../../context/permissions.ts";
import type { Db } from "../../../database/database.ts";
import { jsonb, refuseBreachOf } from "../../../database/sql.ts";
import { auditSetting, type AuditValue } from "../../organisation/audit/audit.ts";
import { nameToSave } from "../../organisation/category-name.ts";
import { recountLeave, yieldToWorkInOpenMonths } from "../recount-leave.ts";
import { selectCategories } from "./category-queries.ts";

// Categories are always listed whole.
const MAX_CATEGORIES = 200;

type Settings = AbsenceCategoryInput & Pick<AbsenceCategory, "kind" | "byTheHour">;

export async function saveAbsenceCategory(context: MemberContext, input: AbsenceCategoryInput): Promise<string> {
  const { db, member, now, organisation } = context;
  const { id, policy, ...settings } = input;
  requirePermission(member, "organisation.manage");

  const categories = await selectCategories(db).execute();
  const before = categories.find((category) => category.id === id);
  if (id && !before) throw notAllowed();
  if (!id && categories.length >= MAX_CATEGORIES)
    throw new Refusal("TOO_MANY_ITEMS", { values: { limit: MAX_CATEGORIES } });
  const userIds = before ? await loadUserIds(db, before.id) : [];
  if (before && input.unit !== before.unit && (userIds.length > 0 || (await isInAContract(db, before.id))))
    throw new Refusal("ABSENCE_CATEGORY_IN_USE", { field: "unit" });

  // Its leave may lie over other leave, and both would then count.
  if (userIds.length > 0 && before?.kind === "sickness" && input.kind && input.kind !== "sickness")
    throw new Refusal("SICKNESS_CATEGORY_IN_USE", { field: "kind" });

  const year = yearOf(dateInZone(now, organisation.timeZone));
  const row = {
    ...settings,
    ...(await nameToSave(context, "absenceCategories", input)),
    kind: input.kind ?? before?.kind ?? "paid",
    byTheHour: input.unit === "days" && (input.byTheHour ?? before?.byTheHour ?? false),
    policies: jsonb(withPolicy(before?.policies ?? [], { ...policy, year, deducts: input.deducts })),
  };
  const write = id
    ? db.updateTable("absenceCategories").set(row).where("id", "=", id).returning("id")
    : db.insertInto("absenceCategories").values(row).returning("id");
  const saved = await write
    .executeTakeFirstOrThrow()
    .catch(refuseBreachOf("hours_bank_keeps_hours", new Refusal("HOURS_BANK_KEEPS_HOURS")))
    .catch(refuseBreachOf("absence_categories_name", new Refusal("NAME_TAKEN", { field: "name" })));

  const former = before && { ...before, policy: policyIn(before.policies, year) };
  const current = { ...row, policy };
  if (former && countsDifferently(former, current)) await recountLeave(context, userIds);
  if (former && former.kind !== "sickness" && current.kind === "sickness") await yieldToWorkInOpenMonths(db, saved.id);
  await auditCategory(context, former, current);
  return saved.id;
}

/** Whether a category keeps a balance, and how that is given, decide what a day costs in a six-day leave week. */
function countsDifferently(before: Settings, after: Settings): boolean {
  return (
    before.countsCalendarDays !== after.countsCalendarDays ||
    before.kind !== after.kind ||
    before.deducts !== after.deducts ||
    before.policy.accrual !== after.policy.accrual
  );
}

async function isInAContract(db: Db, categoryId: string): Promise<boolean> {
  const contract = await db
    .selectFrom("contracts")
    .select("id")
    .where("versions", "@>", jsonb([{ allowances: [{ categoryId }] }]))
    .executeTakeFirst();
  return contract !== undefined;
}

/** Everyone who has leave, an opening balance, an adjustment or an allowance of their own in the category. */
async function loadUserIds(db: Db, categoryId: string): Promise<string[]> {
  const users = await db
    .selectFrom("leaveRequests")
    .select("memberId")
    .where("categoryId", "=", categoryId)
    .union(db.selectFrom("openingBalances").select("memberId").where("categoryId", "=", categoryId))
    .union(db.selectFrom("leaveAdjustments").select("memberId").where("categoryId", "=", categoryId))
    .union(db.selectFrom("personalAllowances").select("memberId").where("categoryId", "=", categoryId))
    .execute();
  return users.map(({ memberId }) => memberId);
}

const CATEGORY = { noun: { en: "the absence category", it: "la causale di assenza" }, labels: CATEGORY_LABELS };

type AuditedCategory = Record<keyof typeof CATEGORY_LABELS, AuditValue> & { name: string };

function inWords({ policy, ...category }: Settings): AuditedCategory {
  return {
    ...category,
    ...policy,
    kind: CATEGORY_WORDS[category.kind],
    unit: CATEGORY_WORDS[category.unit],
    accrual: CATEGORY_WORDS[policy.accrual],
  };
}

function auditCategory(context: MemberContext, before: Settings | undefined, after: Settings): Promise<void> {
  return auditSetting(context, CATEGORY, before ? inWords(before) : null, inWords(after));
}
