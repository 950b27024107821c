create table notices (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  topic text not null,
  text jsonb not null,
  path text not null,
  created_at timestamptz not null,
  read_at timestamptz,
  foreign key (org_id, member_id) references members (org_id, id)
);
create index on notices (member_id, created_at);
call keep_apart('notices');
