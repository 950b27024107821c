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
  unique (org_id, id)
);
create index on receipts (expense_id);
call keep_apart('receipts');
