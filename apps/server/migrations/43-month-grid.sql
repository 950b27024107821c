alter table terms add keeps_timesheet boolean not null default true;

create or replace view terms_in_force with (security_invoker) as
select member_id, valid_from, site_id, exempt_from_clocking,
  daterange(case when row_number() over history > 1 then valid_from end, lead(valid_from) over history) as days,
  schedule_id, contract_id, keeps_timesheet
from terms
window history as (partition by member_id order by valid_from);

create type day_batch_kind as enum ('punches', 'leave', 'shift', 'extraTime', 'acceptance');

-- One action on some days of a month.
create table day_batches (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  sequence bigint not null generated always as identity,
  kind day_batch_kind not null,
  month text not null,
  reason text not null,
  made_by uuid not null,
  made_at timestamptz not null,
  undone_at timestamptz,
  unique (org_id, id),
  foreign key (org_id, made_by) references members (org_id, id)
);
create index on day_batches (org_id, month);
call keep_apart('day_batches');

create table batched_days (
  org_id uuid not null default current_org_id(),
  batch_id uuid not null,
  member_id uuid not null,
  date date not null,
  -- What the batch did to this day. Its shape depends on the batch's kind.
  change jsonb not null,
  -- Undoing a batch skips the days that have changed again.
  undone boolean not null default false,
  primary key (batch_id, member_id, date),
  foreign key (org_id, batch_id) references day_batches (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id)
);
create index on batched_days (member_id, date);
call keep_apart('batched_days');
