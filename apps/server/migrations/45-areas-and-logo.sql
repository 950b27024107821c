alter table organisation_flags alter areas set default '{clocking,shifts,timesheets,expenses,trips,recharge}';
update organisation_flags set areas = array_append(areas, 'recharge');

-- On these days everyone is exempt from clocking.
create table periods_without_clocking (
  org_id uuid not null default current_org_id() references organisations,
  start_date date not null,
  -- Empty while clocking is off.
  end_date date check (end_date >= start_date),
  chosen_on date not null,
  primary key (org_id, start_date)
);
call keep_apart('periods_without_clocking');

create table logos (
  org_id uuid primary key default current_org_id() references organisations,
  -- Each picture gets a new one, so that an app can keep its copy until then.
  id uuid not null,
  png bytea not null,
  width integer not null,
  height integer not null
);
call keep_apart('logos');
