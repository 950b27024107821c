-- The HR members whose amendments raised the amount, in order. None of them may decide the round.
alter table approval_rounds add column raiser_ids uuid[] not null default '{}';

-- A raise of a paid expense changes nothing until it is approved. Empty for an amendment that took effect at once.
alter table expense_amendments add column approval round_status;
create unique index on expense_amendments (expense_id) where approval = 'waiting';
grant update (approval) on expense_amendments to pg_database_owner;
