-- Up Migration
-- `npm run migrate` fills these tables from the stored titles.
alter table comp_titles drop column word_vector;
drop table comp_words, comp_totals;

-- A row for each distinct reading of a title. Titles that differ only in chatter, size or condition share one.
create table comp_products (
    id integer generated always as identity primary key,
    -- A hash of `product`.
    key uuid not null unique,
    product json not null,
    terms tsvector not null,
    -- The shortest title that it first came under.
    title text not null,
    category text
);
create index comp_products_by_term on comp_products using gin (terms);

alter table comp_titles add column product_id integer;

alter table comp_sales
    add column product_id integer,
    -- What `condition` and the title come to.
    add column wear text not null default 'unstated' check (wear in ('new', 'used', 'broken', 'unstated'));
create index comp_sales_by_product on comp_sales (product_id, currency, wear, sold_date);

-- What the store teaches of each term.
create table comp_terms (
    term text primary key,
    product_count integer not null,
    price_effect real,
    price_noise real,
    implies text[]
);

create table comp_brands (
    term text primary key,
    name text not null
);

create table comp_catalogue (
    -- The version of the code that read the stored titles.
    reader_version integer not null,
    product_count integer not null
);
insert into comp_catalogue values (0, 0);
