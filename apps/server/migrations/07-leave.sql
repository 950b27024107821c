create type leave_status as enum ('submitted', 'approved', 'rejected', 'cancelled');

create table absence_categories (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  name text not null,
  pay_code text not null,
  active boolean not null default true,
  unique (org_id, id)
);
call keep_apart('absence_categories');

create table leave_requests (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  category_id uuid not null,
  start_date date not null,
  end_date date not null,
  status leave_status not null,
  unique (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, category_id) references absence_categories (org_id, id)
);
create index on leave_requests (member_id, end_date);
call keep_apart('leave_requests');

-- Each day that a request counts, and the expected minutes of work that it covers.
create table leave_days (
  org_id uuid not null default current_org_id(),
  request_id uuid not null,
  date date not null,
  minutes integer not null,
  primary key (request_id, date),
  foreign key (org_id, request_id) references leave_requests (org_id, id)
);
create index on leave_days (org_id, date);
call keep_apart('leave_days');
