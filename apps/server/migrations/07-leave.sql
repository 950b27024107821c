-- Every amount of leave is in its category's unit.
create type leave_unit as enum ('days', 'hours');
create type leave_status as enum ('submitted', 'approved', 'rejected', 'cancelled');
create type leave_adjustment_kind as enum ('opening', 'adjustment');

create table absence_categories (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  position bigint generated always as identity,
  name text not null,
  pay_code text not null,
  unit leave_unit not null,
  deducts boolean not null,
  -- Allowance, carry-over and expiry by year, so that a change leaves past years as they were.
  policies jsonb not null,
  counts_calendar_days boolean not null,
  needs_approval boolean not null,
  needs_certificate boolean not null,
  active boolean not null default true,
  unique (org_id, id)
);
create unique index absence_categories_name on absence_categories (org_id, lower(name));
call keep_apart('absence_categories');

create table leave_requests (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  category_id uuid not null,
  start_date date not null,
  end_date date not null,
  half_start boolean not null default false,
  half_end boolean not null default false,
  start_time text,
  end_time text,
  note text not null default '',
  certificate text not null default '',
  -- Shared by the leave that one shutdown booked.
  shutdown_id uuid,
  status leave_status not null,
  unique (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, category_id) references absence_categories (org_id, id)
);
create index on leave_requests (member_id, end_date);
create index on leave_requests (org_id, end_date);
create index on leave_requests (shutdown_id) where shutdown_id is not null;
call keep_apart('leave_requests');

-- Each day that a request counts, and the expected minutes of work that it covers.
-- The rows outlive a rejection or a cancellation, so read them with the request's status.
create table leave_days (
  org_id uuid not null default current_org_id(),
  request_id uuid not null,
  date date not null,
  -- Zero on a rest day that a category counts as a calendar day.
  minutes integer not null,
  amount double precision not null,
  primary key (request_id, date),
  foreign key (org_id, request_id) references leave_requests (org_id, id)
);
create index on leave_days (org_id, date);
call keep_apart('leave_days');

-- Holds from its year until the person's next one.
create table personal_allowances (
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  category_id uuid not null,
  year integer not null,
  -- Empty when the person goes back to the category's.
  allowance double precision,
  primary key (member_id, category_id, year),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, category_id) references absence_categories (org_id, id)
);
call keep_apart('personal_allowances');

create table leave_adjustments (
  id bigint primary key generated always as identity,
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  category_id uuid not null,
  kind leave_adjustment_kind not null,
  date date not null,
  amount double precision not null,
  reason text not null,
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, category_id) references absence_categories (org_id, id)
);
create index on leave_adjustments (member_id, category_id);
create unique index on leave_adjustments (member_id, category_id) where kind = 'opening';
call keep_apart('leave_adjustments');

create table calendar_feeds (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  member_id uuid not null unique,
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('calendar_feeds');
