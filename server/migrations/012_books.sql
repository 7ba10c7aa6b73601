-- Up Migration
-- What each imported row said, so that a later file changes only what is news.
create table imported_entries (
    user_id uuid not null references users on delete cascade,
    key text not null,
    -- Null for a row that made no item, such as a shipping label or a cancelled order.
    item_id uuid,
    entry jsonb not null,
    primary key (user_id, key),
    foreign key (user_id, item_id) references items on delete cascade
);
create index on imported_entries (user_id, item_id);
