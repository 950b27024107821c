-- A member without a row sees the widgets that their role starts with.
create table widget_choices (
  org_id uuid not null default current_org_id(),
  member_id uuid primary key,
  widgets text[] not null,
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('widget_choices');

create index approval_rounds_by_requester on approval_rounds (requester_id, sequence);
