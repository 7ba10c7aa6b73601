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

-- value_snapshots now follows corrections, so what only it knows moves here: see rules/recordedValues.js.
create table recorded_values (
    user_id uuid not null references users on delete cascade,
    id text not null,
    currency text not null,
    date date not null,
    value bigint not null,
    difference bigint not null,
    repriced_ids jsonb not null,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    deleted_at timestamptz,
    edited_at jsonb not null,
    revision bigint not null,
    primary key (user_id, id),
    unique (user_id, revision)
);

-- Each item's stay in stock, as rules/portfolio.js counts it.
create temporary table stays as
    select user_id, items.currency, items.id, bought_on, sold_date,
           least(greatest(listed_date, bought_on), sold_date) as listed_on,
           coalesce(cost, 0) as cost,
           coalesce(list_price, cost, 0) as price,
           (greatest(items.edited_at ->> 'listPrice', items.edited_at ->> 'listedDate')::timestamptz
               at time zone time_zone)::date as repriced_on,
           ((items.edited_at ->> 'cost')::timestamptz at time zone time_zone)::date as cost_corrected_on
    from items join users on users.id = user_id,
         coalesce(purchase_date, least((items.created_at at time zone 'UTC')::date, listed_date, sold_date))
             as bought_on
    where deleted_at is null;
create index on stays (user_id, currency, repriced_on);
analyze stays;

with moves as (
    select user_id, currency, date, amount, null::bigint as value
    from stays,
         lateral (values (bought_on, cost), (listed_on, price - cost), (sold_date, -price)) move (date, amount)
    where date is not null
    union all
    select user_id, currency, date, 0, portfolio_value from value_snapshots
), days as (
    select user_id, currency, date, max(value) as value,
           max(value) - sum(sum(amount)) over (partition by user_id, currency order by date) as difference
    from moves group by user_id, currency, date
)
insert into recorded_values
    (user_id, id, currency, date, value, difference, repriced_ids, created_at, updated_at, edited_at, revision)
select user_id, days.currency || to_char(date, ' YYYY-MM-DD'), days.currency, date, value, difference,
       to_jsonb(array(
           select stays.id from stays
           where (stays.user_id, stays.currency) = (days.user_id, days.currency) and repriced_on > date
             and bought_on <= date and coalesce(sold_date > date, true)
             -- An item that then counted at a cost since corrected differs because of that.
             and (listed_on <= date or coalesce(cost_corrected_on <= date, true))
           order by repriced_on limit 20)),
       now(), now(), '{}', last_revision + row_number() over (partition by user_id)
from days join users on users.id = user_id
where difference <> 0;

update users
set last_revision = greatest(last_revision, (select max(revision) from recorded_values where user_id = users.id));
drop table stays;
