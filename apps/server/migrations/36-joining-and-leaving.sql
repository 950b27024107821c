alter table members
  -- The name that HR entered, while the person goes by one of their own choice.
  add replaced_name text,
  -- The parts of the legal name. Both are empty for a name that was entered as one text.
  add given_name text,
  add surname text,
  add department text,
  add codice_fiscale text,
  -- The address that HR has entered and that no code has proved yet.
  add pending_email text,
  -- Who takes over after their last day.
  add successor_id uuid,
  -- If site HR chose the successor, the sites whose requests the successor gets.
  add successor_site_ids uuid[],
  -- Deactivated because their last day passed, and not by HR. Their devices may still deliver queued writes.
  add auto_deactivated boolean not null default false,
  add foreign key (org_id, successor_id) references members (org_id, id),
  add constraint members_codice_fiscale exclude (org_id with =, codice_fiscale with =) deferrable;
create unique index members_pending_email on members (pending_email, org_id) where pending_email is not null;

-- For those who have renamed themselves: the last name that HR gave them, or else the one that they first replaced.
with renamings as (
  select id, member_id, change, summary ->> 'en' = 'Changed their own name' as is_own
  from audit_entries, jsonb_array_elements(changes) as change
  where topic = 'people' and change -> 'label' ->> 'en' = 'Name'
)
update members set replaced_name = nullif(coalesce(
  (select change ->> 'after' from renamings where member_id = members.id and not is_own order by id desc limit 1),
  (select change ->> 'before' from renamings where member_id = members.id and is_own order by id limit 1)
), name)
where name = chosen_name;

alter table members
  drop chosen_name,
  add legal_name text not null generated always as (coalesce(replaced_name, name)) stored;

-- Someone who never signed in could be deactivated with no leaving date, although they had worked or taken leave.
with deactivations as (
  select member_id, max(at at time zone 'UTC')::date as day
  from audit_entries where topic = 'people' and summary ->> 'en' like 'Deactivated %' group by member_id
)
update employments set leaving_date = day
from deactivations join members on members.id = deactivations.member_id
where employments.member_id = members.id and not active and leaving_date is null and (
  exists (select from punches where member_id = members.id and state = 'recorded' and work_date between hire_date and day)
  or exists (
    select from leave_requests
    where member_id = members.id and status = 'approved' and start_date between hire_date and day
  )
);

-- The end of a person's latest employment. It is infinity while there is no leaving date.
create function last_day(member uuid) returns date language sql stable
  return (select max(coalesce(leaving_date, 'infinity')) from employments where member_id = member);

-- Every request starts with this: it names the organisation and checks the session in one round trip.
create or replace function enter_as_member(org uuid, session uuid, member uuid) returns setof json language plpgsql as $$
begin
  perform set_config('app.org_id', org::text, true);
  return query
    select json_build_object(
      'caller', json_build_object('kind', 'session', 'name', device_name, 'client', client),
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

-- Empty for what the server did by itself.
alter table audit_entries alter actor_id drop not null;

-- The order in which they were entered.
alter table sites add position bigint not null generated always as identity;

alter table approval_steps
  -- The step is for whoever is the requester's manager, and so follows a change of manager.
  add for_manager boolean not null default false,
  -- Those who approved an earlier step. Empty when nobody else could decide this one.
  add barred_ids uuid[] not null default '{}';

update approval_steps as step set for_manager = true
from approval_rounds as round join members on members.id = round.requester_id
where round.id = step.round_id and step.status in ('upcoming', 'waiting') and step.reassigned_by is null
  and step.approver_id is not distinct from members.manager_id
  and not exists (
    select from workflow_steps as named
    where named.org_id = round.org_id and named.subject = round.subject
      and named.kind = step.approver_kind and named.person_id is not distinct from step.approver_id
  );

-- What an expense report held when its round ended. It shows whether the report has been edited since.
alter table approval_rounds add report_digest text;
