-- A project without members takes everyone's hours.
create table project_members (
  org_id uuid not null default current_org_id(),
  project_id uuid not null,
  member_id uuid not null,
  primary key (project_id, member_id),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id)
);
create index on project_members (member_id);
call keep_apart('project_members');

create table project_tasks (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  project_id uuid not null,
  name text not null,
  active boolean not null default true,
  unique (project_id, id, org_id),
  foreign key (org_id, project_id) references projects (org_id, id)
);
call keep_apart('project_tasks');

alter table time_entries
  add task_id uuid,
  add check (task_id is null or project_id is not null),
  add foreign key (project_id, task_id, org_id) references project_tasks (project_id, id, org_id);
create index on time_entries (task_id) where task_id is not null;

alter type approver_kind add value 'lead';

alter table approval_steps
  -- A lead's step is about a week's hours on these projects. Both are empty for a step about the whole request.
  add project_ids uuid[],
  add project_minutes integer,
  add check ((project_ids is null) = (project_minutes is null)),
  -- The steps of several leads share a position, and wait at the same time.
  drop constraint approval_steps_round_id_position_key;
create index on approval_steps (round_id, position);
