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

-- A built-in category's name in every language. Empty once HR has renamed it, and for a category of HR's own.
alter table absence_categories add translations jsonb;
alter table expense_categories add translations jsonb;

create temporary table built_in_names (list text, en text, it text, in_italy boolean) on commit drop;
insert into built_in_names values
  ('absence', 'Annual leave', 'Ferie', false),
  ('absence', 'Sickness', 'Malattia', false),
  ('absence', 'Annual leave (ferie)', 'Ferie', true),
  ('absence', 'Sickness (malattia)', 'Malattia', true),
  ('absence', 'Time off (ROL)', 'ROL', null),
  ('absence', 'Care leave (L.104)', 'Permesso L.104', null),
  ('absence', 'Unpaid leave', 'Permesso non retribuito', null),
  ('expense', 'Meals', 'Pasti', null),
  ('expense', 'Mileage', 'Chilometri', null),
  ('expense', 'Taxi', 'Taxi', null),
  ('expense', 'Lodging', 'Alloggio', null),
  ('expense', 'Trains and flights', 'Treni e voli', null),
  ('expense', 'Parking and tolls', 'Parcheggi e pedaggi', null),
  ('expense', 'Other', 'Altro', null),
  ('expense', 'Daily allowance', 'Diaria', null);

-- A name is left alone if the audit log shows that HR typed it, or if another category bears its translation.
with categories as (
  select 'absence' as list, id, org_id, name from absence_categories
  union all
  select 'expense', id, org_id, name from expense_categories
), built_in as (
  select category.id, jsonb_build_object('en', en, 'it', it) as translations
  from categories as category
  join built_in_names using (list)
  join organisations on organisations.id = category.org_id
  where (category.name = en or (category.name = it and coalesce(in_italy = (country = 'IT'), true)))
    and not exists (
      select from audit_entries
      where org_id = category.org_id and summary ->> 'en' like '% the ' || list || ' category %'
        and changes @> jsonb_build_array(jsonb_build_object('label', '{"en": "Name"}'::jsonb, 'after', category.name))
    )
    and not exists (
      select from categories as other
      where (other.org_id, other.list) = (category.org_id, category.list)
        and other.id <> category.id and lower(other.name) in (lower(en), lower(it))
    )
), absences as (
  update absence_categories set translations = built_in.translations from built_in where built_in.id = absence_categories.id
)
update expense_categories set translations = built_in.translations from built_in where built_in.id = expense_categories.id;

-- The language in which HR read the holiday. An edit that kept its bundled name in that language is no rename.
alter table holiday_edits add language member_language not null default 'en';
update holiday_edits set language = imports.language
from holiday_imports as imports where (imports.org_id, imports.country) = (holiday_edits.org_id, holiday_edits.country);
alter table holiday_edits alter language drop default;
