-- An export holds what its member could see in this role, so it is no longer theirs in another.
alter table exports add role member_role;
update exports set role = members.role from members where members.id = exports.member_id;
alter table exports alter role set not null;
