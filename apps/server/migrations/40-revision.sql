-- Goes up with every change that takes the organisation's lock, so that an edit can name the state that it was made from.
alter table organisations add revision integer not null default 0;
