-- A month is closed once it has a version.
create table month_versions (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  month text not null,
  version integer not null,
  unique (org_id, month, version)
);
call keep_apart('month_versions');
