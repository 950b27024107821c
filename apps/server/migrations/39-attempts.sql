-- What each mutation that came with an Idempotency-Key answered, so that a repeat gets the same and changes nothing.
create table attempts (
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  id text not null,
  made_at timestamptz not null,
  -- Empty only until the attempt's transaction commits.
  answer bytea,
  primary key (member_id, id),
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('attempts');
