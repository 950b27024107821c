alter table organisation_flags add areas text[] not null default '{clocking,shifts,timesheets,expenses,trips}';
