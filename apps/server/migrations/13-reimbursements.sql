create type payment_route as enum ('bank', 'payroll');
create type payment_run_status as enum ('open', 'paid', 'cancelled');
create type payment_line_kind as enum ('expense', 'reversal', 'correction', 'advance', 'repayment');

-- An organisation has no row until HR saves these. Whatever is not set is empty text.
create table payment_settings (
  org_id uuid primary key default current_org_id() references organisations,
  holder text not null,
  iban text not null,
  bic text not null,
  cuc text not null,
  pay_code text not null,
  -- The ledger's account codes: by category id, and by name for the fixed accounts.
  account_codes jsonb not null
);
call keep_apart('payment_settings');

create table bank_accounts (
  org_id uuid not null default current_org_id(),
  member_id uuid primary key,
  holder text not null,
  iban text not null,
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('bank_accounts');

-- Money that an employee gave back. Every amount in this file is in the accounting currency.
create table repayments (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  date date not null,
  amount bigint not null check (amount > 0),
  foreign key (org_id, member_id) references members (org_id, id)
);
create index on repayments (org_id, member_id);
call keep_apart('repayments');

create table payment_runs (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id() references organisations,
  number integer not null,
  route payment_route not null,
  status payment_run_status not null default 'open',
  -- When it is to be paid, and then when it was.
  date date not null,
  started_at timestamptz not null,
  unique (org_id, id),
  unique (org_id, number)
);
call keep_apart('payment_runs');

-- One person's part of a run, with their details as they stood at its start.
create table payments (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  run_id uuid not null,
  member_id uuid not null,
  name text not null,
  payroll_number text,
  holder text,
  iban text,
  expenses bigint not null,
  corrections bigint not null,
  advances bigint not null,
  repayments bigint not null,
  owed_before bigint not null,
  amount bigint not null check (amount >= 0),
  owed_after bigint not null check (owed_after >= 0),
  unique (org_id, run_id, member_id),
  foreign key (org_id, run_id) references payment_runs (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id)
);
create index on payments (member_id);
create index on payments (org_id) where owed_after > 0;
call keep_apart('payments');

-- Cancelling a run removes its lines, which frees them for another.
create table payment_lines (
  id bigint primary key generated always as identity,
  org_id uuid not null default current_org_id(),
  run_id uuid not null,
  member_id uuid not null,
  kind payment_line_kind not null,
  -- The expense, the trip of the advance, or the repayment.
  source_id uuid not null,
  -- That of the expense.
  revision uuid,
  date date not null,
  description text not null,
  category_id uuid,
  project_id uuid,
  amount bigint not null,
  vat bigint not null,
  foreign key (org_id, run_id, member_id) references payments (org_id, run_id, member_id),
  foreign key (org_id, category_id) references expense_categories (org_id, id),
  foreign key (org_id, project_id) references projects (org_id, id)
);
create index on payment_lines (run_id, member_id);
create unique index payment_lines_settled_once on payment_lines (source_id) where kind in ('expense', 'advance', 'repayment');
create unique index payment_lines_corrected_once on payment_lines (source_id, revision, kind);
call keep_apart('payment_lines');

create index expenses_to_pay on expenses (org_id, member_id)
  where (status = 'approved' and not prepaid) or (status = 'reimbursed' and amended_by is not null);
