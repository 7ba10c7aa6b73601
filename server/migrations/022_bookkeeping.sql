-- Up Migration
alter table users add column tax_year_start text not null default '01-01';

create or replace view settings as
    select id as user_id, 'settings' as id, time_zone, currency, roi_target_pct, min_profits,
           default_platform_id, created_at, updated_at, null::timestamptz as deleted_at, edited_at,
           revision, tax_year_start
    from users;

alter table items
    add column removed_date date,
    add column removal_reason text,
    add column haul_id uuid,
    -- The same in items that were sold together.
    add column order_id uuid,
    add column earlier_listings jsonb not null default '[]';

create table hauls (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    currency text not null,
    date date not null,
    source text not null,
    total integer not null,
    split text not null,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    deleted_at timestamptz,
    edited_at jsonb not null,
    revision bigint not null,
    primary key (user_id, id),
    unique (user_id, revision)
);

create table returns (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    item_id uuid not null,
    sale_id uuid,
    date date not null,
    refund integer not null,
    fees_refunded integer not null,
    return_postage integer not null,
    restock boolean not null,
    -- The sale that restocking cleared from the item.
    sale jsonb,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    deleted_at timestamptz,
    edited_at jsonb not null,
    revision bigint not null,
    primary key (user_id, id),
    unique (user_id, revision)
);
create index on returns (user_id, item_id);

create table expenses (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    currency text not null,
    date date not null,
    category text not null,
    -- Null for a trip, which has a distance instead.
    amount integer,
    is_credit boolean not null,
    distance numeric,
    distance_unit text,
    note text not null,
    photo_id uuid,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    deleted_at timestamptz,
    edited_at jsonb not null,
    revision bigint not null,
    primary key (user_id, id),
    unique (user_id, revision),
    foreign key (user_id, photo_id) references photos
);
create index on expenses (user_id, photo_id) where photo_id is not null;

create table distance_rates (
    user_id uuid not null references users on delete cascade,
    -- The tax year.
    id text not null,
    currency text not null,
    rate numeric not null,
    distance_unit text not null,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    deleted_at timestamptz,
    edited_at jsonb not null,
    revision bigint not null,
    primary key (user_id, id),
    unique (user_id, revision)
);
