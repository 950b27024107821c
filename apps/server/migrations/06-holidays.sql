create type holiday_kind as enum ('public', 'patron');

-- The bundled calendar that a site follows. Its dates are worked out on reading, so no year is ever missing.
create table holiday_imports (
  org_id uuid not null default current_org_id(),
  site_id uuid primary key,
  country text not null,
  region text,
  language member_language not null,
  foreign key (org_id, site_id) references sites (org_id, id)
);
call keep_apart('holiday_imports');

-- HR's changes to imported holidays. They lie over the bundled data, so a second import leaves them standing.
create table holiday_edits (
  org_id uuid not null default current_org_id() references organisations,
  country text not null,
  original date not null,
  date date not null,
  name text not null,
  removed boolean not null,
  primary key (org_id, country, original)
);
call keep_apart('holiday_edits');

-- The holidays that HR entered.
create table holidays (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  -- Empty when it holds at every site.
  site_id uuid,
  date date not null,
  name text not null,
  kind holiday_kind not null,
  yearly boolean not null,
  constraint holidays_date unique nulls not distinct (org_id, site_id, date),
  constraint holidays_site foreign key (org_id, site_id) references sites (org_id, id)
);
call keep_apart('holidays');
