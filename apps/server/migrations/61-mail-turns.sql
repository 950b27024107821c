-- The mails that any server has started to send in the last minute.
create table mail_turns (
  id uuid primary key default gen_random_uuid(),
  started_at timestamptz not null,
  is_connected boolean not null default true
);
