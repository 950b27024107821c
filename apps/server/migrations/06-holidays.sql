create type holiday_kind as enum ('public', 'patron');

create table holidays (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  site_id uuid not null,
  date date not null,
  name text not null,
  kind holiday_kind not null,
  foreign key (org_id, site_id) references sites (org_id, id)
);
call keep_apart('holidays');
