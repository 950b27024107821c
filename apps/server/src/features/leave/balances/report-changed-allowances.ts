import { yearOf, type CalendarDate } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import type { LeaveAccount } from "@hr/rules/leave/account";
import { totalOf } from "@hr/rules/leave/amounts";
import { grantsOf } from "@hr/rules/leave/grants";
import { z } from "zod";
import { inOrganisation, type OrganisationContext } from "../../../context/context.ts";
import { lockMembers } from "../../../context/lock-member.ts";
import type { Db } from "../../../database/database.ts";
import { defineJob } from "../../../jobs/job.ts";
import { notifyHolders } from "../../notifications/notify-holders.ts";
import { loadBalanceCategories } from "../categories/category-queries.ts";
import { recountDates } from "../recount-leave.ts";
import { loadAccounts, type MemberAccount } from "./accounts.ts";

const PATH = "/leave/balances";
const NAMES_IN_A_NOTICE = 20;

/** The migration that makes allowances follow terms enqueues this once for each stored company. */
export const changedAllowancesJob = defineJob({
  name: "reportChangedAllowances",
  payload: z.null(),
  run: ({ runtime, orgId }) => inOrganisation(runtime, orgId, reportChangedAllowances),
});

async function reportChangedAllowances(context: OrganisationContext): Promise<void> {
  const { db, now, organisation } = context;
  const earlierReport = await db.selectFrom("notices").select("id").where("path", "=", PATH).executeTakeFirst();
  if (earlierReport) return;

  const today = dateInZone(now, organisation.timeZone);
  const year = yearOf(today);
  const people = await db.selectFrom("members").select(["id", "name"]).orderBy("name").execute();
  const memberIds = people.map(({ id }) => id);
  const accounts = await loadAccounts(context, memberIds, await loadBalanceCategories(db));
  const changedIds = new Set(accounts.filter((account) => hasChanged(account, year)).map(({ memberId }) => memberId));
  const names = people.filter(({ id }) => changedIds.has(id)).map(({ name }) => name);

  for (let first = 0; first < names.length; first += NAMES_IN_A_NOTICE) {
    const list = names.slice(first, first + NAMES_IN_A_NOTICE).join(", ");
    await notifyHolders(context, "leave.manage", {
      topic: "changes",
      text: {
        en: `From ${year}, leave allowances follow the time that each person works. This changed the balances of ${list}`,
        it: `Dal ${year} le spettanze seguono il tempo di lavoro di ciascuno. Sono cambiati i saldi di ${list}`,
      },
      path: PATH,
    });
  }
  await recountComingUnpaidLeave(db, accounts, today);
}

/** Stored unpaid leave does not yet take the holidays that fall within it. */
async function recountComingUnpaidLeave(db: Db, accounts: MemberAccount[], today: CalendarDate): Promise<void> {
  const away = accounts.filter(({ unpaidDates }) => unpaidDates.some((date) => date >= today));
  if (away.length === 0) return;

  const memberIds = [...new Set(away.map(({ memberId }) => memberId))];
  const dates = away.flatMap(({ unpaidDates }) => unpaidDates).filter((date) => date >= today);
  await lockMembers(db, memberIds);
  await recountDates(db, memberIds, dates);
}

function hasChanged(account: LeaveAccount, year: number): boolean {
  const { category } = account;
  const before = { ...account, category: { ...category, followsTermsFrom: Infinity } };
  return totalOf(grantsOf(before, year), category.unit) !== totalOf(grantsOf(account, year), category.unit);
}
