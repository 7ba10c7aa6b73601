-- Up Migration
create table items (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    scan_id uuid,
    photo_id uuid,
    title text not null,
    category text not null,
    currency text not null,
    -- Null when an import did not give it, which differs from a free find.
    cost integer,
    purchase_date date,
    source text not null,
    platform_id uuid,
    list_price integer,
    listed_date date,
    sold_price integer,
    sold_date date,
    fees integer not null,
    shipping integer not null,
    shipping_charged integer not null,
    status text not null check (status in ('sourced', 'listed', 'sold', 'unsold')),
    notes text not null,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    -- A deleted item keeps its row, so that other phones hear of it and none can bring it back.
    deleted_at timestamptz,
    -- When each field was last edited, by field name.
    edited_at jsonb not null,
    -- The last status that it was moved to other than sold.
    stock_status text,
    -- The item's place in its account's change feed.
    revision bigint not null,
    primary key (user_id, id),
    unique (user_id, revision),
    foreign key (user_id, photo_id) references photos,
    foreign key (user_id, platform_id) references platforms,
    check ((status = 'sold') = (sold_price is not null)),
    check ((status = 'sold') = (sold_date is not null))
);
create index on items (user_id, photo_id) where photo_id is not null;
create index own_sales on items (user_id, sold_date) where sold_date is not null;

-- The edits already made, so that one sent again after a lost reply changes nothing.
create table item_edits (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    received_at timestamptz not null,
    primary key (user_id, id)
);
