create table organisation_flags (
  org_id uuid primary key default current_org_id() references organisations,
  meal_vouchers_enabled boolean not null default true,
  smart_working_enabled boolean not null default true,
  setup_hidden boolean not null default false
);
call keep_apart('organisation_flags');

create table sites (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  name text not null,
  city text not null,
  country text not null,
  time_zone text not null,
  active boolean not null default true,
  unique (org_id, id)
);
create unique index sites_name on sites (org_id, lower(name));
call keep_apart('sites');

create table profiles (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  name text not null,
  active boolean not null default true,
  unique (org_id, id)
);
create unique index profiles_name on profiles (org_id, lower(name));
call keep_apart('profiles');

create table customers (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  name text not null,
  active boolean not null default true,
  unique (org_id, id)
);
create unique index customers_name on customers (org_id, lower(name));
call keep_apart('customers');

create table projects (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  code text not null,
  name text not null,
  customer_id uuid,
  active boolean not null default true,
  unique (org_id, id),
  foreign key (org_id, customer_id) references customers (org_id, id)
);
create unique index projects_code on projects (org_id, lower(code));
call keep_apart('projects');

create table audit_entries (
  id bigint primary key generated always as identity,
  org_id uuid not null default current_org_id(),
  actor_id uuid not null,
  -- The person whom the entry is about, if there is one.
  member_id uuid,
  at timestamptz not null,
  topic text not null,
  summary jsonb not null,
  changes jsonb not null,
  foreign key (org_id, actor_id) references members (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id)
);
create index on audit_entries (org_id, at, id);
call keep_apart('audit_entries');
revoke update, delete on audit_entries from pg_database_owner;
