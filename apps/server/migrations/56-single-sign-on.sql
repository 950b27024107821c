-- Who an account is at the identity provider. An address can pass to someone else, but a subject cannot.
create table identities (
  issuer text not null,
  subject text not null,
  account_id uuid not null references accounts on delete cascade,
  primary key (issuer, subject),
  constraint identities_one_per_account unique (account_id, issuer)
);

alter table organisations add requires_single_sign_on boolean not null default false;
alter table sessions add by_single_sign_on boolean not null default false;

-- A phone that may not open the organisation gets none of its notifications.
create or replace function sessions_to_push(member uuid, at timestamptz) returns text[] language sql stable security definer
  return array(
    select sessions.id::text
    from members join sessions using (account_id) join organisations on organisations.id = members.org_id
    where members.id = member and members.org_id = current_org_id() and push_token is not null and expires_at > at
      and (by_single_sign_on or not (requires_single_sign_on and employed))
  );
