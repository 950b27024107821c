create type week_status as enum ('draft', 'submitted', 'approved', 'rejected');
create type entry_kind as enum ('work', 'travel');
create type entry_source as enum ('manual', 'import');

create table timesheet_weeks (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  week_start date not null check (extract(isodow from week_start) = 1),
  status week_status not null default 'draft',
  ever_submitted boolean not null default false,
  -- Why HR returned the week to draft. Submitting it again clears this.
  return_reason text,
  reminded_at timestamptz,
  unique (org_id, id),
  unique (member_id, week_start),
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('timesheet_weeks');

create table time_entries (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  week_id uuid not null,
  member_id uuid not null,
  -- Keeps a day's entries in the order in which they were made.
  position bigint not null generated always as identity,
  revision uuid not null default gen_random_uuid(),
  date date not null,
  project_id uuid,
  trip_id uuid,
  minutes integer not null,
  billable boolean not null,
  kind entry_kind not null,
  note text not null,
  source entry_source not null default 'manual',
  foreign key (org_id, week_id) references timesheet_weeks (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, trip_id) references trips (org_id, id)
);
create index on time_entries (week_id);
create index on time_entries (member_id, date);
create index on time_entries (trip_id) where trip_id is not null;
-- Reports add up each day's projects from this index alone, in its own order.
create index time_entries_by_date on time_entries (org_id, date, project_id, billable, minutes);
call keep_apart('time_entries');

create type tracker_service as enum ('kimai', 'clockify', 'toggl', 'harvest');
create type pull_state as enum ('running', 'ready', 'failed');
create type name_kind as enum ('person', 'project');
create type name_state as enum ('unknown', 'matched', 'ignored');

create table time_trackers (
  org_id uuid primary key default current_org_id() references organisations,
  service tracker_service not null,
  address text not null,
  workspace text not null,
  sealed_token text not null,
  nightly boolean not null,
  -- When a spent quota comes back. The tracker is left alone until then.
  quota_resets_at timestamptz
);
call keep_apart('time_trackers');

-- The latest reading of a week from the tracker. Everyone's previews share it, which spares the tracker's quota.
create table tracker_pulls (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references time_trackers on delete cascade,
  week_start date not null,
  -- Empty for the nightly run.
  requested_by uuid,
  requested_at timestamptz not null,
  state pull_state not null default 'running',
  -- Why it failed, as JSON that the app translates.
  refusal text,
  unique (org_id, id),
  unique (org_id, week_start),
  foreign key (org_id, requested_by) references members (org_id, id)
);
call keep_apart('tracker_pulls');

create table tracked_times (
  org_id uuid not null default current_org_id(),
  pull_id uuid not null,
  person_key text not null,
  date date not null,
  seconds integer not null,
  person_name text not null,
  email text not null,
  project_name text not null,
  project_code text not null,
  customer_name text not null,
  billable boolean not null,
  note text not null,
  foreign key (org_id, pull_id) references tracker_pulls (org_id, id) on delete cascade
);
create index on tracked_times (pull_id, person_key);
call keep_apart('tracked_times');

-- Names from a tracker or a file that match nothing here by themselves, and what HR has said about them.
create table tracker_names (
  org_id uuid not null default current_org_id() references organisations,
  kind name_kind not null,
  key text not null,
  name text not null,
  state name_state not null default 'unknown',
  member_id uuid,
  project_id uuid,
  primary key (org_id, key, kind),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id)
);
create index on tracker_names (member_id) where member_id is not null;
call keep_apart('tracker_names');
