import { yearOf } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { Translated } from "@hr/rules/language";
import type { AbsenceCategoryInput, AbsenceKind, BalancePolicy } from "@hr/rules/leave/category";
import type { MemberContext } from "../../../context/context.ts";
import { jsonb } from "../../../database/sql.ts";

interface DefaultCategory extends Omit<AbsenceCategoryInput, "id" | "name" | "active"> {
  kind: AbsenceKind;
  byTheHour: boolean;
  name: Translated;
}

function granting(allowance: number, accrual: BalancePolicy["accrual"] = "grantedYearly"): BalancePolicy {
  return { accrual, allowance, carryOverLimit: null, expiryMonth: null };
}

const ANNUAL: DefaultCategory = {
  name: { en: "Annual leave", it: "Ferie" },
  payCode: "FE",
  kind: "paid",
  unit: "days",
  byTheHour: false,
  deducts: true,
  policy: granting(20),
  countsCalendarDays: false,
  needsApproval: true,
  needsCertificate: false,
};

const UNPAID: DefaultCategory = {
  ...ANNUAL,
  name: { en: "Unpaid leave", it: "Permesso non retribuito" },
  payCode: "PNR",
  kind: "unpaid",
  deducts: false,
  policy: granting(0),
};

const SICKNESS: DefaultCategory = {
  ...UNPAID,
  name: { en: "Sickness", it: "Malattia" },
  payCode: "MA",
  kind: "sickness",
  countsCalendarDays: true,
  needsApproval: false,
};

const ITALIAN: DefaultCategory[] = [
  { ...ANNUAL, name: { en: "Annual leave (ferie)", it: "Ferie" }, policy: granting(26) },
  { ...ANNUAL, name: { en: "Time off (ROL)", it: "ROL" }, payCode: "ROL", unit: "hours", policy: granting(72) },
  { ...SICKNESS, name: { en: "Sickness (malattia)", it: "Malattia" }, needsCertificate: true },
  {
    ...ANNUAL,
    name: { en: "Care leave (L.104)", it: "Permesso L.104" },
    payCode: "L104",
    byTheHour: true,
    // HR gives an allowance to those who are entitled.
    policy: granting(0, "lapsesMonthly"),
  },
  UNPAID,
];

export async function addDefaultAbsenceCategories({ db, member, now, organisation }: MemberContext): Promise<void> {
  const year = yearOf(dateInZone(now, organisation.timeZone));
  const categories = organisation.country === "IT" ? ITALIAN : [ANNUAL, SICKNESS, UNPAID];
  await db
    .insertInto("absenceCategories")
    .values(
      categories.map(({ name, policy, ...category }) => ({
        ...category,
        name: name[member.language],
        translations: jsonb(name),
        policies: jsonb([{ ...policy, year, deducts: category.deducts }]),
      })),
    )
    .execute();
}
