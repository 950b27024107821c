create table billed_statements (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  customer_id uuid not null,
  start_date date not null,
  end_date date not null,
  invoice_reference text not null,
  billed_at timestamptz not null,
  unique (org_id, id, customer_id),
  foreign key (org_id, customer_id) references customers (org_id, id)
);
create index on billed_statements (org_id, billed_at);
call keep_apart('billed_statements');
revoke update, delete on billed_statements from pg_database_owner;
grant update (invoice_reference) on billed_statements to pg_database_owner;

create table billed_lines (
  org_id uuid not null default current_org_id(),
  statement_id uuid not null,
  customer_id uuid not null,
  -- No foreign key: a billed expense can be raised, rejected and then deleted, and its customer is still owed the credit.
  expense_id uuid not null,
  -- How often this customer was billed for the expense before. Above zero, the amount is a difference.
  times_billed integer not null,
  member_id uuid not null,
  date date not null,
  description text not null,
  category_name text not null,
  project_name text not null,
  amount bigint not null,
  primary key (expense_id, customer_id, times_billed),
  foreign key (org_id, statement_id, customer_id) references billed_statements (org_id, id, customer_id),
  foreign key (org_id, member_id) references members (org_id, id)
);
create index on billed_lines (statement_id);
create index on billed_lines (org_id, customer_id);
create index on billed_lines (member_id);
call keep_apart('billed_lines');
revoke update, delete on billed_lines from pg_database_owner;

create table billed_hours (
  org_id uuid not null default current_org_id(),
  statement_id uuid not null,
  customer_id uuid not null,
  project_id uuid not null,
  member_id uuid not null,
  date date not null,
  -- For a day that was billed before, the difference.
  minutes integer not null,
  primary key (statement_id, project_id, member_id, date),
  foreign key (org_id, statement_id, customer_id) references billed_statements (org_id, id, customer_id),
  foreign key (org_id, project_id) references projects (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id)
);
create index on billed_hours (org_id, customer_id);
create index on billed_hours (member_id);
call keep_apart('billed_hours');
revoke update, delete on billed_hours from pg_database_owner;

-- A review is of one revision, so an amended expense needs another.
create table recharge_reviews (
  org_id uuid not null default current_org_id(),
  expense_id uuid not null,
  revision uuid not null,
  reviewed_by uuid not null,
  primary key (expense_id, revision),
  foreign key (org_id, expense_id) references expenses (org_id, id) on delete cascade,
  foreign key (org_id, reviewed_by) references members (org_id, id)
);
call keep_apart('recharge_reviews');

create index expenses_of_customers on expenses (org_id, customer_id) where customer_id is not null;
