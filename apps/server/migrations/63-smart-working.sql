-- The request also asks for a day of smart working to be taken back.
alter table attendance_requests add ends_smart_working boolean not null default false;

-- Version 1 counted a declared day off. Its rules are the first version of the contract that the upgrade made.
update contracts set versions = (
  select jsonb_agg(
    version || jsonb_build_object('smartWorkingOnDaysOff', position = 1 and version @> '{"creditsSmartWorking": false}')
    order by position
  )
  from jsonb_array_elements(versions) with ordinality as stored (version, position)
);
