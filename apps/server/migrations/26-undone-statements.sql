-- An undone statement stays on record with its lines and hours, which no longer count as billed.
alter table billed_statements
  add column undone_at timestamptz,
  add column undone_by uuid,
  add column undo_reason text,
  add check (num_nulls(undone_at, undone_by, undo_reason) in (0, 3)),
  add foreign key (org_id, undone_by) references members (org_id, id);
create index on billed_statements (customer_id);
grant update (undone_at, undone_by, undo_reason) on billed_statements to pg_database_owner;

alter table billed_lines add column undone boolean not null default false, drop constraint billed_lines_pkey;
alter table billed_lines add primary key (statement_id, expense_id);
drop index billed_lines_statement_id_idx;
create unique index billed_lines_billed_once on billed_lines (expense_id, customer_id, times_billed) where not undone;
grant update (undone) on billed_lines to pg_database_owner;

-- A statement reads its customer's hours from this index alone.
create index time_entries_to_bill on time_entries (org_id, project_id, date) include (member_id, minutes) where billable;
