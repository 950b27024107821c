-- Says whether a device's write is new, and remembers it. As a function it shares a round trip with enter_as_member.
create function claim_write(member uuid, write uuid) returns boolean language plpgsql strict as $$
begin
  insert into applied_writes (member_id, id) values (member, write) on conflict do nothing;
  return found;
end $$;
