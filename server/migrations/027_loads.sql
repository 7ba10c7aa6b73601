-- Up Migration
-- An imported file, or what one pull of a feed changed.
create table comp_loads (
    id integer generated always as identity primary key,
    -- The file's path or the feed's host. The rest of a feed's address can hold a key.
    source text not null,
    is_feed boolean not null default false,
    loaded_at timestamptz not null default now(),
    status text not null default 'live' check (status in ('live', 'held', 'withdrawn', 'superseded')),
    hold_reason text,
    added_count integer not null,
    replaced_count integer not null default 0
);

-- Each sale as each load gave it. comp_sales has the version from the newest live load.
create table comp_sale_versions (
    fingerprint uuid not null,
    load_id integer not null,
    title text not null,
    sold_price integer not null,
    currency text not null,
    sold_date date not null,
    platform text not null,
    url text,
    condition text,
    category text,
    barcode text,
    photo text,
    -- If the load gave the sale's id more than once, a hash of each of those lines, and where the last was.
    line_hashes uuid[],
    last_line integer,
    primary key (fingerprint, load_id)
);
create index comp_sale_versions_by_load on comp_sale_versions (load_id);

insert into comp_loads (source, added_count)
select 'Sales stored before 1.2.0', count(*) from comp_sales having count(*) > 0;

insert into comp_sale_versions
select fingerprint, 1, title, sold_price, currency, sold_date, platform, url, condition, category, barcode
from comp_sales join comp_titles on id = title_id;

alter table comp_sales add column load_id integer not null default 1;
alter table comp_sales alter load_id drop default;

-- Earlier versions did not record which sale named a picture, so it stays as long as its title does.
alter table comp_pictures add column predates_loads boolean not null default true;
alter table comp_pictures alter predates_loads set default false;
