alter table members
  alter email drop not null,
  add constraint members_account_has_email check (account_id is null or email is not null);

-- Terminals pad a number with zeros, so 0101 and 101 are one badge.
alter table members drop constraint members_badge_number;
alter table members add constraint members_badge_number
  exclude (org_id with =, upper(regexp_replace(badge_number, '^0+(?=.)', '')) with =) deferrable;
