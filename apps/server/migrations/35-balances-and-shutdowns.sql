create type absence_kind as enum ('paid', 'unpaid', 'sickness');

alter table absence_categories
  add kind absence_kind not null default 'paid',
  -- A category in days that can also be taken by the hour.
  add by_the_hour boolean not null default false,
  -- Before this year, the allowance takes no account of terms and unpaid leave.
  add follows_terms_from integer not null default 0;

update absence_categories set
  kind = case
    when pay_code = 'PNR' or name ~* 'unpaid|non retribuit' then 'unpaid'
    when pay_code = 'MA' or name ~* 'sick|malattia' then 'sickness'
    when counts_calendar_days and needs_certificate and not needs_approval then 'sickness'
    else 'paid'
  end::absence_kind,
  by_the_hour = unit = 'days' and (pay_code = 'L104' or name ~ '104'),
  follows_terms_from = (select extract(year from now() at time zone time_zone) from organisations where id = org_id);

select enqueue_jobs('reportChangedAllowances', json_agg(json_build_object('orgId', id, 'payload', null)), 3)
from organisations;

create table opening_balances (
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  category_id uuid not null,
  date date not null,
  -- Before `taken` comes off.
  amount double precision not null,
  taken double precision not null,
  -- The allowance of earlier days is part of the amount.
  earns_from date not null,
  primary key (member_id, category_id),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, category_id) references absence_categories (org_id, id)
);
call keep_apart('opening_balances');

insert into opening_balances (org_id, member_id, category_id, date, amount, taken, earns_from)
select org_id, member_id, category_id, date, amount, 0, date from leave_adjustments where kind = 'opening';
delete from leave_adjustments where kind = 'opening';
alter table leave_adjustments drop kind;
drop type leave_adjustment_kind;

-- Time that is clocked during such leave counts as work. Sickness that has begun keeps the figures that it had.
alter table leave_requests add yields_to_work boolean not null default false;
update leave_requests set yields_to_work = true
where start_date > current_date and category_id in (select id from absence_categories where kind = 'sickness');

create type leave_change_kind as enum ('entered', 'shortened', 'cancelled', 'corrected');

-- What happened to leave outside its approval.
create table leave_changes (
  id bigint primary key generated always as identity,
  org_id uuid not null default current_org_id(),
  request_id uuid not null,
  kind leave_change_kind not null,
  actor_id uuid not null,
  at timestamptz not null,
  -- The leave's dates before the change.
  start_date date not null,
  end_date date not null,
  foreign key (org_id, request_id) references leave_requests (org_id, id) on delete cascade,
  foreign key (org_id, actor_id) references members (org_id, id)
);
create index on leave_changes (request_id);
call keep_apart('leave_changes');

create table shutdowns (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  -- Of two shutdowns on one day, the one that was booked first is charged.
  position bigint not null generated always as identity,
  -- Empty for all sites.
  site_id uuid,
  category_id uuid not null,
  start_date date not null,
  end_date date not null,
  note text not null,
  cancelled boolean not null default false,
  unique (org_id, id),
  foreign key (org_id, site_id) references sites (org_id, id),
  foreign key (org_id, category_id) references absence_categories (org_id, id)
);
call keep_apart('shutdowns');

-- Someone whom a shutdown does not cover in its own category.
create table shutdown_exceptions (
  org_id uuid not null default current_org_id(),
  shutdown_id uuid not null,
  member_id uuid not null,
  -- Empty for someone who is left out: no more leave is booked for them.
  category_id uuid,
  primary key (shutdown_id, member_id),
  foreign key (org_id, shutdown_id) references shutdowns (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, category_id) references absence_categories (org_id, id)
);
call keep_apart('shutdown_exceptions');

-- A stored shutdown is known only by its leave. Its site is the one that most of those people have had.
insert into shutdowns (id, org_id, category_id, note, start_date, end_date, cancelled, site_id)
select shutdown_id, org_id, category_id, note, min(start_date), max(end_date), every(status <> 'approved'), (
  select sites.id
  from leave_requests as request
  join terms_in_force as terms using (member_id)
  join sites on sites.id = terms.site_id
  where request.shutdown_id = booking.shutdown_id
  group by sites.id
  order by
    count(distinct member_id) desc,
    exists (
      select from audit_entries
      where org_id = sites.org_id and starts_with(summary ->> 'en', 'Booked a shutdown of ' || sites.name || ' for ')
    ) desc,
    count(*) filter (where terms.days @> request.start_date) desc
  limit 1
)
from leave_requests as booking
where shutdown_id is not null
group by shutdown_id, org_id, category_id, note;

-- A booking within the dates of another at the same site was a second pass of that shutdown.
with merged as (
  select distinct on (pass.id) pass.id as pass_id, whole.id as whole_id
  from shutdowns as pass
  join shutdowns as whole on whole.site_id = pass.site_id
    and whole.start_date <= pass.start_date and whole.end_date >= pass.end_date
  where not pass.cancelled and not whole.cancelled
  order by pass.id, whole.end_date - whole.start_date desc,
    (select count(*) from leave_requests where shutdown_id = whole.id) desc, whole.id
)
update leave_requests set shutdown_id = whole_id from merged where shutdown_id = pass_id and pass_id <> whole_id;
delete from shutdowns where not exists (select from leave_requests where shutdown_id = shutdowns.id);
alter table leave_requests add foreign key (org_id, shutdown_id) references shutdowns (org_id, id);

-- Whoever was not booked in full stays left out, unless leave of their own is the reason.
insert into shutdown_exceptions (org_id, shutdown_id, member_id, category_id)
select shutdowns.org_id, shutdowns.id, members.id, booked_in_full_on
from shutdowns
join members on members.org_id = shutdowns.org_id and members.employed,
lateral (
  select
    (array_agg(category_id) filter (
      where shutdown_id = shutdowns.id and status = 'approved' and not half_start and not half_end
        and start_date = shutdowns.start_date and end_date = shutdowns.end_date
    ))[1] as booked_in_full_on,
    count(*) filter (where shutdown_id = shutdowns.id and status = 'cancelled') > 0 as was_cancelled,
    count(*) filter (where shutdown_id is distinct from shutdowns.id and status in ('submitted', 'approved')) > 0 as has_other_leave
  from leave_requests
  where member_id = members.id and start_date <= shutdowns.end_date and end_date >= shutdowns.start_date
) as leave
where not cancelled
  and exists (
    select from terms_in_force
    where member_id = members.id and site_id = shutdowns.site_id and days && daterange(start_date, end_date, '[]')
  )
  and coalesce(booked_in_full_on <> shutdowns.category_id, was_cancelled or not has_other_leave);

update contracts set versions = (
  select jsonb_agg(version || '{"leavePartMonth": "byDays", "sixDayLeaveWeek": false}' order by position)
  from jsonb_array_elements(versions) with ordinality as stored (version, position)
);
