alter type punch_source add value 'kiosk';

create table kiosks (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  site_id uuid not null,
  name text not null,
  code_hash text not null unique,
  code_expires_at timestamptz not null,
  -- Made by the device that used the code. Empty until one has.
  pairing_id uuid,
  synced_at timestamptz,
  refused_punches integer not null default 0,
  foreign key (org_id, site_id) references sites (org_id, id)
);
call keep_apart('kiosks');

-- A badge's code and a PIN are worked out from these seeds and the server's secret.
create table kiosk_credentials (
  org_id uuid not null default current_org_id(),
  member_id uuid primary key,
  badge_seed uuid,
  badge_issued_at timestamptz,
  pin_seed uuid,
  pin_issued_at timestamptz,
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('kiosk_credentials');
