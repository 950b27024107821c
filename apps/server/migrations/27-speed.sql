-- Locks the member, says whether their device's write is new, and remembers it.
-- As a function it shares a round trip with enter_as_member.
create function claim_write(member uuid, write uuid) returns boolean language plpgsql strict as $$
begin
  perform from members where id = member for no key update;
  insert into applied_writes (member_id, id) values (member, write) on conflict do nothing;
  return found;
end $$;

-- A month's punches are read from this index alone. In the table, one person's lie on as many pages as there are punches.
drop index punches_member_id_work_date_idx;
create index punches_by_work_date on punches (member_id, work_date, at, arrival)
  include (org_id, state, kind, offset_minutes);

-- For the export of one person's data.
create index on approval_steps (decided_by) where decided_by is not null;
create index on audit_entries (member_id, actor_id);
