-- Changes to single days that are not published yet. An entry is one of `roster_days`, or 'usual', which takes one back.
create table roster_drafts (
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  date date not null,
  entry text not null,
  primary key (member_id, date),
  foreign key (org_id, member_id) references members (org_id, id)
);
create index on roster_drafts (org_id, date);
call keep_apart('roster_drafts');
