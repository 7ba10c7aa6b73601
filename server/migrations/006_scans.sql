-- Up Migration
create extension if not exists unaccent;

-- A row a month, so that a change of time zone can revisit a month but never start it afresh.
create table scan_usage (
    user_id uuid not null references users on delete cascade,
    month text not null,
    free_used integer not null,
    included_used integer not null,
    primary key (user_id, month)
);

create table scans (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    created_at timestamptz not null,
    status text not null default 'pending' check (status in ('pending', 'done', 'failed')),
    failure text check (failure in ('unrecognised', 'error')),
    deep boolean not null default false,
    currency text not null,
    photo_ids uuid[] not null default '{}',
    asking_price integer,
    -- Null follows the account's default platform.
    platform_id uuid,
    title text,
    category text,
    barcode text,
    kind text,
    candidates text[] not null default '{}',
    -- A copy, so that pruning the comps store or editing an item leaves past scans whole.
    comps jsonb not null default '[]',
    appraised_on date,
    -- {from, credits, month}: all that it takes to give the charge back. Null once it has been.
    charge jsonb,
    corrections integer not null default 0,
    -- A discarded scan lingers, so that a late repeat of its upload is not charged.
    discarded_at timestamptz,
    primary key (user_id, id),
    foreign key (user_id, platform_id) references platforms (user_id, id)
);
create index scan_history on scans (user_id, created_at, id);
create index pending_scans on scans (created_at) where status = 'pending';

create table barcode_corrections (
    user_id uuid not null references users on delete cascade,
    barcode text not null,
    title text not null,
    primary key (user_id, barcode)
);
