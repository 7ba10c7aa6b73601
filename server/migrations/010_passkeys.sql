-- Up Migration
create table passkeys (
    user_id uuid not null references users on delete cascade,
    id uuid not null default gen_random_uuid(),
    credential_id text not null unique,
    public_key bytea not null,
    counter bigint not null,
    created_at timestamptz not null,
    last_used_at timestamptz,
    primary key (user_id, id)
);

create table passkey_challenges (
    challenge text primary key,
    -- Null for a sign-in, where the user is not known yet.
    user_id uuid references users on delete cascade,
    expires_at timestamptz not null
);
