-- Up Migration
-- What a look model and the text reader made of a sale's picture.
create table picture_looks (
    picture_id integer primary key references comp_pictures on delete cascade,
    model text not null,
    -- The sign of each number in `vector`: small enough to compare with every row.
    signs varbit not null,
    -- 32-bit floats.
    vector bytea not null,
    print jsonb not null
) with (toast_tuple_target = 256); -- Keeps `vector` and `print` out of the pages that a search reads.
alter table picture_looks alter signs set storage plain, alter model set storage plain;

create table picture_failures (
    picture_id integer primary key references comp_pictures on delete cascade,
    attempts integer not null default 1,
    failed_at timestamptz not null,
    reason text not null
);
