-- Each new decision gets a new id. A change names the one that it replaces, so a stale form overwrites nothing.
alter table extra_time_decisions add id uuid not null default gen_random_uuid();

-- A reason may come before the time that it explains, so it is not part of a decision.
create table extra_time_reasons (
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  date date not null,
  reason text not null,
  primary key (member_id, date),
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('extra_time_reasons');

alter table absence_categories
  add is_hours_bank boolean not null default false,
  add constraint hours_bank_keeps_hours check (not is_hours_bank or (unit = 'hours' and deducts));
create unique index on absence_categories (org_id) where is_hours_bank;
