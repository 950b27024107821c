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
create index on trips (org_id, end_date);
create index on trips (org_id, status, start_date);
call keep_apart('trips');

alter table expenses add foreign key (org_id, trip_id) references trips (org_id, id);
create index on expenses (trip_id) where trip_id is not null;

-- What the traveller asks the company to pay beforehand. Approval turns each item into a prepaid expense.
create table trip_prepaid_items (
  org_id uuid not null default current_org_id(),
  trip_id uuid not null,
  position integer not null,
  description text not null,
  category_id uuid not null,
  amount bigint not null,
  primary key (trip_id, position),
  foreign key (org_id, trip_id) references trips (org_id, id),
  foreign key (org_id, category_id) references expense_categories (org_id, id)
);
call keep_apart('trip_prepaid_items');

create table allowance_rates (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  valid_from date not null,
  home bigint not null,
  abroad bigint not null,
  constraint allowance_rates_date unique (org_id, valid_from)
);
call keep_apart('allowance_rates');

create type allowance_cover as enum ('nothing', 'meals', 'lodging', 'both');

-- A person has one allowance a day, also where two trips meet. Its amount is that of its expense.
create table allowance_days (
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  date date not null,
  trip_id uuid not null,
  cover allowance_cover not null,
  expense_id uuid not null unique,
  primary key (member_id, date),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, trip_id) references trips (org_id, id),
  foreign key (org_id, expense_id) references expenses (org_id, id) on delete cascade
);
create index on allowance_days (trip_id);
call keep_apart('allowance_days');
