create table timer_runs (
  id uuid primary key,
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  project_id uuid,
  task_id uuid,
  billable boolean not null,
  started_at timestamptz not null,
  -- The day on which it started, at the person's site.
  date date not null,
  -- Empty while it runs. Zero if it was discarded, or if hours were typed in its place.
  seconds integer check (seconds >= 0),
  check (task_id is null or project_id is not null),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (project_id, task_id, org_id) references project_tasks (project_id, id, org_id)
);
create index on timer_runs (member_id, date);
create index on timer_runs (member_id) where seconds is null;
create index on timer_runs (task_id) where task_id is not null;
call keep_apart('timer_runs');
