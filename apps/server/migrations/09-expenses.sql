create type expense_status as enum ('draft', 'submitted', 'approved', 'rejected', 'reimbursed');
create type expense_category_kind as enum ('purchase', 'mileage', 'allowance');
create type payment_method as enum ('card', 'cash', 'transfer');

create table expense_categories (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  name text not null,
  kind expense_category_kind not null,
  needs_traceable_payment boolean not null,
  active boolean not null default true,
  position bigint not null generated always as identity,
  unique (org_id, id)
);
create unique index expense_categories_name on expense_categories (org_id, lower(name));
create unique index on expense_categories (org_id) where kind = 'allowance';
call keep_apart('expense_categories');

-- With no profile a policy is for everyone, and with no category for all of them. Amounts are in the accounting currency.
create table expense_policies (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  profile_id uuid,
  category_id uuid,
  item_limit bigint,
  monthly_cap bigint,
  receipt_required_above bigint,
  constraint expense_policies_scope unique nulls not distinct (org_id, profile_id, category_id),
  foreign key (org_id, profile_id) references profiles (org_id, id),
  foreign key (org_id, category_id) references expense_categories (org_id, id)
);
call keep_apart('expense_policies');

create table mileage_rates (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  vehicle text not null,
  per_km numeric not null,
  valid_from date not null,
  constraint mileage_rates_day unique (org_id, vehicle, valid_from)
);
call keep_apart('mileage_rates');

-- HR's own rates: what one unit is worth in the accounting currency.
create table currency_rates (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  currency text not null,
  date date not null,
  rate numeric not null,
  constraint currency_rates_day unique (org_id, currency, date)
);
call keep_apart('currency_rates');

-- As the bank publishes them, so they hold for any accounting currency.
create table central_bank_rates (
  org_id uuid not null default current_org_id() references organisations,
  currency text not null,
  date date not null,
  per_euro numeric not null,
  primary key (org_id, date, currency)
);
call keep_apart('central_bank_rates');

create table expense_settings (
  org_id uuid primary key default current_org_id() references organisations,
  rate_feed_enabled boolean not null
);
call keep_apart('expense_settings');

create table expense_reports (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  title text not null,
  status expense_status not null default 'draft',
  created_at timestamptz not null,
  unique (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id)
);
create index on expense_reports (member_id, created_at);
create index on expense_reports (org_id, created_at);
call keep_apart('expense_reports');

create table expenses (
  id uuid primary key,
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  revision uuid not null,
  created_at timestamptz not null,
  -- Always that of its report, if it is in one.
  status expense_status not null default 'draft',
  report_id uuid,
  date date not null,
  -- A draft may lack its category and amount.
  category_id uuid,
  amount bigint,
  currency text not null,
  -- Part of the amount, in the same currency.
  vat bigint,
  table_rate numeric,
  rate_override numeric,
  -- In the accounting currency. Empty while the rate is missing.
  amount_base bigint,
  -- For mileage: from, to, km, vehicle and round trip.
  journey jsonb,
  per_km numeric,
  merchant text not null default '',
  payment_method payment_method not null default 'card',
  note text not null default '',
  project_id uuid,
  customer_id uuid,
  trip_id uuid,
  rechargeable boolean not null default false,
  prepaid boolean not null,
  -- A trip's prepaid item or daily allowance. Its owner cannot change the amount.
  set_by_trip boolean not null default false,
  -- It arrived for a trip that had been closed meanwhile.
  missed_trip boolean not null default false,
  -- The fields that its owner has not set, which a receipt may fill in.
  untouched text[] not null default '{}',
  -- As they stood at submission.
  warnings jsonb not null default '[]',
  amended_by uuid,
  unique (org_id, id),
  check (status in ('draft', 'rejected') or (report_id, category_id, amount, amount_base) is not null),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, report_id) references expense_reports (org_id, id),
  foreign key (org_id, category_id) references expense_categories (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, customer_id) references customers (org_id, id),
  foreign key (org_id, amended_by) references members (org_id, id)
);
create index on expenses (member_id, date);
create index on expenses (report_id);
create index on expenses (org_id) where status in ('draft', 'rejected');
call keep_apart('expenses');

alter table receipts add foreign key (org_id, expense_id) references expenses (org_id, id);

create table expense_amendments (
  id bigint primary key generated always as identity,
  org_id uuid not null default current_org_id(),
  expense_id uuid not null,
  amended_by uuid not null,
  at timestamptz not null,
  reason text not null,
  -- The status that the expense had. On a reimbursed one, the change in amount is still to be settled.
  expense_status expense_status not null,
  before jsonb not null,
  after jsonb not null,
  old_receipt_id uuid,
  new_receipt_id uuid,
  foreign key (org_id, expense_id) references expenses (org_id, id) on delete cascade,
  foreign key (org_id, amended_by) references members (org_id, id)
);
create index on expense_amendments (expense_id);
call keep_apart('expense_amendments');
revoke update, delete on expense_amendments from pg_database_owner;
