create type approval_subject as enum ('timesheet', 'expense', 'leave', 'trip', 'attendance');
create type approver_kind as enum ('manager', 'hr', 'person');
create type round_status as enum ('waiting', 'approved', 'rejected', 'withdrawn');
create type step_status as enum ('upcoming', 'waiting', 'approved', 'rejected', 'dropped');

create index members_in_hr on members (org_id) where role = 'hr';

create table workflow_steps (
  org_id uuid not null default current_org_id() references organisations,
  subject approval_subject not null,
  -- The manager who added the step for their team. Empty for the organisation's own steps.
  team_manager_id uuid,
  position integer not null,
  kind approver_kind not null,
  person_id uuid,
  amount_over bigint,
  check ((kind = 'person') = (person_id is not null)),
  unique nulls not distinct (org_id, team_manager_id, subject, position),
  foreign key (org_id, team_manager_id) references members (org_id, id),
  foreign key (org_id, person_id) references members (org_id, id)
);
call keep_apart('workflow_steps');

create table approval_settings (
  org_id uuid primary key default current_org_id() references organisations,
  fallback_id uuid,
  foreign key (org_id, fallback_id) references members (org_id, id)
);
call keep_apart('approval_settings');

create table delegations (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  approver_id uuid not null,
  delegate_id uuid not null,
  start_date date not null,
  end_date date not null,
  -- The same dates as instants at the approver's site. The end is not included.
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  foreign key (org_id, approver_id) references members (org_id, id),
  foreign key (org_id, delegate_id) references members (org_id, id)
);
create index on delegations (approver_id, ends_at);
create index on delegations (delegate_id, ends_at);
call keep_apart('delegations');

-- One submission of one record. Submitting it again starts another round.
create table approval_rounds (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  subject approval_subject not null,
  subject_id uuid not null,
  requester_id uuid not null,
  status round_status not null default 'waiting',
  submitted_at timestamptz not null,
  -- Orders the rounds of one instant.
  sequence bigint not null generated always as identity,
  ended_at timestamptz,
  title text not null,
  start_date date not null,
  end_date date not null,
  amount bigint,
  minutes integer,
  days double precision,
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
  -- When it came to its present approver. Empty while an earlier step waits.
  reached_at timestamptz,
  reassigned_by uuid,
  decided_by uuid,
  -- The approver for whom a delegate decided.
  on_behalf_of uuid,
  decided_at timestamptz,
  comment text not null default '',
  unique (round_id, position),
  foreign key (org_id, round_id) references approval_rounds (org_id, id),
  foreign key (org_id, approver_id) references members (org_id, id),
  foreign key (org_id, reassigned_by) references members (org_id, id),
  foreign key (org_id, decided_by) references members (org_id, id),
  foreign key (org_id, on_behalf_of) references members (org_id, id)
);
create index on approval_steps (org_id, approver_id) where status = 'waiting';
call keep_apart('approval_steps');

-- The last day on which each approver was reminded.
create table approval_reminders (
  org_id uuid not null default current_org_id(),
  member_id uuid primary key,
  sent_on date not null,
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('approval_reminders');
