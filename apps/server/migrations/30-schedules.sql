-- A shift, a schedule and a contract each keep their dated versions in order, so that a change leaves earlier days alone.
create table shifts (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  name text not null,
  label text not null,
  colour text not null,
  active boolean not null default true,
  versions jsonb not null,
  unique (org_id, id)
);
create unique index shifts_name on shifts (org_id, lower(name));
call keep_apart('shifts');

create table schedules (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  name text not null,
  active boolean not null default true,
  -- Newcomers get it. With no default, they get flexible hours of their own.
  is_default boolean not null default false,
  versions jsonb not null,
  unique (org_id, id)
);
create unique index schedules_name on schedules (org_id, lower(name));
create unique index on schedules (org_id) where is_default;
call keep_apart('schedules');

create table contracts (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  name text not null,
  active boolean not null default true,
  is_default boolean not null default false,
  versions jsonb not null,
  unique (org_id, id)
);
create unique index contracts_name on contracts (org_id, lower(name));
create unique index on contracts (org_id) where is_default;
call keep_apart('contracts');

-- The published changes to single days. An entry is a shift's id, 'free' or 'rest'.
create table roster_days (
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  date date not null,
  entry text not null,
  primary key (member_id, date),
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('roster_days');

create type pay_item_kind as enum (
  'ordinary', 'credited', 'supplementary', 'overtime', 'restDayOvertime', 'banked', 'undecided', 'holiday', 'absence',
  'unexplained', 'shortfall', 'night', 'premium', 'trip', 'smartWorking', 'voucher'
);

create table pay_items (
  org_id uuid not null default current_org_id() references organisations,
  key text not null,
  item pay_item_kind not null,
  code text not null,
  name jsonb not null,
  position bigint not null generated always as identity,
  primary key (org_id, key)
);
call keep_apart('pay_items');

insert into pay_items (org_id, key, item, code, name)
select organisations.id, key, item::pay_item_kind, coalesce(code, usual), jsonb_build_object('en', en, 'it', it)
from organisations
left join payroll_settings on payroll_settings.org_id = organisations.id,
lateral (values
  (1, 'ordinary', 'ordinary', ordinary, '01', 'Ordinary hours', 'Ore ordinarie'),
  (2, 'supplementary', 'supplementary', overtime, 'ST', 'Supplementary hours', 'Ore supplementari'),
  (3, 'overtime', 'overtime', overtime, 'ST', 'Overtime', 'Straordinario'),
  (4, 'restDayOvertime', 'restDayOvertime', rest_day_overtime, 'SF', 'Rest-day overtime', 'Straordinario festivo'),
  (5, 'banked', 'banked', null, 'BO', 'Hours banked', 'Ore accantonate in banca ore'),
  (6, 'holiday', 'holiday', holiday, 'FS', 'Public holidays', 'Festività'),
  (7, 'unexplained', 'unexplained', unexplained, 'AI', 'Unexplained absence', 'Assenza non giustificata'),
  (8, 'shortfall', 'shortfall', shortfall, 'OM', 'Hours short', 'Ore mancanti'),
  (9, 'night', 'night', night, 'MN', 'Night hours', 'Ore notturne'),
  (10, 'holidayNight', 'premium', night, 'MN', 'Holiday night work', 'Lavoro notturno festivo'),
  (11, 'holidayWork', 'premium', null, 'LF', 'Holiday work', 'Lavoro festivo'),
  (12, 'trip', 'trip', trip, 'TR', 'Trip days', 'Giorni di trasferta'),
  (13, 'smartWorking', 'smartWorking', smart_working, 'SW', 'Smart working', 'Smart working'),
  (14, 'voucher', 'voucher', voucher, 'BP', 'Meal vouchers', 'Buoni pasto')
) as built_in (position, key, item, code, usual, en, it)
order by position;

alter table payroll_settings
  drop ordinary, drop overtime, drop rest_day_overtime, drop holiday, drop unexplained, drop shortfall,
  drop night, drop trip, drop smart_working, drop voucher;

-- A stored company's contract has two versions: the rules that its days were counted by, and then the standard ones.
-- Those begin with the first day that has no punch yet and lies in no closed month.
insert into contracts (org_id, name, is_default, versions)
select
  organisations.id,
  case when founder.language = 'it' then 'Regole standard' else 'Standard rules' end,
  true,
  jsonb_build_array(standard || former, standard || jsonb_build_object('validFrom', greatest(
    (now() at time zone time_zone)::date,
    (select max(work_date) + 1 from punches where org_id = organisations.id),
    (select (to_date(max(month), 'YYYY-MM') + interval '1 month')::date from month_versions where org_id = organisations.id)
  )))
from organisations
left join lateral (
  select language from members where org_id = organisations.id and role = 'hr' order by added_on limit 1
) as founder on true,
cast('{
  "edgeMinutes": 15, "graceMinutes": 5, "lunchMinutes": 60,
  "creditsPunchedTrips": true, "creditsSmartWorking": true, "lateSmartWorkingNeedsApproval": true,
  "fullTimeWeekMinutes": 2400, "fullTimeDayMinutes": 480, "countedBy": "day", "extraTime": "wait",
  "bands": [
    {"time": "extra", "days": ["dayOff"], "clock": null, "afterMinutes": 0, "within": "day", "itemKey": "restDayOvertime"},
    {"time": "supplementary", "days": [], "clock": null, "afterMinutes": 0, "within": "day", "itemKey": "supplementary"},
    {"time": "overtime", "days": [], "clock": null, "afterMinutes": 0, "within": "day", "itemKey": "overtime"},
    {"time": "ordinary", "days": ["holiday"], "clock": {"start": 1320, "end": 1800}, "afterMinutes": 0, "within": "day", "itemKey": "holidayNight"},
    {"time": "ordinary", "days": [], "clock": {"start": 1320, "end": 1800}, "afterMinutes": 0, "within": "day", "itemKey": "night"},
    {"time": "ordinary", "days": ["holiday"], "clock": null, "afterMinutes": 0, "within": "day", "itemKey": "holidayWork"}
  ],
  "premiumsOnExtraTime": true,
  "dailyRestMinutes": 660, "weeklyRestMinutes": 1440, "averageWeekMinutes": 2880, "averagedWeeks": 17,
  "yearlyOvertimeMinutes": 15000, "allowances": []
}' as jsonb) as standard,
cast('{
  "validFrom": "1900-01-01", "lunchMinutes": 0,
  "creditsPunchedTrips": false, "creditsSmartWorking": false, "lateSmartWorkingNeedsApproval": false,
  "extraTime": "pay",
  "bands": [
    {"time": "extra", "days": ["dayOff"], "clock": null, "afterMinutes": 0, "within": "day", "itemKey": "restDayOvertime"},
    {"time": "extra", "days": [], "clock": null, "afterMinutes": 0, "within": "day", "itemKey": "overtime"},
    {"time": "ordinary", "days": [], "clock": {"start": 1320, "end": 1800}, "afterMinutes": 0, "within": "day", "itemKey": "night"}
  ],
  "dailyRestMinutes": null, "weeklyRestMinutes": null, "averageWeekMinutes": null, "yearlyOvertimeMinutes": null
}' as jsonb) as former;

alter table terms
  -- Without a schedule, `pattern` holds the person's own flexible hours.
  add schedule_id uuid,
  add cycle_start date not null default '1900-01-01',
  add contract_id uuid,
  add foreign key (org_id, schedule_id) references schedules (org_id, id),
  add foreign key (org_id, contract_id) references contracts (org_id, id);
update terms set contract_id = contracts.id from contracts where contracts.org_id = terms.org_id;
alter table terms alter contract_id set not null;

create or replace view terms_in_force with (security_invoker) as
select member_id, valid_from, site_id, exempt_from_clocking,
  daterange(case when row_number() over history > 1 then valid_from end, lead(valid_from) over history) as days,
  schedule_id, contract_id
from terms
window history as (partition by member_id order by valid_from);

-- A recount may leave a day with less extra time than was decided. The decision then stays, and is capped on reading.
create table extra_time_decisions (
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  date date not null,
  paid_minutes integer not null,
  banked_minutes integer not null,
  refused_minutes integer not null,
  decided_by uuid not null,
  decided_at timestamptz not null,
  primary key (member_id, date),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, decided_by) references members (org_id, id)
);
call keep_apart('extra_time_decisions');

alter type attendance_request_cause add value 'forgottenOut';
alter type attendance_request_cause add value 'outsideEmployment';
alter type attendance_request_cause add value 'smartWorking';

-- The request also asks for the day to be smart working.
alter table attendance_requests add smart_working boolean not null default false;

-- The organisation's clock-ins a day when the punch was tapped.
alter table punches add clocks_per_day smallint;

-- Without it, each person is tracked from the day on which they were added.
alter table attendance_settings add tracked_from date;

alter table former_attendance_rules add smart_working_days integer;
