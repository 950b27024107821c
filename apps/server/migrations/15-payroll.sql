-- An organisation has no row until HR changes the defaults.
create table payroll_settings (
  org_id uuid primary key default current_org_id() references organisations,
  company_code text not null,
  ordinary text not null,
  overtime text not null,
  rest_day_overtime text not null,
  night text not null,
  trip text not null,
  smart_working text not null,
  voucher text not null
);
call keep_apart('payroll_settings');

-- A month is closed once it has a version. A version holds its own copy of all that its files need.
create table month_versions (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  month text not null,
  version integer not null,
  closed_at timestamptz not null,
  closed_by text not null,
  -- The organisation's name, company code, sites and pay codes.
  header jsonb not null,
  -- From the version before.
  differences jsonb not null,
  unique (org_id, id),
  unique (org_id, month, version)
);
call keep_apart('month_versions');

create table month_version_people (
  org_id uuid not null default current_org_id(),
  version_id uuid not null,
  member_id uuid not null,
  name text not null,
  payroll_number text,
  site_ids uuid[] not null,
  lines json not null,
  primary key (version_id, member_id),
  foreign key (org_id, version_id) references month_versions (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('month_version_people');
revoke update, delete on month_versions, month_version_people from pg_database_owner;

-- The versions whose days have changed since, and of which HR has been told.
create table outdated_versions (
  org_id uuid not null default current_org_id(),
  version_id uuid primary key,
  foreign key (org_id, version_id) references month_versions (org_id, id)
);
call keep_apart('outdated_versions');

-- The newest version of a month that each member has downloaded.
create table month_downloads (
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  month text not null,
  version integer not null,
  primary key (member_id, month),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, month, version) references month_versions (org_id, month, version)
);
call keep_apart('month_downloads');

-- When HR last reminded everyone of what a month still needs.
create table month_reminders (
  org_id uuid not null default current_org_id() references organisations,
  month text not null,
  sent_at timestamptz not null,
  primary key (org_id, month)
);
call keep_apart('month_reminders');

create table documents (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  title text not null,
  file_name text not null,
  shared_with_payroll boolean not null default false,
  added_at timestamptz not null,
  -- The payment run whose totals it holds.
  payment_run_id uuid unique,
  foreign key (org_id, payment_run_id) references payment_runs (org_id, id)
);
create index on documents (org_id, added_at);
call keep_apart('documents');
