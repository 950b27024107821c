import type { Outcome, Subject } from "@hr/rules/approvals/subjects";
import type { CalendarDate, Period } from "@hr/rules/calendar/dates";
import type { TimeRange } from "@hr/rules/calendar/site-clock";
import type { BankAccountInput } from "@hr/rules/reimbursements/bank-account";
import type { WorkCalendar } from "@hr/rules/schedules/work-calendar";
import type { MemberContext, OrganisationContext } from "./context/context.ts";
import type { Db } from "./database/database.ts";

export interface BankedDay {
  memberId: string;
  date: CalendarDate;
  minutes: number;
}

/** What waited for a leaver goes to their successor, or with none to HR. */
export interface Handover {
  leaverId: string;
  successorId: string | null;
  /** Site HR chooses the successor for the people of their own sites only. Null means everyone. */
  siteIds: string[] | null;
}

/** How a feature reaches one that comes after it. Each effect runs in its caller's transaction. */
export interface Effects {
  /** Makes a new organisation usable. The context's member is its founder. */
  organisationCreated: (
    context: MemberContext,
    founderHireDate: CalendarDate,
    usualHours: TimeRange[] | null,
  ) => Promise<void>;
  /** Its settings and flags still hold their old values. */
  beforeOrganisationChanges: (context: MemberContext) => Promise<void>;
  /** A site was added or changed, and may be the first in its country. */
  siteSaved: (context: MemberContext) => Promise<void>;
  /** These people's terms, dates of employment or holidays have changed. */
  calendarChanged: (context: MemberContext, memberIds: string[]) => Promise<void>;
  /** These people's shifts have changed from a date on. It includes all that `calendarChanged` does. */
  shiftsChanged: (context: MemberContext, memberIds: string[], from: CalendarDate) => Promise<void>;
  /** These people can no longer approve, or no longer lead a team. */
  approversLeft: (context: OrganisationContext, handovers: Handover[]) => Promise<void>;
  /** These people were deactivated, by HR or because their last day has passed. */
  peopleLeft: (context: OrganisationContext, memberIds: string[]) => Promise<void>;
  /** These people have a new manager, who gets their waiting requests. */
  managersChanged: (context: OrganisationContext, memberIds: string[]) => Promise<void>;
  /** The context's member has signed in with the new address that HR gave them. */
  addressProved: (context: MemberContext, account: { accountId: string; email: string }) => Promise<void>;
  /** The context's member has set up or turned off the second factor of their account. */
  secondFactorChanged: (context: MemberContext, change: "setUp" | "turnedOff") => Promise<void>;
  /** A staff list gives these people another bank account. The import has audited it. */
  accountsImported: (context: MemberContext, accounts: BankAccountInput[]) => Promise<void>;
  /** Someone was invited, reactivated or given other rights, and so may now get steps that wait for HR. */
  rightsChanged: (context: MemberContext, memberId: string) => Promise<void>;
  /** Each person's calendar, with the holidays of the period. */
  loadWorkCalendars: (db: Db, memberIds: string[], period: Period) => Promise<Map<string, WorkCalendar>>;
  /** A contract banks extra time by itself. */
  hoursBankNeeded: (context: MemberContext) => Promise<void>;
  /** All the extra time that these people have banked. */
  loadBankedDays: (context: OrganisationContext, memberIds: string[]) => Promise<BankedDay[]>;
  /** The days of the period on which this person has earned a meal voucher. */
  loadVoucherDates: (context: OrganisationContext, memberId: string, period: Period) => Promise<CalendarDate[]>;
  /** The corrections of these days were undone. Their owners are locked. */
  correctionsUndone: (context: MemberContext, days: { memberId: string; date: CalendarDate }[]) => Promise<void>;
  /** A receipt of this expense has been read. Its owner is locked. */
  receiptRead: (context: OrganisationContext, expenseId: string) => Promise<void>;
  /** An expense of this trip was saved, amended, repriced, removed or decided. */
  tripSpendChanged: (context: OrganisationContext, tripId: string) => Promise<void>;
  /** An expense of this person was entered, changed or removed. They are locked. */
  expensesChanged: (context: OrganisationContext, memberId: string) => Promise<void>;
  /** This expense no longer counts. Its owner is locked. */
  expenseVoided: (context: MemberContext, expenseId: string) => Promise<void>;
  /** Nobody is to pay this run any more. */
  paymentRunCancelled: (context: MemberContext, runId: string) => Promise<void>;
  /** Applies the end of an approval to the record that it was about. */
  approvalEnded: Record<Subject, (context: MemberContext, id: string, outcome: Outcome) => Promise<void>>;
}
