alter table terms add exempt_from_clocking boolean not null default false;
