import { z } from "zod";
import { checkPeriod, type CalendarDate, type Period } from "../calendar/dates.ts";
import { dateField, idField } from "../input/fields.ts";
import { Refusal } from "../refusals/refusal.ts";

const MAX_DELEGATIONS = 50;

export const delegationInput = z.object({ delegateId: idField, start: dateField, end: dateField });
export type DelegationInput = z.output<typeof delegationInput>;

interface Approver {
  id: string;
  today: CalendarDate;
  /** Their delegations that have not ended. */
  delegations: Period[];
}

export function checkDelegation(input: DelegationInput, { id, today, delegations }: Approver): void {
  if (input.delegateId === id) throw new Refusal("DELEGATE_IS_SELF", { field: "delegateId" });
  checkPeriod(input);
  if (input.end < today) throw new Refusal("DELEGATION_IN_PAST", { field: "end" });

  const other = delegations.find(({ start, end }) => start <= input.end && input.start <= end);
  if (other) {
    throw new Refusal("DELEGATION_OVERLAPS", { field: "start", values: { start: other.start, end: other.end } });
  }
  if (delegations.length >= MAX_DELEGATIONS)
    throw new Refusal("TOO_MANY_ITEMS", { values: { limit: MAX_DELEGATIONS } });
}
