-- Up Migration
create table goals (
    user_id uuid not null references users on delete cascade,
    month text not null check (month ~ '^\d{4}-\d{2}$'),
    currency text not null,
    profit_target integer not null,
    items_sold_target integer,
    primary key (user_id, month)
);

create table value_snapshots (
    user_id uuid not null references users on delete cascade,
    currency text not null,
    date date not null,
    portfolio_value bigint not null,
    -- The account's newest item revision when this was worked out.
    revision bigint not null,
    primary key (user_id, currency, date)
);
