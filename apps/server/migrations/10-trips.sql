create type trip_status as enum ('requested', 'approved', 'rejected', 'withdrawn', 'cancelled', 'closed');

-- An approved trip is in progress from its start date, so that status is not stored.
-- Every amount in this file is in the accounting currency.
create table trips (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  destination text not null,
  abroad boolean not null default false,
  purpose text not null,
  start_date date not null,
  end_date date not null,
  project_id uuid,
  customer_id uuid,
  budget bigint not null,
  over_budget_at timestamptz,
  advance bigint not null default 0,
  advance_paid_at timestamptz,
  status trip_status not null,
  unique (org_id, id),
  check (start_date <= end_date),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, customer_id) references customers (org_id, id)
);
create index on trips (member_id, end_date);
create index on trips (org_id, status, start_date);
call keep_apart('trips');

alter table expenses add foreign key (org_id, trip_id) references trips (org_id, id);
create index on expenses (trip_id) where trip_id is not null;
