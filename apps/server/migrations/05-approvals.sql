create type approval_subject as enum ('timesheet', 'expense', 'leave', 'trip', 'attendance');
create type round_status as enum ('waiting', 'approved', 'rejected', 'withdrawn');
create type step_status as enum ('upcoming', 'waiting', 'approved', 'rejected', 'dropped');

-- One submission of one record. Submitting it again starts another round.
create table approval_rounds (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  subject approval_subject not null,
  subject_id uuid not null,
  requester_id uuid not null,
  status round_status not null default 'waiting',
  submitted_at timestamptz not null,
  title text not null,
  start_date date not null,
  end_date date not null,
  amount bigint,
  minutes integer,
  warnings integer not null,
  unique (org_id, id),
  foreign key (org_id, requester_id) references members (org_id, id)
);
create index on approval_rounds (subject_id);
create unique index on approval_rounds (org_id, subject_id) where status = 'waiting';
call keep_apart('approval_rounds');

create table approval_steps (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  round_id uuid not null,
  position integer not null,
  -- Empty when the step is for anyone in HR.
  approver_id uuid,
  status step_status not null,
  decided_by uuid,
  decided_at timestamptz,
  comment text not null default '',
  unique (round_id, position),
  foreign key (org_id, round_id) references approval_rounds (org_id, id),
  foreign key (org_id, approver_id) references members (org_id, id),
  foreign key (org_id, decided_by) references members (org_id, id)
);
create index on approval_steps (org_id, approver_id) where status = 'waiting';
call keep_apart('approval_steps');
