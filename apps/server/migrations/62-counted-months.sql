-- A day as the attendance report adds it up.
create type reported_day as (
  date date, worked integer, due integer, overtime integer, vouchers integer, "smartWorking" integer
);

-- A cache: each row can be counted again from the facts.
create table counted_months (
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  -- Its first day.
  month date not null,
  -- A row is current while these three hold: the code that counted it, its number of changes, and the time.
  release text not null,
  revision bigint not null,
  holds_during tstzrange not null,
  reported_days reported_day[] not null,
  outline json not null,
  flagged_days json not null,
  lines json not null,
  primary key (org_id, month, member_id),
  foreign key (org_id, member_id) references members (org_id, id)
) with (toast_tuple_target = 4000);
alter table counted_months alter column lines set storage external;
call keep_apart('counted_months');

-- A month's revision is the sum of its rows. Writers only insert, so they never wait for each other here.
create table day_changes (
  org_id uuid not null default current_org_id(),
  -- Null stands for everyone, and for every month.
  member_id uuid,
  month date,
  times integer not null default 1
);
create index on day_changes (org_id, member_id, month) include (times);
call keep_apart('day_changes');

-- A date's facts count for the rest of its week, and for the weekly rest of the six days after it.
create function months_touched(first_date date, last_date date) returns setof date language sql immutable as $$
  select generate_series(
    date_trunc('month', date_trunc('week', first_date::timestamp)), (last_date + 6)::timestamp, '1 month'
  )::date
$$;

-- `touched` is a query on the rows that were `changed`. It gives the organisation, the member, and a first and last date.
create procedure mark_days_on_change(table_name text, touched text) language plpgsql as $procedure$
declare
  event text;
  side text;
begin
  execute format($function$
    create function mark_days_of_%s() returns trigger language plpgsql as $$
    begin
      insert into day_changes (org_id, member_id, month)
      select distinct org_id, member_id::uuid, month
      from (%s) as touched (org_id, member_id, first_date, last_date)
      left join months_touched(first_date::date, last_date::date) as month on true;
      return null;
    end $$
  $function$, table_name, touched);

  for event, side in values ('insert', 'new'), ('update', 'old'), ('update', 'new'), ('delete', 'old') loop
    execute format(
      'create trigger mark_days_%2$s_%3$s after %2$s on %1$I referencing %3$s table as changed execute function mark_days_of_%1$s()',
      table_name, event, side
    );
  end loop;
end $procedure$;

-- Every table that counting reads. A test fails if one is missing.
call mark_days_on_change('punches', 'select org_id, member_id, work_date, work_date from changed');
call mark_days_on_change('smart_working_days', 'select org_id, member_id, date, date from changed');
call mark_days_on_change('extra_time_decisions', 'select org_id, member_id, date, date from changed');
call mark_days_on_change('roster_days', 'select org_id, member_id, date, date from changed');
call mark_days_on_change('trips', 'select org_id, member_id, start_date, end_date from changed');
-- Leave after midnight can belong to the night shift of the day before.
call mark_days_on_change('leave_requests', 'select org_id, member_id, start_date - 1, end_date + 1 from changed');
call mark_days_on_change('leave_days',
  'select changed.org_id, member_id, date, date from changed join leave_requests on id = request_id');

call mark_days_on_change('members', 'select org_id, id, null, null from changed');
call mark_days_on_change('employments', 'select org_id, member_id, null, null from changed');
call mark_days_on_change('terms', 'select org_id, member_id, null, null from changed');

call mark_days_on_change('attendance_settings', 'select org_id, null, null, null from changed');
call mark_days_on_change('contracts', 'select org_id, null, null, null from changed');
call mark_days_on_change('former_attendance_rules', 'select org_id, null, null, null from changed');
call mark_days_on_change('absence_categories', 'select org_id, null, null, null from changed');
call mark_days_on_change('holiday_edits', 'select org_id, null, null, null from changed');
call mark_days_on_change('holiday_imports', 'select org_id, null, null, null from changed');
call mark_days_on_change('holidays', 'select org_id, null, null, null from changed');
call mark_days_on_change('organisation_flags', 'select org_id, null, null, null from changed');
call mark_days_on_change('periods_without_clocking', 'select org_id, null, null, null from changed');
call mark_days_on_change('schedules', 'select org_id, null, null, null from changed');
call mark_days_on_change('shifts', 'select org_id, null, null, null from changed');
call mark_days_on_change('sites', 'select org_id, null, null, null from changed');

-- An organisation's row is also its lock, so only the one column that counts is watched.
create function mark_days_of_organisations() returns trigger language plpgsql as $$
begin
  insert into day_changes (org_id) values (new.id);
  return null;
end $$;
create trigger mark_days_update after update of clocks_per_day on organisations
  for each row execute function mark_days_of_organisations();

-- A month's punches are read from this index alone.
drop index punches_by_work_date;
create index punches_by_work_date on punches (member_id, work_date, at, arrival)
  include (org_id, state, kind, offset_minutes, clocks_per_day);
