-- A person's employments follow one another. Only the latest can lack a leaving date.
create table employments (
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  hire_date date not null,
  leaving_date date check (leaving_date >= hire_date),
  primary key (member_id, hire_date),
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('employments');

insert into employments (org_id, member_id, hire_date, leaving_date)
select org_id, id, hire_date, leaving_date from members where employed;

-- A consultant who has punches or leave was an employee once, and those days must go on counting as they did.
insert into employments (org_id, member_id, hire_date, leaving_date)
select org_id, id, hire_date,
  coalesce(leaving_date, greatest(hire_date, (date_trunc('month', last_day::timestamp) + interval '1 month - 1 day')::date))
from members, greatest(
  (select max(work_date) from punches where member_id = members.id),
  (select max(end_date) from leave_requests where member_id = members.id and status = 'approved')
) as last_day
where not employed and last_day is not null;

alter table members drop hire_date, drop leaving_date;

-- Each person's terms with the days on which they hold. The first also cover every earlier day.
create view terms_in_force with (security_invoker) as
select member_id, valid_from, site_id, exempt_from_clocking,
  daterange(case when row_number() over history > 1 then valid_from end, lead(valid_from) over history) as days
from terms
window history as (partition by member_id order by valid_from);
grant select on terms_in_force to pg_database_owner;
