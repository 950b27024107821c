create type paid_by as enum ('employee', 'companyCard', 'prepaid');
alter table expenses add column paid_by paid_by not null default 'employee';
update expenses set paid_by = 'prepaid' where prepaid;
alter table expenses drop column prepaid;
create index expenses_paid_by_company on expenses (org_id) where paid_by <> 'employee';

create function pg_temp.with_new_facts(facts jsonb) returns jsonb language sql as $$
  select facts - 'prepaid' || jsonb_build_object(
    'paidBy', case when (facts -> 'prepaid')::boolean then 'prepaid' else 'employee' end
  )
$$;
update expense_amendments set before = pg_temp.with_new_facts(before), after = pg_temp.with_new_facts(after);
drop function pg_temp.with_new_facts;

-- What an expense's line puts on each of the ledger's accounts.
alter table payment_lines add column shares jsonb not null default '[]';
update payment_lines set shares = (
  select coalesce(jsonb_agg(jsonb_build_object('account', account, 'projectId', project_id, 'amount', share)), '[]')
  from (values (category_id::text, amount - vat), ('vat', vat)) as shares (account, share)
  where share <> 0
) where category_id is not null;
alter table payment_lines drop column project_id, drop column vat;

-- What the company paid itself. A run pays nobody for it, and only takes it into its journal.
create table company_paid_lines (
  id bigint primary key generated always as identity,
  org_id uuid not null default current_org_id(),
  -- Empty for an expense that was approved before runs booked these.
  run_id uuid,
  member_id uuid not null,
  kind payment_line_kind not null,
  source_id uuid not null,
  revision uuid not null,
  date date not null,
  description text not null,
  shares jsonb not null,
  unique (source_id, revision, kind),
  foreign key (org_id, run_id) references payment_runs (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, source_id) references expenses (org_id, id)
);
create index on company_paid_lines (run_id);
create index on company_paid_lines (member_id);
call keep_apart('company_paid_lines');

insert into company_paid_lines (org_id, member_id, kind, source_id, revision, date, description, shares)
select org_id, member_id, 'expense', id, revision, date, merchant, (
  select jsonb_agg(jsonb_build_object('account', account, 'projectId', project, 'amount', share))
  from (
    values (category_id::text, project_id, amount_base - tax), ('vat', project_id, tax), ('prepaid', null, -amount_base)
  ) as shares (account, project, share)
  where share <> 0
)
from expenses, coalesce(round(amount_base::numeric * vat / nullif(amount, 0)), 0) as tax
where paid_by = 'prepaid' and status in ('approved', 'reimbursed') and amount_base <> 0;

create table company_cards (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  last_four text not null check (last_four ~ '^\d{4}$'),
  label text not null,
  active boolean not null,
  unique (org_id, id),
  constraint company_cards_number unique (member_id, last_four),
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('company_cards');
