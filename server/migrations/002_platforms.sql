-- Up Migration
create table platforms (
    user_id uuid not null references users on delete cascade,
    id uuid not null default gen_random_uuid(),
    name text not null,
    fee_pct numeric(5, 2) not null,
    fee_fixed integer not null default 0,
    fee_minimum integer not null default 0,
    shipping_default integer not null default 0,
    archived boolean not null default false,
    primary key (user_id, id)
);
create unique index platform_names on platforms (user_id, lower(name));

alter table users
    add column default_platform_id uuid,
    add foreign key (id, default_platform_id) references platforms (user_id, id);
