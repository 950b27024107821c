create type bulk_field as enum ('manager', 'department', 'site', 'profile');

-- What a change of many people did to each of them, for as long as it can be undone.
create table bulk_changes (
  org_id uuid not null default current_org_id(),
  id uuid not null,
  member_id uuid not null,
  made_by uuid not null,
  made_at timestamptz not null,
  field bulk_field not null,
  value_name text,
  -- Only for a site, whose before and after are the person's whole history of terms.
  valid_from date,
  before jsonb not null,
  after jsonb not null,
  primary key (id, member_id),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, made_by) references members (org_id, id)
);
create index on bulk_changes (made_by, made_at);
call keep_apart('bulk_changes');
