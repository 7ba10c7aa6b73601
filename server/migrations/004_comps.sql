-- Up Migration
-- A row for each distinct title, with its words as the matcher reads them.
create table comp_titles (
    id integer generated always as identity primary key,
    title text not null unique,
    category text,
    word_vector tsvector not null
);
create index comp_titles_by_word on comp_titles using gin (word_vector);

-- How many titles hold each word: the fewer, the more the word says.
create table comp_words (
    word text primary key,
    title_count integer not null
);

create table comp_totals (title_count integer not null);
insert into comp_totals values (0);

create table comp_sales (
    -- The same for a sale however often it is imported.
    fingerprint uuid primary key,
    title_id integer not null references comp_titles,
    sold_price integer not null,
    sold_date date not null,
    currency text not null,
    platform text not null,
    url text,
    condition text,
    barcode text
);
create index comp_sales_by_title on comp_sales (title_id, currency, sold_date);
create index comp_sales_by_barcode on comp_sales (barcode, sold_date) where barcode is not null;
create index comp_sales_by_date on comp_sales (sold_date);

create table comp_pictures (
    id integer generated always as identity primary key,
    title_id integer not null references comp_titles on delete cascade,
    -- An absolute path or an address.
    source text not null,
    -- The host of the feed that named the picture, or null if a file did.
    feed_host text,
    unique (title_id, source)
);

-- What each feed last served in full. Its address can hold a key, so only a hash is kept.
create table comp_feeds (
    url_hash text primary key,
    etag text,
    last_modified text
);
