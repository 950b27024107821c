alter table members
  add profile_id uuid,
  -- Empty for someone who was imported and has not been sent an invitation.
  add invited_at timestamptz,
  add foreign key (org_id, profile_id) references profiles (org_id, id),
  -- Deferrable, so that it is checked once per statement and an import can swap two numbers.
  add constraint members_payroll_number unique (org_id, payroll_number) deferrable;
create index on members (org_id, name, id);

create table terms (
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  valid_from date not null,
  site_id uuid not null,
  pattern jsonb not null,
  primary key (member_id, valid_from),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, site_id) references sites (org_id, id)
);
call keep_apart('terms');
