-- Rates are in minor units of the accounting currency. Each holds from its date until the next of its kind.

-- What an hour is billed at: to a customer, on a project, or for one person on a project.
create table billing_rates (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  customer_id uuid,
  project_id uuid,
  member_id uuid,
  valid_from date not null,
  per_hour bigint not null check (per_hour >= 0),
  check (num_nonnulls(customer_id, project_id) = 1),
  check (member_id is null or project_id is not null),
  constraint billing_rates_day unique nulls not distinct (org_id, customer_id, project_id, member_id, valid_from),
  foreign key (org_id, customer_id) references customers (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('billing_rates');

create view billing_rates_in_force with (security_invoker) as
select id, customer_id, project_id, member_id, valid_from, per_hour,
  daterange(valid_from, lead(valid_from) over (partition by customer_id, project_id, member_id order by valid_from)) as days
from billing_rates;
grant select on billing_rates_in_force to pg_database_owner;

-- What an hour of a person costs the company.
create table cost_rates (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  valid_from date not null,
  per_hour bigint not null check (per_hour >= 0),
  constraint cost_rates_day unique (org_id, member_id, valid_from),
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('cost_rates');

create view cost_rates_in_force with (security_invoker) as
select id, member_id, valid_from, per_hour,
  daterange(valid_from, lead(valid_from) over (partition by member_id order by valid_from)) as days
from cost_rates;
grant select on cost_rates_in_force to pg_database_owner;

-- Both are empty for hours that were billed without a rate. The amount is the day's share of its statement line.
-- A credit has a row for each rate at which its day was billed.
alter table billed_hours
  add column rate bigint,
  add column amount bigint,
  add check ((rate is null) = (amount is null)),
  drop constraint billed_hours_pkey,
  add constraint billed_hours_day unique nulls not distinct (statement_id, project_id, member_id, date, rate);

alter table billed_statements
  add column hours_amount bigint,
  -- Zero for a statement of a company that had no rates, which says nothing of them.
  add column unpriced_minutes integer not null default 0;
