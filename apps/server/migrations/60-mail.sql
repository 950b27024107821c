drop function enqueue_jobs;

-- The role that requests use may not call the job queue itself.
create function enqueue_jobs(
  name text, payloads json, max_attempts integer,
  delay_minutes integer default 0, priority integer default 0, queue_name text default null
) returns void
  language sql security definer set search_path = pg_catalog
  as $$
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_record(
        null::graphile_worker.job_spec,
        json_build_object(
          'identifier', name, 'payload', payload, 'max_attempts', max_attempts,
          'run_at', now() + make_interval(mins => delay_minutes), 'priority', priority, 'queue_name', queue_name
        )
      )
      from json_array_elements(payloads) as payload
    ))
  $$;
revoke execute on function enqueue_jobs from public;
grant execute on function enqueue_jobs to pg_database_owner;

create type mail_status as enum ('waiting', 'delayed', 'refused', 'undelivered');

-- What has become of the latest invitation to an address, and of the latest other mail. Mail that was sent has no row.
create table unsent_mail (
  org_id uuid not null default current_org_id() references organisations,
  address text not null,
  is_invitation boolean not null,
  status mail_status not null,
  primary key (org_id, address, is_invitation)
);
call keep_apart('unsent_mail');

-- This mail was given up after four minutes, and nobody was told.
select count(*) from graphile_worker.reschedule_jobs(
  array(
    select id from graphile_worker.jobs
    where task_identifier = 'sendMail' and attempts >= max_attempts and run_at > now() - interval '7 days'
  ),
  run_at => now(), attempts => 0
);
