import { sql, type RawBuilder } from "kysely";

export interface Subject {
  id: string;
  name: string;
  email: string;
}

/** A row of these is about the person in its `member_id`, whoever else it names. */
const OWN_TABLES = [
  "allowance_days",
  "applied_writes",
  "approval_reminders",
  "attempts",
  "attendance_requests",
  "bank_accounts",
  "billed_hours",
  "billed_lines",
  "calendar_feeds",
  "card_charges",
  "company_cards",
  "company_paid_lines",
  "employments",
  "expense_amendments",
  "expense_reports",
  "expenses",
  "exports",
  "extra_time_decisions",
  "extra_time_reasons",
  "leave_adjustments",
  "leave_requests",
  "match_offers",
  "month_downloads",
  "month_version_people",
  "muted_topics",
  "notices",
  "opening_balances",
  "payment_lines",
  "payments",
  "personal_allowances",
  "punches",
  "repayments",
  "roster_days",
  "roster_drafts",
  "saved_reports",
  "sessions",
  "shutdown_exceptions",
  "smart_working_allowances",
  "smart_working_days",
  "terms",
  "time_entries",
  "timesheet_weeks",
  "tracker_names",
  "trips",
  "widget_choices",
];

/** These are about the company. A test fails for a table that is neither here nor in `personalRows`. */
export const COMPANY_TABLES = [
  "absence_categories",
  "allowance_rates",
  "attendance_settings",
  "central_bank_rates",
  "contracts",
  "currency_rates",
  "customers",
  "documents",
  "expense_categories",
  "expense_policies",
  "expense_settings",
  "former_attendance_rules",
  "holiday_edits",
  "holiday_imports",
  "holidays",
  "mileage_rates",
  "month_reminders",
  "month_versions",
  "organisation_flags",
  "organisations",
  "outdated_versions",
  "pay_items",
  "payment_runs",
  "payment_settings",
  "payroll_settings",
  "profiles",
  "projects",
  "push_tickets",
  "schedules",
  "shifts",
  "shutdowns",
  "sites",
  "time_trackers",
];

export const SECRET_COLUMNS = ["push_token", "answer"];

/** The tables whose names explain the ids in a person's rows. */
export const NAMED_TABLES = [
  "absence_categories",
  "contracts",
  "customers",
  "expense_categories",
  "members",
  "profiles",
  "projects",
  "schedules",
  "shifts",
  "sites",
];

/** By table, the conditions that each pick rows about the person. */
export function personalRows({ id, email }: Subject): Record<string, RawBuilder<unknown>[]> {
  const own = (table: string): RawBuilder<unknown> => sql`(select id from ${sql.id(table)} where member_id = ${id})`;
  return {
    ...Object.fromEntries(OWN_TABLES.map((table) => [table, [sql`member_id = ${id}`]])),
    approval_rounds: [sql`requester_id = ${id}`],
    approval_settings: [sql`fallback_id = ${id}`],
    approval_steps: [
      sql`round_id in (select id from approval_rounds where requester_id = ${id})`,
      sql`decided_by = ${id}`,
    ],
    audit_entries: [sql`member_id = ${id}`, sql`actor_id = ${id} and member_id is null`],
    billed_statements: [sql`undone_by = ${id}`],
    card_statements: [sql`imported_by = ${id}`],
    delegations: [sql`approver_id = ${id}`, sql`delegate_id = ${id}`],
    leave_changes: [sql`request_id in ${own("leave_requests")}`],
    leave_days: [sql`request_id in ${own("leave_requests")}`],
    members: [sql`id = ${id}`],
    receipts: [sql`expense_id in ${own("expenses")}`],
    recharge_reviews: [sql`expense_id in ${own("expenses")}`],
    statement_charges: [sql`charge_id in ${own("card_charges")}`],
    tracked_times: [
      sql`lower(email) = ${email}`,
      sql`person_key in (select key from tracker_names where member_id = ${id})`,
    ],
    tracker_pulls: [sql`requested_by = ${id}`],
    trip_changes: [sql`trip_id in ${own("trips")}`],
    trip_prepaid_items: [sql`trip_id in ${own("trips")}`],
    workflow_steps: [sql`team_manager_id = ${id}`, sql`person_id = ${id}`],
  };
}
