create type spend_unit as enum ('minutes', 'money');

-- What the lead of a project has been told about its budget.
create table budget_notices (
  org_id uuid not null default current_org_id(),
  project_id uuid not null,
  member_id uuid not null,
  unit spend_unit not null,
  budget bigint not null,
  percent integer not null,
  spent bigint not null,
  primary key (project_id, member_id, unit, budget, percent),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('budget_notices');

-- A statement and a project's page read a project's hours from this index alone.
create index time_entries_by_project on time_entries (org_id, project_id, date) include (member_id, minutes, billable);
drop index time_entries_to_bill;

drop index billed_hours_of_projects;
create index billed_hours_of_projects on billed_hours (org_id, project_id, date) include (member_id, minutes, amount, statement_id);

create index expenses_by_project on expenses (org_id, project_id) where project_id is not null;
create index timesheet_weeks_not_approved on timesheet_weeks (org_id, week_start, member_id) where status <> 'approved';
