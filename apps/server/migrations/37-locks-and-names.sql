-- PostgreSQL takes every column of a plain unique index for a key, and an update of a key blocks foreign keys to its row.
-- An import then holds a manager while it waits for an employee whose request needs that manager: a deadlock.
-- An exclusion constraint and a partial index are just as strict, and make no key.
alter table members
  drop constraint members_payroll_number,
  drop constraint members_email_org_id_key,
  drop constraint members_account_id_org_id_key;
-- Deferrable, so that it is checked once per statement and an import can swap two numbers.
alter table members add constraint members_payroll_number exclude (org_id with =, payroll_number with =) deferrable;
create unique index members_email_org_id_key on members (email, org_id) where email is not null;
create unique index members_account_id_org_id_key on members (account_id, org_id) where account_id is not null;

-- It comes with PostgreSQL, and a database's owner may add it.
create extension if not exists unaccent;

create function fold_text(text) returns text language sql stable parallel safe
  return translate(lower(unaccent($1)), '''`´', '');

-- A `like` pattern for each word of a search, in which the word stands for itself.
create function search_patterns(search text) returns text[] language sql stable parallel safe
  return array(
    select distinct '%' || regexp_replace(word, '[\\%_]', '\\\&', 'g') || '%'
    from regexp_split_to_table(fold_text(search), '[\s,]+') as word
  );
