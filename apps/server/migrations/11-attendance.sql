create type punch_kind as enum ('in', 'out');
create type punch_source as enum ('mobile', 'web', 'import');
create type punch_state as enum ('recorded', 'corrected');

create table punches (
  id uuid primary key,
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  kind punch_kind not null,
  at timestamptz not null,
  offset_minutes integer not null,
  work_date date not null,
  received_at timestamptz not null,
  source punch_source not null,
  state punch_state not null default 'recorded',
  foreign key (org_id, member_id) references members (org_id, id)
);
create index on punches (member_id, at);
create index on punches (org_id, work_date);
call keep_apart('punches');
