create type import_origin as enum ('tracker', 'file');

alter table time_entries
  -- Empty for typed hours, and for imported ones whose origin was not recorded.
  add imported_from import_origin,
  -- The first and last date of the file that gave the line.
  add file_start date,
  add file_end date;

update time_entries set imported_from = 'file' where source = 'import' and org_id not in (select org_id from time_trackers);

-- The last day from which the owner removed imported hours. The nightly import fills only the days after it.
alter table timesheet_weeks add imports_removed_until date;
