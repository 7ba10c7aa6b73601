-- Up Migration
-- An account's recent imports.
create table imports (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    created_at timestamptz not null,
    -- False while it runs, and for good if the server stopped meanwhile.
    is_finished boolean not null default false,
    details jsonb not null,
    primary key (user_id, id)
);

-- What each transaction of an import changed, with the old values that undoing it puts back.
create table import_batches (
    user_id uuid not null,
    import_id uuid not null,
    position integer not null,
    writes json not null,
    primary key (user_id, import_id, position),
    foreign key (user_id, import_id) references imports on delete cascade
);

-- How the seller said to read the sheets that have one set of headings.
create table sheet_choices (
    user_id uuid not null references users on delete cascade,
    header_key text not null,
    -- The import that they were made for. They outlast its place in the list.
    import_id uuid,
    choices jsonb not null,
    used_at timestamptz not null,
    primary key (user_id, header_key)
);

-- A refund used to erase its sale or lower its price, so those orders must not get a return as well.
update imported_entries
set entry = entry || '{"isClosed": true}'
where (user_id, entry ->> 'origin', coalesce(entry ->> 'order', key)) in (
    select user_id, entry ->> 'origin', coalesce(entry ->> 'order', key)
    from imported_entries
    group by 1, 2, 3
    having bool_or(entry ? 'fields')
       and bool_or(entry ->> 'reversed' = 'Refunded' or entry -> 'adjustment' ? 'refund'));

-- An entry now names the sale that it reported, since an item can have had several.
update imported_entries
set entry = entry || jsonb_build_object('saleId', sale_id)
from items
where (items.user_id, items.id) = (imported_entries.user_id, item_id)
  and sale_id is not null and entry #>> '{fields,status}' = 'sold';

-- Any file that was not a known report was read as a list of items, whatever its rows were.
update imported_entries set entry = entry || '{"mayBeMisread": true}'
where entry ->> 'origin' = 'Spreadsheet' and item_id is not null;

create index on imported_entries (user_id) where entry ? 'mayBeMisread';
create index on imported_entries (user_id, item_id);
create index on imported_entries (user_id, (entry ->> 'order'));
create index on imported_entries (user_id, (entry #>> '{adjustment,date}')) where entry ? 'adjustment';
