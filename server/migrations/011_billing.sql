-- Up Migration
-- A row a credit pack or subscription. It outlives its account, so that a receipt never credits twice.
create table purchases (
    store text not null,
    reference text not null,
    user_id uuid references users on delete set null,
    -- Tells a deleted account's purchase from one that has not found its account yet.
    was_claimed boolean not null,
    product_id text not null,
    credits integer not null,
    expires_at timestamptz,
    grace_until timestamptz,
    -- The store's latest word, which a later word can reverse.
    is_revoked boolean not null,
    -- Final, whatever the receipt goes on saying.
    is_void boolean not null default false,
    purchased_at timestamptz not null,
    stated_at timestamptz not null,
    recheck_at timestamptz,
    primary key (store, reference)
);
create index on purchases (user_id);
create index on purchases (recheck_at) where recheck_at is not null;
