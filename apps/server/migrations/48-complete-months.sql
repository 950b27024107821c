-- A version also keeps what a payslip needs beside the lines.
alter table month_version_people
  add codice_fiscale text,
  -- Set for someone who was employed in the month before their attendance was tracked.
  add tracked_from date,
  -- The pay items that the lines name, so that a month's codes can be checked without reading its lines.
  add keys text[],
  add certificates json,
  add days json,
  -- Empty in a version that did not record them.
  add staff_changes json;

update month_version_people as person set
  tracked_from = (
    select first_day
    from members, coalesce((select tracked_from from attendance_settings where org_id = person.org_id), added_on) as first_day
    where members.id = person.member_id and first_day > to_date(version.month, 'YYYY-MM')
      and first_day > (select min(hire_date) from employments where member_id = members.id)
  ),
  keys = array(select distinct key from json_to_recordset(lines) as line (key text)),
  certificates = to_json(array(
    select json_build_object('key', category_id, 'number', certificate, 'start', start_date, 'end', end_date)
    from leave_requests
    where member_id = person.member_id and status = 'approved' and certificate <> '' and exists (
      select from json_to_recordset(lines) as line (key text, date date)
      where key = category_id::text and date between start_date and end_date
    )
    order by start_date
  )),
  -- These versions kept no punches. A day's ordinary, holiday, absent and unworked time add up to its plan.
  days = to_json(array(
    select json_build_object(
      'date', date, 'siteId', "siteId", 'plannedMinutes', planned, 'pairs', '[]'::json,
      'kind', case when planned > 0 then 'work' when extract(isodow from date) = 7 then 'rest' else 'free' end
    )
    from (
      select date, "siteId", coalesce(sum(minutes) filter (
        where item in ('ordinary', 'credited', 'holiday', 'absence', 'unexplained', 'shortfall')
      ), 0) as planned
      from json_to_recordset(lines) as line (key text, date date, "siteId" uuid, minutes integer)
      join jsonb_to_recordset(version.header -> 'codes') as code (key text, item text) using (key)
      group by date, "siteId"
    ) as day
    order by date
  ))
from month_versions as version where version.id = person.version_id;

alter table month_version_people alter keys set not null, alter certificates set not null, alter days set not null;

-- Who gave the figures of the version before other numbers or codes.
alter table month_versions add recoded_by text;
update month_versions set header = header || jsonb_build_object('closedOn', (closed_at at time zone time_zone)::date)
from organisations where organisations.id = org_id;

-- Each version that a member has downloaded. With a site, only that site's part of it.
alter table month_downloads
  drop constraint month_downloads_pkey,
  add site_id uuid,
  add unique nulls not distinct (member_id, month, version, site_id),
  add foreign key (org_id, site_id) references sites (org_id, id);

alter table payroll_settings add consultant_keeps_codes boolean not null default false;

-- A layout belongs to an account, so that a consultant makes it once for all their clients.
create table payroll_layouts (
  id uuid primary key default gen_random_uuid(),
  account_id uuid not null references accounts on delete cascade,
  definition jsonb not null
);
create index on payroll_layouts (account_id);
alter table payroll_layouts enable row level security;
create policy of_a_member on payroll_layouts using (account_id in (select account_id from members));
grant select, insert, update, delete on payroll_layouts to pg_database_owner;

-- The file that a member takes each month.
create table usual_payroll_files (
  org_id uuid not null default current_org_id(),
  member_id uuid primary key,
  format text not null,
  layout_id uuid references payroll_layouts on delete cascade,
  check ((format = 'ownLayout') = (layout_id is not null)),
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('usual_payroll_files');

-- A consultant's export may hold other clients' files, so it must not pass to whoever HR gives the membership to.
alter table exports add account_id uuid;
update exports set account_id = members.account_id from members where members.id = exports.member_id;

-- The pay code of each kind of reimbursement that has one of its own.
alter table payment_settings add part_codes jsonb not null default '{}';

-- How payroll takes a line, as it stood when the run started.
create type claim_kind as enum ('expenses', 'mileage', 'allowanceHome', 'allowanceAbroad', 'untraceable');
alter table payment_lines
  add claim_kind claim_kind not null default 'expenses',
  add tax_free_limit bigint;

-- A day's allowance is free of tax up to these amounts, which are in the accounting currency.
create table tax_free_limits (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  valid_from date not null,
  home bigint not null,
  abroad bigint not null,
  constraint tax_free_limits_date unique (org_id, valid_from)
);
call keep_apart('tax_free_limits');
