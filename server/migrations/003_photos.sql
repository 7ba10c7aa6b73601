-- Up Migration
create table photos (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    image bytea not null,
    thumbnail bytea not null,
    -- True while `image` is the upload itself, which recognition is yet to see.
    as_uploaded boolean not null default false,
    created_at timestamptz not null,
    unused_since timestamptz,
    primary key (user_id, id)
);

-- JPEG is compressed already.
alter table photos
    alter column image set storage external,
    alter column thumbnail set storage external;
