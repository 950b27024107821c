-- The roles are listed in the code alone, so that a new one needs no migration.
drop index members_in_hr;
alter table members alter role type text;
create index on members (org_id, role);

alter table members
  -- False for someone from outside the company, such as a consultant.
  add employed boolean not null default true,
  -- The sites over which their role's permissions hold, if it has any of that scope.
  add managed_site_ids uuid[] not null default '{}';
update members set employed = false where role = 'payroll';

-- An export holds what its member could see with these rights, so it is no longer theirs with others.
alter table exports rename role to rights_key;
alter table exports alter rights_key type text using concat(rights_key, ' ', (rights_key <> 'payroll')::text);
drop type member_role;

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
      )
    )
    from sessions
    join members on members.id = sessions.member_id
    join organisations on organisations.id = members.org_id
    where sessions.id = session and members.id = member and members.active;
end $$;

drop function claim_write;

-- The actor is the person in whose name something was done. The caller is the device or program that did it.
alter table audit_entries
  add caller_kind text not null default 'session',
  add caller_name text not null default '';

-- A step is for one person, or for anyone in the requester's HR.
alter table approval_steps add approver_kind approver_kind not null default 'person';
update approval_steps set approver_kind = 'hr' where approver_id is null;
alter table approval_steps add check ((approver_kind = 'hr') = (approver_id is null));

alter table approval_rounds rename raiser_ids to increased_by_ids;
