alter table projects
  add column lead_id uuid,
  add column budget_minutes integer check (budget_minutes > 0),
  -- In minor units of the accounting currency.
  add column budget_amount bigint check (budget_amount > 0),
  add check (budget_minutes is null or budget_amount is null),
  add foreign key (org_id, lead_id) references members (org_id, id);
create index on projects (lead_id) where lead_id is not null;
