alter table members
  alter email drop not null,
  add constraint members_account_has_email check (account_id is null or email is not null);

-- Terminals pad a number with zeros, so 0101 and 101 are one badge.
alter table members drop constraint members_badge_number;
alter table members add constraint members_badge_number
  exclude (org_id with =, upper(regexp_replace(badge_number, '^0+(?=.)', '')) with =) deferrable;

create table punch_layouts (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  name text not null,
  layout jsonb not null,
  constraint punch_layouts_name unique (org_id, name)
);
call keep_apart('punch_layouts');

create type punch_import_status as enum ('importing', 'imported', 'failed', 'undoing', 'undone');

create table punch_imports (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  sequence bigint not null generated always as identity,
  file_name text not null,
  -- Not a foreign key: the built-in layout has no row, and a saved one may be deleted.
  layout_id text not null,
  started_by uuid not null,
  started_at timestamptz not null,
  status punch_import_status not null default 'importing',
  progress real not null default 0,
  unreadable_lines integer not null default 0,
  added integer not null default 0,
  double_taps integer not null default 0,
  reversed integer not null default 0,
  unique (org_id, id),
  foreign key (org_id, started_by) references members (org_id, id)
);
call keep_apart('punch_imports');

create type file_code_kind as enum ('badge', 'person');
create type file_punch_outcome as enum (
  'recorded', 'reversed', 'doubleTap', 'leftOut',
  'unknownCode', 'matched', 'outsideEmployment', 'outOfTurn', 'dayCorrected', 'clockChange', 'future'
);

-- Every punch as a file gave it. So the next file that holds it adds nothing, whoever has the badge by then.
create table file_punches (
  -- The id of its row in `punches`, if it has one.
  id uuid not null,
  org_id uuid not null default current_org_id(),
  import_id uuid not null,
  code_kind file_code_kind not null,
  code text not null,
  -- By the terminal's clock, which knows no time zone.
  shown_at timestamp not null,
  pressed punch_kind,
  member_id uuid,
  work_date date not null,
  outcome file_punch_outcome not null,
  outcome_at timestamptz not null,
  constraint file_punches_once unique nulls not distinct (org_id, code, shown_at, code_kind, pressed),
  foreign key (org_id, import_id) references punch_imports (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id)
);
create index on file_punches (member_id, work_date);
create index on file_punches (import_id);
create index file_punches_waiting on file_punches (org_id, work_date)
  where outcome not in ('recorded', 'reversed', 'doubleTap', 'leftOut');
call keep_apart('file_punches');
