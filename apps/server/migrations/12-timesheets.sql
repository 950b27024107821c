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
-- Reports add up a period from this index alone.
create index time_entries_by_date on time_entries (org_id, date) include (project_id, member_id, minutes, billable, kind);
call keep_apart('time_entries');
