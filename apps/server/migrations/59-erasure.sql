-- An organisation has no row until HR changes the default.
create table retention_settings (
  org_id uuid primary key default current_org_id() references organisations,
  years integer not null
);
call keep_apart('retention_settings');

-- An erased member keeps their row, under a number, so that their hours and amounts still add up.
alter table members
  add erased_at timestamptz,
  add constraint members_stay_erased check (
    erased_at is null or (
      not active and not auto_deactivated and num_nonnulls(
        account_id, email, pending_email, given_name, surname, replaced_name, codice_fiscale, badge_number
      ) = 0
    )
  );

-- Their cards keep their charges, and lose their digits.
alter table company_cards
  drop constraint company_cards_last_four_check,
  drop constraint company_cards_number,
  add check (last_four ~ '^\d{4}$' or last_four = 'xxxx');
create unique index company_cards_number on company_cards (member_id, last_four) where last_four <> 'xxxx';
create index on company_cards (member_id);

-- A person's retention period starts no earlier than the last thing that they did.
create index on audit_entries (actor_id, at);
