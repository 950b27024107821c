create table second_factors (
  id uuid primary key default gen_random_uuid(),
  -- Empty from a reset until the next set-up. The account stays closed to an e-mailed code in that time.
  sealed_secret text,
  recovery_code_hashes text[] not null default '{}',
  -- The time step of the last code that was accepted. Only a later one is accepted next.
  last_step integer not null default 0,
  wrong_tries integer not null default 0
);

alter table accounts
  -- After a change of address, the old account and the new one share a factor.
  add second_factor_id uuid references second_factors,
  add reset_code_hash text,
  add reset_code_expires_at timestamptz;
create index on accounts (second_factor_id) where second_factor_id is not null;

-- A factor that one session has been shown, and that no code has confirmed yet.
create table second_factor_setups (
  session_id uuid primary key references sessions on delete cascade,
  sealed_setup text not null,
  expires_at timestamptz not null
);

-- Sign-ins that have passed their first step and wait for the second factor.
create table waiting_sign_ins (
  ticket_hash text primary key,
  account_id uuid not null references accounts on delete cascade,
  proved_by_code boolean not null,
  by_single_sign_on boolean not null,
  expires_at timestamptz not null
);

alter table organisations add requires_second_factor boolean not null default false;
alter table sessions
  add with_second_factor boolean not null default false,
  -- When its owner last proved who they are, if they have done so since it started.
  add confirmed_at timestamptz;

-- The role that requests use may not read accounts itself.
create function members_with_second_factor() returns setof uuid language sql stable security definer
begin atomic
  select members.id from members join accounts on accounts.id = members.account_id
  where members.org_id = current_org_id() and second_factor_id is not null;
end;
revoke execute on function members_with_second_factor from public;
grant execute on function members_with_second_factor to pg_database_owner;

-- Every request starts with this: it names the organisation and checks the session in one round trip.
create or replace function enter_as_member(org uuid, session uuid, member uuid) returns setof json language plpgsql as $$
begin
  perform set_config('app.org_id', org::text, true);
  return query
    select json_build_object(
      'caller', json_build_object(
        'kind', 'session', 'name', device_name, 'client', client,
        'required', json_build_object('singleSignOn', requires_single_sign_on, 'secondFactor', requires_second_factor),
        'met', json_build_object('singleSignOn', by_single_sign_on, 'secondFactor', with_second_factor)
      ),
      'member', json_build_object(
        'id', members.id, 'name', members.name, 'language', language, 'managerId', manager_id,
        'role', role, 'employed', employed, 'managedSiteIds', managed_site_ids
      ),
      'organisation', json_build_object(
        'id', organisations.id, 'name', organisations.name, 'country', country, 'timeZone', time_zone,
        'currency', currency, 'clocksPerDay', clocks_per_day
      ),
      'mayHaveLeft', not members.active
        or (employed and not exists (select from employments where member_id = members.id and leaving_date is null))
    )
    from sessions
    join members on members.id = sessions.member_id
    join organisations on organisations.id = members.org_id
    where sessions.id = session and members.id = member and (members.active or members.auto_deactivated);
end $$;
