create function current_org_id() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.org_id', true), '')::uuid;

-- Shows a table to requests one organisation at a time. Row-level security is not forced,
-- so that the owner's backups and migrations still see every row.
create procedure keep_apart(table_name regclass, org_column name default 'org_id') language plpgsql as $$
begin
  execute format('alter table %s enable row level security', table_name);
  execute format('create policy own_organisation on %s using (%I = (select current_org_id()))', table_name, org_column);
  execute format('grant select, insert, update, delete on %s to pg_database_owner', table_name);
end $$;

-- The role that requests use may not call the job queue itself.
create function enqueue_job(name text, payload json, max_attempts integer) returns void
  language sql security definer set search_path = pg_catalog
  as $$ select graphile_worker.add_job(name, payload, max_attempts => max_attempts) $$;
revoke execute on function enqueue_job from public;
grant execute on function enqueue_job to pg_database_owner;
