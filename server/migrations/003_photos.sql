-- Up Migration
create table photos (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    image bytea not null,
    thumbnail bytea not null,
    created_at timestamptz not null,
    primary key (user_id, id)
);

-- JPEG is compressed already.
alter table photos
    alter column image set storage external,
    alter column thumbnail set storage external;
