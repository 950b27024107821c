create table saved_reports (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  name text not null,
  -- Such as "lastMonth". Empty for a report that keeps the dates of its query.
  rolling text,
  query jsonb not null,
  foreign key (org_id, member_id) references members (org_id, id)
);
create unique index saved_reports_name on saved_reports (member_id, lower(name));
call keep_apart('saved_reports');

create index expenses_by_date on expenses (org_id, date);
