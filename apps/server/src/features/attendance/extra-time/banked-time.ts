import { periodOfMonth, periodOfYear, yearOf, type CalendarDate, type Period } from "@hr/rules/calendar/dates";
import { dateInZone } from "@hr/rules/calendar/zones";
import { shortfallOf } from "@hr/rules/leave/overdraft";
import { periodAround } from "@hr/rules/leave/span";
import { bankedOn } from "@hr/rules/payroll/counted-month";
import { Refusal } from "@hr/rules/refusals/refusal";
import { sql } from "kysely";
import type { MemberContext, OrganisationContext } from "../../../context/context.ts";
import type { Db } from "../../../database/database.ts";
import { anyOf } from "../../../database/sql.ts";
import type { BankedDay } from "../../../effects.ts";
import { loadAccounts } from "../../leave/balances/accounts.ts";
import { selectHoursBank } from "../../leave/balances/hours-bank.ts";
import { loadCurrentOutlines } from "../counted-months/read-months.ts";
import { countInBatches } from "./count-in-batches.ts";
import type { DecisionChange } from "./decisions.ts";

/** Read from the days each time, so that a recount caps it. */
export async function loadBankedDays(context: OrganisationContext, memberIds: string[]): Promise<BankedDay[]> {
  const savers = await loadSavers(context.db, memberIds);
  if (savers.length === 0) return [];

  const ledgerStarts = new Map(savers.map(({ id, addedOn }) => [id, periodOfYear(yearOf(addedOn)).start]));
  const banked = await collectBankedDays(context, [...ledgerStarts.keys()], periodAround(savers));
  return banked
    .toSorted((one, other) => one.date.localeCompare(other.date))
    .map((day) => {
      // A day from before the person's ledger would be lost, so it counts on the ledger's first day.
      const start = ledgerStarts.get(day.memberId) ?? "";
      return { ...day, date: day.date < start ? start : day.date };
    });
}

async function collectBankedDays(
  context: OrganisationContext,
  memberIds: string[],
  period: Period,
): Promise<BankedDay[]> {
  const { current, stale } = await loadCurrentOutlines(context, memberIds, period);
  const banked = current.flatMap(({ memberId, outline }) => outline.banked.map((day) => ({ ...day, memberId })));

  for (const [month, people] of Map.groupBy(stale, (each) => each.month)) {
    const ids = people.map(({ memberId }) => memberId);
    for await (const { id, days } of countInBatches(context, ids, periodOfMonth(month))) {
      banked.push(...bankedOn(days).map((day) => ({ ...day, memberId: id })));
    }
  }
  return banked;
}

interface Saver extends Period {
  id: string;
  addedOn: CalendarDate;
}

/** Those who may have banked time, by a decision or by their contract, with the dates between which it lies. */
async function loadSavers(db: Db, memberIds: string[]): Promise<Saver[]> {
  // Counting by the week can move a day's extra time up to six days on.
  const { rows } = await sql<Saver>`
    select members.id, added_on, min(first_date) as start, max(last_date) as end
    from members join (
      select member_id, date, date from extra_time_decisions
      where member_id = ${anyOf(memberIds)} and banked_minutes > 0
      union all
      select terms.member_id, first_date, last_date + 6
      from terms_in_force as terms
      join contracts on contracts.id = terms.contract_id,
      jsonb_to_recordset(versions) as version ("validFrom" date, "extraTime" text),
      lateral (
        select min(work_date) as first_date, max(work_date) as last_date from punches
        where member_id = terms.member_id and work_date >= greatest("validFrom", lower(terms.days)) - 6
      ) as punched
      where terms.member_id = ${anyOf(memberIds)} and "extraTime" = 'bank' and first_date is not null
    ) as banking (member_id, first_date, last_date) on member_id = members.id
    group by members.id
  `.execute(db);
  return rows;
}

/** Hours that were taken as leave must not also be paid, so they cannot leave the bank. Call it once the changes are stored. */
export async function checkBankCoversLeave(context: MemberContext, changes: DecisionChange[]): Promise<void> {
  const { db, now, organisation } = context;
  const lowered = changes.filter(({ before, after }) => after.bankedMinutes < before.bankedMinutes);
  if (lowered.length === 0) return;

  const today = dateInZone(now, organisation.timeZone);
  const memberIds = lowered.map(({ memberId }) => memberId);
  const accounts = await loadAccounts(context, memberIds, await selectHoursBank(db).execute());
  for (const { memberId, name, date } of lowered) {
    const account = accounts.find((each) => each.memberId === memberId);
    if (account && shortfallOf(account, [{ date, amount: 0, minutes: 0 }], today) > 0) {
      throw new Refusal("BANKED_TIME_SPENT", { values: { name } });
    }
  }
}
