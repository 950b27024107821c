create type notice_topic as enum ('approvals', 'decisions', 'reminders', 'changes');

create table notices (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  topic notice_topic not null,
  text jsonb not null,
  path text not null,
  created_at timestamptz not null,
  -- Orders the notices of one instant.
  sequence bigint not null generated always as identity,
  read_at timestamptz,
  foreign key (org_id, member_id) references members (org_id, id)
);
create index on notices (member_id, created_at, sequence);
create index on notices (member_id) where read_at is null;
create index on notices (path) where read_at is null and topic = 'approvals';
call keep_apart('notices');

-- The topics that a member reads in the app only, with no e-mail.
create table muted_topics (
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  topic notice_topic not null,
  primary key (member_id, topic),
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('muted_topics');
