-- The name that the person last gave themselves. While they bear it, no import takes it as proof of who they are.
alter table members add chosen_name text;

update members set chosen_name = name
where id in (select member_id from audit_entries where summary ->> 'en' = 'Changed their own name');
