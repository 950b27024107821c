-- An organisation has no row until HR changes the default.
create table payslip_settings (
  org_id uuid primary key default current_org_id() references organisations,
  consultant_delivers boolean not null
);
call keep_apart('payslip_settings');

create type delivery_kind as enum ('payslip', 'taxStatement', 'other');
create type delivery_status as enum ('splitting', 'failed', 'draft', 'published');

-- One uploaded PDF, which is split into personal documents.
create table deliveries (
  id uuid primary key,
  org_id uuid not null default current_org_id() references organisations,
  kind delivery_kind not null,
  title jsonb not null,
  -- Whoever was employed between these dates is expected to get a document.
  start_date date not null,
  end_date date not null,
  -- Set if the whole file is for one person.
  recipient_id uuid,
  uploaded_by uuid not null,
  uploaded_at timestamptz not null,
  status delivery_status not null default 'splitting',
  progress real not null default 0,
  -- A refusal's code.
  failure text,
  -- Counts the splits, so that nobody publishes one that they have not seen.
  revision integer not null default 1,
  -- For each page, the tax codes on it. Erased on publishing.
  page_codes jsonb not null default '[]',
  -- By page number, the member to whom the page was given by hand.
  given_pages jsonb not null default '{}',
  doubtful_pages jsonb not null default '[]',
  unique (org_id, id),
  foreign key (org_id, recipient_id) references members (org_id, id),
  foreign key (org_id, uploaded_by) references members (org_id, id)
);
create index on deliveries (org_id, uploaded_at);
call keep_apart('deliveries');

create table personal_documents (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null default current_org_id(),
  delivery_id uuid not null,
  member_id uuid not null,
  -- In the delivery's PDF, from 1.
  pages integer[] not null,
  storage_key text not null,
  media_type text not null default 'application/pdf',
  -- The same for two files of the same content.
  fingerprint text not null,
  published_at timestamptz,
  opened_at timestamptz,
  unique (delivery_id, member_id),
  foreign key (org_id, delivery_id) references deliveries (org_id, id),
  foreign key (org_id, member_id) references members (org_id, id)
);
create index on personal_documents (member_id, published_at);
call keep_apart('personal_documents');

-- A seller is known again by the VAT number on its receipts.
alter table receipts add seller_vat_number text;
create index on receipts (org_id, seller_vat_number) where seller_vat_number is not null;
