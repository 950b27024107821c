-- The HR members whose amendments raised the amount, in order. None of them may decide the round.
alter table approval_rounds add column raiser_ids uuid[] not null default '{}';

-- A raise of a paid expense changes nothing until it is approved. Empty for an amendment that took effect at once.
alter table expense_amendments add column approval round_status;
create unique index on expense_amendments (expense_id) where approval = 'waiting';
grant update (approval) on expense_amendments to pg_database_owner;

-- What is still to pay is found through its reports, which are fewer than their lines.
drop index expenses_to_pay;
create index expense_reports_to_pay on expense_reports (org_id, member_id) where status = 'approved';
create index expenses_amended on expenses (org_id, member_id) where amended_by is not null;

-- Each source is settled once, and each of its revisions is corrected once.
drop index payment_lines_settled_once, payment_lines_corrected_once;
create unique index payment_lines_settled_once
  on payment_lines (source_id, kind, (case when kind in ('reversal', 'correction') then revision end)) nulls not distinct;
