create type punch_kind as enum ('in', 'out');
create type punch_source as enum ('mobile', 'web', 'import', 'correction');
-- Only a recorded punch counts. A requested one waits for approval, and is declined if it gets none.
create type punch_state as enum ('recorded', 'corrected', 'requested', 'declined');
create type attendance_request_cause as enum ('correction', 'wrongClock', 'outOfTurn', 'lateOut');
create type attendance_request_status as enum ('submitted', 'approved', 'rejected', 'withdrawn', 'replaced');

-- An organisation has no row until HR changes the defaults.
create table attendance_settings (
  org_id uuid primary key default current_org_id() references organisations,
  voucher_hours double precision not null,
  overtime_tolerance_minutes integer not null,
  smart_working_days integer not null
);
call keep_apart('attendance_settings');

create table former_attendance_rules (
  org_id uuid not null default current_org_id() references organisations,
  last_date date not null,
  clocks_per_day integer not null,
  voucher_minutes integer,
  overtime_tolerance_minutes integer not null,
  primary key (org_id, last_date)
);
call keep_apart('former_attendance_rules');

create table attendance_requests (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  raised_by uuid not null,
  raised_at timestamptz not null,
  date date not null,
  cause attendance_request_cause not null,
  reason text not null,
  status attendance_request_status not null default 'submitted',
  -- The day's punches without and with the request. They are fixed when it ends, as the day may grow until then.
  punch_ids_before uuid[] not null default '{}',
  punch_ids_after uuid[] not null default '{}',
  unique (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, raised_by) references members (org_id, id)
);
create index on attendance_requests (member_id, date);
-- One request waits per person and day, so that day's requested and to-be-voided punches are its changes.
create unique index on attendance_requests (org_id, date, member_id) where status = 'submitted';
call keep_apart('attendance_requests');

create table punches (
  id uuid not null,
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  kind punch_kind not null,
  at timestamptz not null,
  offset_minutes integer not null,
  work_date date not null,
  received_at timestamptz not null,
  -- What the device's clock said, if that clock was wrong.
  device_at timestamptz,
  source punch_source not null,
  state punch_state not null default 'recorded',
  -- The day's waiting request would mark this punch as corrected.
  to_be_voided boolean not null default false,
  -- Orders punches that share an instant.
  arrival bigint not null generated always as identity,
  primary key (member_id, id),
  foreign key (org_id, member_id) references members (org_id, id)
);
create index on punches (member_id, at);
create index on punches (member_id, work_date);
call keep_apart('punches');

create table smart_working_days (
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  date date not null,
  primary key (member_id, date),
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('smart_working_days');

-- A person's own monthly allowance, from a month until their next one. It replaces the organisation's.
create table smart_working_allowances (
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  from_month text not null,
  days integer not null,
  primary key (member_id, from_month),
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('smart_working_allowances');
