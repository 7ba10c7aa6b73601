-- Up Migration
-- What each imported row said, so that a later file changes only what is news.
create table imported_entries (
    user_id uuid not null references users on delete cascade,
    key text not null,
    -- Null for a row that made no item, such as a shipping label. An item's row lasts as long as
    -- its account, so there is no foreign key: planned while items was small, its check would
    -- scan the table once for every row of a large import.
    item_id uuid,
    entry jsonb not null,
    primary key (user_id, key)
);
