-- Who entered the account in its owner's place, for as long as nobody else has confirmed it.
alter table bank_accounts
  add column proposed_by uuid,
  add foreign key (org_id, proposed_by) references members (org_id, id);
create index on bank_accounts (org_id, iban);

-- A voided expense stays in its report, and comes to nothing.
alter table expenses
  add column voided boolean not null default false,
  add check (not voided or (amount = 0 and amount_base = 0));

-- An amendment outlives its expense, so that the same claim is noticed if it is entered again.
alter table expense_amendments add column member_id uuid;
update expense_amendments set member_id = expenses.member_id from expenses where expenses.id = expense_id;
alter table expense_amendments
  alter column member_id set not null,
  alter column expense_id drop not null,
  drop constraint expense_amendments_org_id_expense_id_fkey,
  add foreign key (org_id, expense_id) references expenses (org_id, id) on delete set null (expense_id),
  add foreign key (org_id, member_id) references members (org_id, id);
create index on expense_amendments (member_id);

-- The form for mileage has no such switch.
update expenses set prepaid = false where prepaid and journey is not null and status in ('draft', 'rejected');

-- A report's latest round heads its request, and shows what the report comes to.
update approval_rounds as round
set amount = (select sum(amount_base) from expenses where report_id = report.id)
from expense_reports as report
where report.id = round.subject_id and report.member_id = round.requester_id
  and report.status in ('approved', 'reimbursed') and round.status <> 'waiting'
  and exists (select from expenses where report_id = report.id and amended_by is not null)
  and not exists (select from approval_rounds where subject_id = report.id and sequence > round.sequence);

-- An advance falls due when its trip is approved, and stays so until it is paid or waived.
create type advance_status as enum ('none', 'due', 'paid', 'waived');
alter table trips
  add column advance_status advance_status not null default 'none',
  -- The day on which the money changed hands. `advance_paid_at` is when that was recorded.
  add column advance_paid_on date;
update trips set advance_status = 'due' where advance > 0 and status in ('approved', 'closed');
update trips set advance_status = 'paid', advance_paid_on = (advance_paid_at at time zone time_zone)::date
from organisations where organisations.id = org_id and advance_paid_at is not null;
alter table trips add check ((advance_status = 'paid') = (advance_paid_on is not null));

-- An advance can be deducted in parts, and given back, so it has a line in each such run.
drop index payment_lines_settled_once;
create unique index payment_lines_settled_once on payment_lines (
  source_id, kind, (case when kind in ('reversal', 'correction') then revision when kind = 'advance' then run_id end)
) nulls not distinct;

-- A repayment that a run has booked is undone by a second row, with the opposite amount.
alter table repayments
  add column reverses_id uuid unique,
  add unique (org_id, id),
  add foreign key (org_id, reverses_id) references repayments (org_id, id),
  drop constraint repayments_amount_check,
  add check (case when reverses_id is null then amount > 0 else amount < 0 end);

-- Who last took back its "paid".
alter table payment_runs
  add column reopened_by uuid,
  add foreign key (org_id, reopened_by) references members (org_id, id);

-- Their day is in a period that an earlier statement had billed.
alter table billed_hours add column earlier boolean not null default false;
update billed_hours set earlier = true
from billed_statements as statement where statement.id = statement_id and date not between start_date and end_date;
-- Hours count as billed whichever customer had their project at the time.
create index billed_hours_of_projects on billed_hours (org_id, project_id, date) include (member_id, minutes, statement_id);
