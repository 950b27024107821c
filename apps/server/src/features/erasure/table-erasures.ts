import type { Translated } from "@hr/rules/language";
import { sql, type RawBuilder } from "kysely";
import type { Organisation } from "../../context/context.ts";
import { jsonb } from "../../database/sql.ts";
import { exportKey } from "../../exports/define-export.ts";
import { documentKey } from "../payroll/documents/queries.ts";

export interface ErasedPerson {
  id: string;
  organisation: Organisation;
  /** Takes the place of their name. */
  alias: string;
  erasedAt: Date;
}

export interface DeletedRow {
  id: string;
  storageKey?: string;
  thumbnailKey?: string | null;
}

/** What erasing a person does to one table. */
export interface TableErasure {
  /** The rows that go. */
  deletes?: RawBuilder<unknown>;
  /** The stored files that go with such a row. */
  files?: (row: DeletedRow) => (string | null | undefined)[];
  /** The rows that stay, with new values for some columns. */
  overwrites?: { where: RawBuilder<unknown>; values: Record<string, unknown> }[];
  /** In these columns, whoever the row is about, a mention of the person is replaced by their alias. */
  searches?: string[];
  /** A row goes if one of these columns mentions the person. */
  deletesIfNamedIn?: string[];
  /** Columns of text that stay, because they identify nobody. */
  leaves?: string[];
}

/** It holds only ids, dates, figures and settings. */
const KEPT: TableErasure = {};

/** It belongs to no organisation. `eraseAccounts` deletes the rows of an account that no other member has. */
const WITH_THE_ACCOUNT: TableErasure = {};

/** For a title, which a list cannot leave empty. */
const DASH = "–";

/**
 * What erasure does to each table, in this order. A test fails for a table that is missing, and for a column of text in a
 * personal table that nothing here accounts for. No figure changes, so every total stays as it is.
 */
export function tableErasures({ id, organisation, alias, erasedAt }: ErasedPerson): Record<string, TableErasure> {
  const theirs = sql`member_id = ${id}`;
  const idsIn = (table: string): RawBuilder<unknown> => sql`(select id from ${sql.id(table)} where ${theirs})`;
  const deleted: TableErasure = { deletes: theirs };
  /** For what people type: it is emptied in their rows, and searched in everybody else's. */
  const emptied = (values: Record<string, unknown>, where = theirs): TableErasure => ({
    overwrites: [{ where, values }],
    searches: Object.keys(values),
  });
  const erasedEntry: Translated = { en: `An erased entry about ${alias}`, it: `Voce cancellata relativa a ${alias}` };

  return {
    accounts: WITH_THE_ACCOUNT,
    payroll_layouts: { ...WITH_THE_ACCOUNT, leaves: ["definition"] },
    sign_in_codes: WITH_THE_ACCOUNT,
    identities: WITH_THE_ACCOUNT,
    second_factors: WITH_THE_ACCOUNT,
    second_factor_setups: WITH_THE_ACCOUNT,
    waiting_sign_ins: WITH_THE_ACCOUNT,
    sessions: deleted,
    applied_writes: deleted,
    // `eraseLeftovers` searches the answers to other people's attempts, which SQL cannot read.
    attempts: deleted,
    busy_workers: KEPT,
    // Its keys are hashes, and last 15 minutes.
    rate_limits: KEPT,
    mail_turns: KEPT,
    unsent_mail: { deletesIfNamedIn: ["address"] },
    // Anybody's export may name them, and each can be made again.
    exports: { deletes: sql`true`, files: (row) => [exportKey(organisation.id, row.id)] },

    members: {
      overwrites: [
        {
          where: sql`id = ${id}`,
          values: {
            name: alias,
            erased_at: erasedAt,
            auto_deactivated: false,
            account_id: null,
            email: null,
            pending_email: null,
            given_name: null,
            surname: null,
            replaced_name: null,
            codice_fiscale: null,
            payroll_number: null,
            badge_number: null,
          },
        },
      ],
      // The legal name follows from the name.
      leaves: ["legal_name", "role", "department"],
    },
    audit_entries: {
      overwrites: [
        { where: theirs, values: { summary: jsonb(erasedEntry), changes: jsonb([]) } },
        // A phone is often named after its owner.
        { where: sql`actor_id = ${id} and caller_kind = 'session'`, values: { caller_name: "" } },
      ],
      searches: ["summary", "changes", "caller_name"],
      leaves: ["topic", "caller_kind"],
    },
    bulk_changes: { ...deleted, searches: ["value_name"] },
    employments: KEPT,
    terms: { leaves: ["pattern"] },
    organisations: KEPT,
    organisation_flags: KEPT,
    periods_without_clocking: KEPT,
    retention_settings: KEPT,
    logos: KEPT,
    sites: { searches: ["name"] },
    profiles: { searches: ["name"] },
    customers: KEPT,
    projects: { searches: ["name"] },
    project_members: KEPT,
    project_tasks: { searches: ["name"] },
    billing_rates: KEPT,
    cost_rates: KEPT,
    budget_notices: KEPT,
    api_keys: { searches: ["name"], leaves: ["permissions", "token_hash", "ending"] },

    notices: { ...deleted, searches: ["text"] },
    muted_topics: deleted,
    push_tickets: KEPT,
    saved_reports: { ...deleted, searches: ["name"] },
    widget_choices: deleted,

    approval_rounds: {
      overwrites: [{ where: sql`requester_id = ${id}`, values: { title: "", report_digest: null } }],
      searches: ["title"],
    },
    approval_steps: emptied(
      { comment: "" },
      sql`round_id in (select id from approval_rounds where requester_id = ${id})`,
    ),
    approval_reminders: deleted,
    approval_settings: KEPT,
    workflow_steps: KEPT,
    delegations: { deletes: sql`${id} in (approver_id, delegate_id)` },

    holidays: KEPT,
    holiday_edits: KEPT,
    holiday_imports: KEPT,
    shifts: { searches: ["name"] },
    schedules: { searches: ["name"] },
    contracts: { searches: ["name"] },
    pay_items: KEPT,
    roster_days: { leaves: ["entry"] },
    roster_drafts: deleted,

    absence_categories: KEPT,
    leave_requests: { ...emptied({ note: "", certificate: "" }), leaves: ["start_time", "end_time"] },
    leave_days: KEPT,
    leave_changes: KEPT,
    leave_adjustments: emptied({ reason: "" }),
    opening_balances: KEPT,
    personal_allowances: KEPT,
    calendar_feeds: deleted,
    shutdowns: { searches: ["note"] },
    shutdown_exceptions: KEPT,

    receipts: { deletes: sql`expense_id in ${idsIn("expenses")}`, files: (row) => [row.storageKey, row.thumbnailKey] },
    expenses: {
      // A journey often starts at home.
      ...emptied({ merchant: "", note: "", warnings: jsonb([]), journey: sql`journey || '{"from": "", "to": ""}'` }),
      leaves: ["currency", "untouched", "before_charge", "vat_lines", "vat_country", "splits"],
    },
    expense_reports: emptied({ title: DASH }),
    expense_amendments: { ...deleted, searches: ["reason", "before", "after"] },
    expense_categories: KEPT,
    expense_policies: KEPT,
    expense_settings: KEPT,
    mileage_rates: { searches: ["vehicle"] },
    currency_rates: KEPT,
    central_bank_rates: KEPT,

    trips: emptied({ destination: DASH, purpose: DASH }),
    trip_changes: { deletes: sql`trip_id in ${idsIn("trips")}`, searches: ["reason"] },
    trip_prepaid_items: emptied({ description: DASH }, sql`trip_id in ${idsIn("trips")}`),
    allowance_days: KEPT,
    allowance_rates: KEPT,

    company_cards: {
      overwrites: [{ where: theirs, values: { last_four: "xxxx", label: "", active: false } }],
      searches: ["label"],
    },
    // A private charge is paired with its payment line by their words, so both get the same.
    card_charges: {
      ...emptied({ merchant: DASH, reference: "", reason: "" }),
      leaves: ["layout", "currency", "original_currency"],
    },
    card_statements: { leaves: ["layout", "mapping"] },
    statement_charges: KEPT,
    match_offers: KEPT,

    punches: KEPT,
    counted_months: deleted,
    day_changes: KEPT,
    attendance_requests: emptied({ reason: "" }),
    attendance_settings: KEPT,
    former_attendance_rules: KEPT,
    smart_working_days: KEPT,
    smart_working_allowances: { leaves: ["from_month"] },
    extra_time_decisions: KEPT,
    extra_time_reasons: { ...deleted, searches: ["reason"] },
    day_batches: {
      ...emptied(
        { reason: "" },
        sql`id in (select batch_id from batched_days where ${theirs})
          and not exists (select from batched_days where batch_id = day_batches.id and member_id <> ${id})`,
      ),
      leaves: ["month"],
    },
    batched_days: { leaves: ["change"] },

    kiosks: { searches: ["name"] },
    kiosk_credentials: deleted,
    // They hold the badge or the name. The punches that were made from them stay.
    file_punches: deleted,
    punch_imports: { searches: ["file_name"], leaves: ["layout_id"] },
    punch_layouts: KEPT,

    time_entries: emptied({ note: "" }),
    timesheet_weeks: emptied({ return_reason: null }),
    timer_runs: deleted,
    time_trackers: KEPT,
    tracker_pulls: { leaves: ["refusal"] },
    tracked_times: {
      deletes: sql`person_key in (select key from tracker_names where ${theirs})`,
      deletesIfNamedIn: ["person_name", "email"],
      searches: ["note", "project_name"],
    },
    tracker_names: { ...deleted, deletesIfNamedIn: ["name"] },

    bank_accounts: deleted,
    payments: {
      overwrites: [{ where: theirs, values: { name: alias, payroll_number: null, holder: null, iban: null } }],
    },
    payment_lines: { ...emptied({ description: DASH }), leaves: ["shares"] },
    company_paid_lines: { ...emptied({ description: DASH }), leaves: ["shares"] },
    payment_runs: KEPT,
    payment_settings: KEPT,
    repayments: KEPT,
    tax_free_limits: KEPT,

    billed_statements: { searches: ["invoice_reference", "undo_reason"] },
    billed_lines: {
      ...emptied({ description: DASH }),
      searches: ["description", "project_name"],
      leaves: ["category_name"],
    },
    billed_hours: KEPT,
    recharge_reviews: KEPT,

    // These are just the values that counting the month again would give, so it does not seem to have changed.
    month_version_people: {
      overwrites: [
        { where: theirs, values: { name: alias, payroll_number: null, codice_fiscale: null, certificates: "[]" } },
      ],
      leaves: ["lines", "keys", "days", "staff_changes"],
    },
    month_versions: {
      overwrites: [
        {
          where: sql`differences @> ${jsonb([{ personId: id }])}`,
          values: {
            differences: sql`jsonb_path_query_array(differences, '$[*] ? (@.personId != $id)', ${jsonb({ id })})`,
          },
        },
      ],
      searches: ["closed_by", "recoded_by"],
    },
    month_downloads: deleted,
    month_reminders: KEPT,
    outdated_versions: KEPT,
    payroll_settings: KEPT,
    usual_payroll_files: deleted,
    // A run's totals can be shared again. An uploaded document that names them blocks the erasure.
    documents: {
      deletes: sql`payment_run_id in (select run_id from payments where ${theirs})`,
      files: (row) => [documentKey({ organisation }, row.id)],
    },

    personal_documents: { ...deleted, files: (row) => [row.storageKey] },
    deliveries: { deletes: sql`recipient_id = ${id}`, searches: ["title", "doubtful_pages"] },
    payslip_settings: KEPT,
  };
}
