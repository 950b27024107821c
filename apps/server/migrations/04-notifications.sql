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

-- A member's phone may be showing another of their organisations, whose sessions a request cannot see.
create function sessions_to_push(member uuid, at timestamptz) returns text[] language sql stable security definer
  return array(
    select sessions.id::text from members join sessions using (account_id)
    where members.id = member and members.org_id = current_org_id() and push_token is not null and expires_at > at
  );
revoke execute on function sessions_to_push from public;
grant execute on function sessions_to_push to pg_database_owner;

-- Pushes whose receipts have yet to be read.
create table push_tickets (
  org_id uuid not null default current_org_id() references organisations,
  id text not null,
  token text not null,
  sent_at timestamptz not null,
  primary key (org_id, id)
);
call keep_apart('push_tickets');
