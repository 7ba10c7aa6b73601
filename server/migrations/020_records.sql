-- Up Migration
-- Settings, platforms and goals join items in one change feed. Items' revisions started from the
-- clock, so the small numbers are free for the rows that exist.
alter table users
    add column min_profits jsonb not null default '{}',
    add column updated_at timestamptz not null default 'epoch',
    add column edited_at jsonb not null default '{}',
    add column revision bigint not null default 1,
    -- The end of the account's change feed.
    add column last_revision bigint not null default 1;
update users set min_profits = jsonb_build_object(currency, min_profit);
alter table users drop column min_profit;

-- Every request reads the settings, so they stay on the user's row. This shows them as a record.
create view settings as
    select id as user_id, 'settings' as id, time_zone, currency, roi_target_pct, min_profits,
           default_platform_id, created_at, updated_at, null::timestamptz as deleted_at, edited_at,
           revision
    from users;

alter table platforms
    add column fixed_fees jsonb not null default '{}',
    add column minimum_fees jsonb not null default '{}',
    add column shipping_costs jsonb not null default '{}',
    add column created_at timestamptz not null default now(),
    add column updated_at timestamptz not null default now(),
    add column deleted_at timestamptz,
    add column edited_at jsonb not null default '{}',
    add column revision bigint;
update platforms
set fixed_fees = jsonb_build_object(currency, fee_fixed),
    minimum_fees = jsonb_build_object(currency, fee_minimum),
    shipping_costs = jsonb_build_object(currency, shipping_default),
    revision = 1 + place
from users, (select id, user_id, row_number() over (partition by user_id) as place from platforms) numbered
where users.id = platforms.user_id and (numbered.user_id, numbered.id) = (platforms.user_id, platforms.id);
alter table platforms
    drop column fee_fixed,
    drop column fee_minimum,
    drop column shipping_default,
    alter column revision set not null,
    add unique (user_id, revision);
-- A rule keeps names apart, under the account's lock. The index would refuse one write that swaps two.
drop index platform_names;

alter table goals rename column month to id;
alter table goals
    add column created_at timestamptz not null default now(),
    add column updated_at timestamptz not null default now(),
    add column deleted_at timestamptz,
    add column edited_at jsonb not null default '{}',
    add column revision bigint;
update goals set revision = 1000 + replace(id, '-', '')::integer;
alter table goals
    alter column revision set not null,
    add unique (user_id, revision);

update users
set last_revision = greatest(2000000, (select max(revision) from items where user_id = users.id));

alter table items
    add column sale_id uuid,
    add column ended_sales jsonb not null default '{}';
-- A phone that updates gives its copies the same sale ids.
update items
set sale_id = case when status = 'sold' then id end,
    edited_at = edited_at || jsonb_strip_nulls(jsonb_build_object(
        'saleId', case when status = 'sold' then edited_at -> 'status' end,
        'stockStatus', case when status <> 'sold' then edited_at -> 'status' end))
where status = 'sold' or edited_at ? 'status';

alter table item_edits rename to applied_edits;

create table notices (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    record_kind text not null,
    record_id text not null,
    reason text not null,
    message text not null,
    set_aside jsonb not null,
    snapshot jsonb not null,
    typed_at text not null,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    deleted_at timestamptz,
    edited_at jsonb not null,
    revision bigint not null,
    primary key (user_id, id),
    unique (user_id, revision)
);
create index open_notices on notices (user_id, record_id) where deleted_at is null;

-- Each cursor that a phone has been given. A backup lacks the later ones, which is how a phone
-- learns that one has been restored.
create table feed_cursors (
    user_id uuid not null references users on delete cascade,
    id uuid not null default gen_random_uuid(),
    revision bigint not null,
    issued_at timestamptz not null,
    primary key (user_id, id),
    unique (user_id, revision)
);
