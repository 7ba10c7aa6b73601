-- Up Migration
alter table scans
    -- The digits that the phone read. They become `barcode` unless several products share them.
    add column sent_barcode text,
    -- An earlier scan of the barcode that day paid for this result.
    add column is_repeat boolean not null default false,
    add column is_owned boolean not null default false,
    -- {size, amount}. Null follows what the account remembers for this kind of thing.
    add column postage jsonb;

alter table users
    add column scans_own_items boolean not null default false,
    add column light_postage jsonb not null default '{}',
    add column medium_postage jsonb not null default '{}',
    add column heavy_postage jsonb not null default '{}',
    add column postage_by_kind jsonb not null default '{}';

create or replace view settings as
    select id as user_id, 'settings' as id, time_zone, currency, roi_target_pct, min_profits,
           default_platform_id, created_at, updated_at, null::timestamptz as deleted_at, edited_at,
           revision, tax_year_start, scans_own_items, light_postage, medium_postage, heavy_postage,
           postage_by_kind
    from users;

alter table items add column buyer_pays_shipping boolean not null default false;
