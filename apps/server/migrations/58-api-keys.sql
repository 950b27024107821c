create table api_keys (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  sequence bigint not null generated always as identity,
  name text not null,
  permissions text[] not null,
  -- The token is 256 random bits, so a quick hash protects it as well as a slow one.
  token_hash text not null unique,
  -- Its last characters, by which a person tells which key a program holds.
  ending text not null,
  made_by uuid not null,
  made_at timestamptz not null,
  -- The last day on which it works, in the organisation's time zone.
  expires_on date not null,
  last_used_at timestamptz,
  revoked_at timestamptz,
  -- The last day of which HR has been warned.
  warned_of date,
  unique (org_id, id),
  foreign key (org_id, made_by) references members (org_id, id)
);
call keep_apart('api_keys');

-- A key follows only the exports that it has started.
alter table exports
  add api_key_id uuid,
  add foreign key (org_id, api_key_id) references api_keys (org_id, id);

-- The punches that a key sends on one day are one import.
alter table punch_imports
  add api_key_id uuid,
  add foreign key (org_id, api_key_id) references api_keys (org_id, id);
create index on punch_imports (api_key_id, started_at) where api_key_id is not null;

alter table file_punches
  -- The UTC offset of `shown_at`, in minutes. A program knows it, and a file does not.
  add shown_offset smallint,
  -- Where it is empty, the punch arrived at the start of its import.
  add imported_at timestamptz,
  drop constraint file_punches_once,
  add constraint file_punches_once unique nulls not distinct (org_id, code, shown_at, code_kind, pressed, shown_offset);
