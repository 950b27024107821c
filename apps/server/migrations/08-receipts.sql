create type receipt_reading as enum ('pending', 'read', 'no_total', 'unreadable');

create table receipts (
  id uuid primary key,
  org_id uuid not null default current_org_id(),
  expense_id uuid not null,
  storage_key text not null,
  -- Empty for a PDF.
  thumbnail_key text,
  media_type text not null check (media_type in ('image/jpeg', 'application/pdf')),
  bytes integer not null,
  position bigint not null generated always as identity,
  -- HR put another in its place. It is kept as the original, and no longer counts.
  replaced boolean not null default false,
  -- Empty for a receipt that is not read: a PDF, or one whose expense had nothing left to fill in.
  reading receipt_reading,
  -- The total, currency, date and merchant that were read.
  findings jsonb,
  unique (org_id, id)
);
create index on receipts (expense_id);
call keep_apart('receipts');
