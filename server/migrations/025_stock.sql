-- Up Migration
alter table items
    add column bin text not null default '',
    add column sku text not null default '',
    -- By platform id: true while the item is listed there, and false once that listing has ended.
    add column listed_on jsonb not null default '{}',
    -- What the item's scan said on the day that it was bought.
    add column scan_verdict jsonb,
    -- By scan id: true for each scan that checked the item's price.
    add column price_checks jsonb not null default '{}',
    -- By return id: an id that changes whenever that return is entered or corrected.
    add column return_versions jsonb not null default '{}';
