-- Up Migration
create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    created_at timestamptz not null,
    time_zone text not null default 'UTC',
    currency text not null default 'USD',
    roi_target_pct numeric(6, 2) not null default 50,
    min_profit integer not null default 500,
    -- Below zero after a refund of credits that were already spent.
    credits integer not null default 0,
    subscribed_until timestamptz
);

create table sessions (
    token_hash bytea primary key,
    user_id uuid not null references users on delete cascade,
    last_used_at timestamptz not null
);
create index on sessions (user_id);

create table sign_in_codes (
    email text primary key,
    code_hash bytea,
    expires_at timestamptz not null,
    failures integer not null default 0,
    locked_until timestamptz
);

-- Unlogged, because nearly every request writes here and a crash may safely reset the counts.
create unlogged table rate_counters (
    key_hash bytea primary key,
    hits integer not null,
    resets_at timestamptz not null
);
