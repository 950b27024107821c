import { randomUUID } from "node:crypto";
import { FROM_THE_START } from "@hr/rules/calendar/dated";
import { yearOf } from "@hr/rules/calendar/dates";
import type { Language } from "@hr/rules/language";
import type { LeaveAccount } from "@hr/rules/leave/account";
import type { AbsenceCategory, DatedPolicy } from "@hr/rules/leave/category";
import type { MemberContext, OrganisationContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { jsonb } from "../../../database/sql.ts";
import type { BankedDay } from "../../../effects.ts";
import { selectCategories } from "../categories/category-queries.ts";

const NAME = { en: "Hours bank", it: "Banca ore" };

/** It holds from the start, since the first time to be banked may be last year's. */
const POLICY: DatedPolicy = {
  year: yearOf(FROM_THE_START),
  deducts: true,
  accrual: "grantedYearly",
  allowance: 0,
  carryOverLimit: null,
  expiryMonth: null,
};

const SETTINGS = {
  payCode: "RBO",
  unit: "hours",
  deducts: true,
  countsCalendarDays: false,
  needsApproval: true,
  needsCertificate: false,
} as const;

/** The hours bank as it would be opened, for a preview. Its id is of no stored category. */
export function unopenedHoursBank(language: Language): AbsenceCategory {
  return {
    ...SETTINGS,
    id: randomUUID(),
    name: NAME[language],
    names: NAME,
    kind: "paid",
    byTheHour: false,
    active: true,
    followsTermsFrom: POLICY.year,
    policies: [POLICY],
  };
}

export function selectHoursBank(db: Db) {
  return selectCategories(db).where("isHoursBank", "=", true);
}

/** Adds the organisation's hours bank when it is first needed, or brings it back from the archive. */
export async function openHoursBank({ db, member }: MemberContext): Promise<void> {
  const bank = await selectHoursBank(db).executeTakeFirst();
  if (bank?.active) return;
  if (bank) {
    await db.updateTable("absenceCategories").set({ active: true }).where("id", "=", bank.id).execute();
    return;
  }

  const name = await findFreeName(db, NAME[member.language]);
  await db
    .insertInto("absenceCategories")
    .values({
      ...SETTINGS,
      isHoursBank: true,
      name,
      translations: name === NAME[member.language] ? jsonb(NAME) : null,
      policies: jsonb([POLICY]),
    })
    // Two managers may be the first at the same moment.
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** HR may keep a category of that name by hand. Its balances are theirs, so it is left alone. */
async function findFreeName(db: Db, wanted: string): Promise<string> {
  const taken = new Set((await selectCategories(db).execute()).map(({ name }) => name.toLowerCase()));
  let name = wanted;
  for (let number = 2; taken.has(name.toLowerCase()); number++) name = `${wanted} ${number}`;
  return name;
}

/** Adds each person's banked time to their account in the hours bank, if that is among these accounts. */
export async function withBankedTime<Account extends LeaveAccount & { memberId: string; isHoursBank: boolean }>(
  context: OrganisationContext,
  accounts: Account[],
): Promise<Account[]> {
  const memberIds = accounts.filter(({ isHoursBank }) => isHoursBank).map(({ memberId }) => memberId);
  if (memberIds.length === 0) return accounts;

  const days = await context.runtime.effects.loadBankedDays(context, memberIds);
  const byPerson = Map.groupBy(days, ({ memberId }) => memberId);
  return accounts.map((account) => {
    const own = account.isHoursBank && byPerson.get(account.memberId);
    return own ? { ...account, adjustments: [...account.adjustments, ...own.map(bankedLine)] } : account;
  });
}

function bankedLine({ date, minutes }: BankedDay): LeaveAccount["adjustments"][number] {
  return { kind: "banked", date, amount: minutes / 60, reason: "" };
}
