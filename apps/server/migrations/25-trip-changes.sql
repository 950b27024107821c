-- What a traveller asks for an approved trip, for as long as it waits. The approval's round keeps its history.
create table trip_changes (
  org_id uuid not null default current_org_id(),
  trip_id uuid primary key,
  start_date date not null,
  end_date date not null,
  budget bigint not null,
  reason text not null,
  foreign key (org_id, trip_id) references trips (org_id, id)
);
call keep_apart('trip_changes');
