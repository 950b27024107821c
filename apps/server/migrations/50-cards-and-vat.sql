create type paid_by as enum ('employee', 'companyCard', 'prepaid');
alter table expenses add column paid_by paid_by not null default 'employee';
update expenses set paid_by = 'prepaid' where prepaid;
alter table expenses drop column prepaid;
create index expenses_paid_by_company on expenses (org_id) where paid_by <> 'employee';

create function pg_temp.with_new_facts(facts jsonb) returns jsonb language sql as $$
  select facts - 'prepaid' || jsonb_build_object(
    'paidBy', case when (facts -> 'prepaid')::boolean then 'prepaid' else 'employee' end,
    'charge', null, 'vatLines', '[]'::jsonb, 'vatCountry', null, 'documentKind', null, 'splits', '[]'::jsonb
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
  -- When its holder was last told of charges to explain.
  reminded_on date,
  unique (org_id, id),
  constraint company_cards_number unique (member_id, last_four),
  foreign key (org_id, member_id) references members (org_id, id)
);
call keep_apart('company_cards');

create table card_statements (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  position bigint not null generated always as identity,
  -- A known format's name, or a checksum of the file's headings.
  layout text not null,
  -- How the file was read. The next one with the same layout is read alike.
  mapping jsonb not null,
  imported_by uuid not null,
  imported_at timestamptz not null,
  unique (org_id, id),
  foreign key (org_id, imported_by) references members (org_id, id)
);
call keep_apart('card_statements');

create type charge_resolution as enum ('private', 'setAside');
create table card_charges (
  id uuid primary key,
  org_id uuid not null default current_org_id(),
  card_id uuid not null,
  member_id uuid not null,
  -- The issuer's id for it, if any, which means something only among files of this layout.
  reference text not null,
  layout text not null,
  date date not null,
  merchant text not null,
  -- As billed. A refund is negative.
  amount bigint not null,
  currency text not null,
  -- As the merchant asked for it, if the file says.
  original_amount bigint,
  original_currency text,
  amount_base bigint not null,
  -- Why it needs no expense.
  resolution charge_resolution,
  reason text not null default '',
  unique (org_id, id),
  foreign key (org_id, card_id) references company_cards (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id)
);
create index on card_charges (member_id, date);
create index on card_charges (org_id, date);
create index on card_charges (org_id) where resolution = 'private';
call keep_apart('card_charges');

-- Statements may overlap, so a charge can be on several.
create table statement_charges (
  org_id uuid not null default current_org_id(),
  statement_id uuid not null,
  charge_id uuid not null,
  primary key (statement_id, charge_id),
  foreign key (org_id, statement_id) references card_statements (org_id, id) on delete cascade,
  foreign key (org_id, charge_id) references card_charges (org_id, id)
);
create index on statement_charges (charge_id);
call keep_apart('statement_charges');

create table match_offers (
  org_id uuid not null default current_org_id(),
  member_id uuid not null,
  charge_id uuid not null,
  expense_id uuid not null,
  -- Who had paid the expense when someone said that these are two payments. With another payer it is checked anew.
  dismissed_as paid_by,
  dismissed boolean not null generated always as (dismissed_as is not null) stored,
  primary key (charge_id, expense_id),
  foreign key (org_id, member_id) references members (org_id, id),
  foreign key (org_id, charge_id) references card_charges (org_id, id) on delete cascade,
  foreign key (org_id, expense_id) references expenses (org_id, id) on delete cascade
);
create index on match_offers (expense_id);
create index on match_offers (member_id);
call keep_apart('match_offers');

alter table expenses
  add column charge_id uuid,
  -- Its amounts and rates before the charge replaced them, for undoing the match.
  add column before_charge jsonb,
  add check (charge_id is null or paid_by = 'companyCard'),
  add foreign key (org_id, charge_id) references card_charges (org_id, id);
create unique index on expenses (charge_id) where charge_id is not null;

-- A private charge, like an advance, can be deducted in one run and given back in another.
alter type payment_line_kind add value 'privateCharge';
drop index payment_lines_settled_once;
create unique index payment_lines_settled_once on payment_lines (
  source_id, kind,
  (case when kind in ('reversal', 'correction') then revision when kind not in ('expense', 'repayment') then run_id end)
) nulls not distinct;
create index on payment_lines (org_id, kind) where revision is null;
alter table payments add column private_charges bigint not null default 0;

create type document_of_expense as enum ('receipt', 'invoice');
alter table expenses
  -- The VAT by rate, if that was entered. `vat` is their sum.
  add column vat_lines jsonb not null default '[]',
  add column vat_country text,
  add column document_kind document_of_expense,
  -- The parts of the amount that go to another category or project: categoryId, projectId, customerId and amount.
  add column splits jsonb not null default '[]';
create index expenses_with_splits on expenses (org_id, date) where splits <> '[]';

-- Each split of an expense, and at position 0 what they leave of it. `partsOf` in the rules divides alike.
create view expense_parts with (security_invoker) as
select id, 0 as position, member_id, status, date, merchant, journey, trip_id, paid_by, rechargeable, voided,
  category_id, project_id, customer_id,
  amount_base - case when splits = '[]' then 0 else (
    select sum(round(amount_base * (split -> 'amount')::numeric / amount))::bigint from jsonb_array_elements(splits) as split
  ) end as amount_base
from expenses
union all
select id, position::integer, member_id, status, date, merchant, journey, trip_id, paid_by, rechargeable, voided,
  (split ->> 'categoryId')::uuid,
  coalesce((split ->> 'projectId')::uuid, project_id),
  case when split ->> 'projectId' is null then customer_id else (split ->> 'customerId')::uuid end,
  round(amount_base * (split -> 'amount')::numeric / amount)::bigint
from expenses, jsonb_array_elements(splits) with ordinality as part (split, position)
where splits <> '[]';
grant select on expense_parts to pg_database_owner;

alter table expense_policies add column daily_limit bigint;

-- What an expense of the category provides on a trip, which lowers that day's allowance.
create type provision as enum ('meals', 'lodging');
alter table expense_categories add column provides provision;
update expense_categories set provides = 'meals' where kind = 'purchase' and name in ('Meals', 'Pasti');
update expense_categories set provides = 'lodging' where kind = 'purchase' and name in ('Lodging', 'Alloggio');

alter table attendance_settings add column trips_earn_vouchers boolean not null default true;
alter table former_attendance_rules add column trips_earn_vouchers boolean not null default true;

-- Spellings of a vehicle that differ only in capitals become one. Where two have a rate from the same day, they cannot
-- be one vehicle, so the later spellings get a number.
create temporary table vehicle_names on commit drop as
with spellings as (
  select org_id, vehicle, first_value(vehicle) over alike as first, row_number() over alike as number
  from mileage_rates group by org_id, vehicle
  window alike as (partition by org_id, lower(vehicle) order by min(valid_from), vehicle collate "C")
)
select org_id, vehicle, case
  when number > 1 and exists (
    select from mileage_rates as rate where rate.org_id = spellings.org_id and lower(rate.vehicle) = lower(first)
    group by valid_from having count(*) > 1
  ) then format('%s (%s)', vehicle, number)
  else first
end as name
from spellings;
update mileage_rates set vehicle = names.name from vehicle_names as names
where (names.org_id, names.vehicle) = (mileage_rates.org_id, mileage_rates.vehicle) and names.name <> names.vehicle;
update expenses set journey = jsonb_set(journey, '{vehicle}', to_jsonb(names.name)) from vehicle_names as names
where (names.org_id, names.vehicle) = (expenses.org_id, journey ->> 'vehicle') and names.name <> names.vehicle;
