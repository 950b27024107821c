create type expense_status as enum ('draft', 'submitted', 'approved', 'rejected', 'reimbursed');

create table expenses (
  id uuid primary key,
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  date date not null,
  -- In the accounting currency. Empty while the rate is missing.
  amount_base bigint,
  prepaid boolean not null,
  trip_id uuid,
  status expense_status not null default 'draft',
  unique (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('expenses');
