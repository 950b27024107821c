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
create function enqueue_jobs(name text, payloads json, max_attempts integer) returns void
  language sql security definer set search_path = pg_catalog
  as $$
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_record(
        null::graphile_worker.job_spec,
        json_build_object('identifier', name, 'payload', payload, 'max_attempts', max_attempts)
      )
      from json_array_elements(payloads) as payload
    ))
  $$;
revoke execute on function enqueue_jobs from public;
grant execute on function enqueue_jobs to pg_database_owner;

-- The pools of job workers that have lately said that they are at work.
create table busy_workers (
  pool_id text primary key,
  seen_at timestamptz not null
);
