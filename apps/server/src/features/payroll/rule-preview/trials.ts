// Each kind of change is checked as it would be on saving, and then made in memory only.
import { FROM_THE_START, type Dated } from "@hr/rules/calendar/dated";
import type { AssignmentInput, TermsInput } from "@hr/rules/people/inputs";
import type { Terms } from "@hr/rules/people/terms";
import type { ContractInput } from "@hr/rules/schedules/contract";
import type { PayItem } from "@hr/rules/schedules/pay-items";
import type { ScheduleInput } from "@hr/rules/schedules/schedule";
import { checkedHours, type ShiftInput } from "@hr/rules/schedules/shift";
import type { WorkCalendar } from "@hr/rules/schedules/work-calendar";
import type { MemberContext } from "../../../context/context.ts";
import { requirePermission } from "../../../context/permissions.ts";
import { loadAssignees } from "../../people/assign-terms.ts";
import { termsOfInput } from "../../people/save-terms.ts";
import { listTerms } from "../../people/terms.ts";
import { checkRules } from "../../schedules/contracts/save-contract.ts";
import { CONTRACTS, loadAll, loadHolderIds, loadShiftWorkerIds, SCHEDULES, SHIFTS } from "../../schedules/queries.ts";
import { checkCycle } from "../../schedules/save-schedule.ts";
import { findById } from "../../schedules/versions.ts";

export interface Trial {
  /** Whom it concerns. */
  memberIds: string[];
  /** A person's calendar as if the change had always been in force. */
  swap: (calendar: WorkCalendar, memberId: string) => WorkCalendar;
  /** The pay items, where the change brings new ones. */
  items?: PayItem[];
}

/** Nobody has a record that is not saved yet, and a new name moves no hours. */
const NO_CHANGE: Trial = { memberIds: [], swap: (calendar) => calendar };

/** The records by id, with this as the only version of one of them. */
function withOnlyVersion<Version, Item extends { id: string; versions: Dated<Version>[] }>(
  all: Item[],
  id: string,
  version: Version,
): Map<string, Item> {
  const changed = { ...findById(all, id), versions: [{ ...version, validFrom: FROM_THE_START }] };
  return new Map(all.map((item) => [item.id, item.id === id ? changed : item]));
}

export async function tryShift({ db, member }: MemberContext, { id, hours }: ShiftInput): Promise<Trial> {
  requirePermission(member, "organisation.manage");
  if (!id || !hours) return NO_CHANGE;

  const shifts = withOnlyVersion(await loadAll(db, SHIFTS), id, checkedHours(hours));
  return { memberIds: await loadShiftWorkerIds(db, id), swap: (calendar) => ({ ...calendar, shifts }) };
}

export async function trySchedule({ db, member }: MemberContext, { id, cycle }: ScheduleInput): Promise<Trial> {
  requirePermission(member, "organisation.manage");
  if (!id || !cycle) return NO_CHANGE;

  const all = await loadAll(db, SCHEDULES);
  await checkCycle(db, cycle, findById(all, id));
  const schedules = withOnlyVersion(all, id, cycle);
  return { memberIds: await loadHolderIds(db, "scheduleId", [id]), swap: (calendar) => ({ ...calendar, schedules }) };
}

export async function tryContract({ db, member }: MemberContext, { id, rules }: ContractInput): Promise<Trial> {
  requirePermission(member, "organisation.manage");
  if (!id || !rules) return NO_CHANGE;

  const contracts = withOnlyVersion(await loadAll(db, CONTRACTS), id, rules);
  return {
    memberIds: await loadHolderIds(db, "contractId", [id]),
    swap: (calendar) => ({ ...calendar, contracts }),
    items: await checkRules(db, rules),
  };
}

function tryChanges(changes: Map<string, Partial<Terms>>): Trial {
  return {
    memberIds: [...changes.keys()],
    swap: (calendar, id) => ({ ...calendar, terms: calendar.terms.map((terms) => ({ ...terms, ...changes.get(id) })) }),
  };
}

export async function tryAssignment(context: MemberContext, input: AssignmentInput): Promise<Trial> {
  const people = await loadAssignees(context, input);
  return tryChanges(new Map(people.map(({ id, changes }) => [id, changes])));
}

/** The person stays at the site where they were, with its holidays and its clock. */
export async function tryTerms(context: MemberContext, input: TermsInput): Promise<Trial> {
  const terms = await termsOfInput(context.db, input, await listTerms(context, input.memberId));
  const { scheduleId, cycleStart, pattern, contractId, exemptFromClocking } = terms;
  return tryChanges(new Map([[input.memberId, { scheduleId, cycleStart, pattern, contractId, exemptFromClocking }]]));
}
