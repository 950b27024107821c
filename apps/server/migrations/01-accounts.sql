create type member_role as enum ('employee', 'manager', 'hr', 'payroll');
create type member_language as enum ('en', 'it');
create type session_client as enum ('mobile', 'web');

create table accounts (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text
);

create table sign_in_codes (
  email text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);

-- The layout is the one that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table organisations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  country text not null,
  time_zone text not null,
  currency text not null,
  clocks_per_day integer not null check (clocks_per_day in (1, 2, 4))
);
call keep_apart('organisations', 'id');

create table members (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  -- Empty until the invited address has been proved by a code.
  account_id uuid references accounts,
  email text not null,
  name text not null,
  role member_role not null,
  language member_language not null,
  manager_id uuid,
  active boolean not null default true,
  added_on date not null,
  hire_date date not null,
  leaving_date date,
  payroll_number text,
  unique (org_id, id),
  unique (email, org_id),
  unique (account_id, org_id),
  foreign key (org_id, manager_id) references members (org_id, id)
);
create index on members (manager_id);
call keep_apart('members');

create table sessions (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts,
  org_id uuid,
  member_id uuid,
  client session_client not null,
  device_name text not null,
  push_token text unique,
  proved_by_code boolean not null,
  started_at timestamptz not null,
  expires_at timestamptz not null,
  foreign key (org_id, member_id) references members (org_id, id)
);
create index on sessions (account_id);
call keep_apart('sessions');

-- Every request starts with this: it names the organisation and checks the session in one round trip.
create function enter_as_member(org uuid, session uuid, member uuid) returns setof json language plpgsql as $$
begin
  perform set_config('app.org_id', org::text, true);
  return query
    select json_build_object(
      'client', client,
      'member', json_build_object(
        'id', members.id, 'name', members.name, 'role', role, 'language', language, 'managerId', manager_id
      ),
      'organisation', json_build_object(
        'id', organisations.id, 'name', organisations.name, 'country', country, 'timeZone', time_zone,
        'currency', currency, 'clocksPerDay', clocks_per_day
      )
    )
    from sessions
    join members on members.id = sessions.member_id
    join organisations on organisations.id = members.org_id
    where sessions.id = session and members.id = member and members.active;
end $$;

-- The ids of writes that devices queued and the server has applied.
create table applied_writes (
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  id uuid not null,
  primary key (member_id, id),
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('applied_writes');

create type export_status as enum ('running', 'ready', 'failed');

create table exports (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  status export_status not null default 'running',
  progress real not null default 0,
  file_name text,
  requested_at timestamptz not null,
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('exports');
