-- Up Migration
-- A row is a question with its answer, so neither is ever stored without the other.
create table chat_turns (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    position bigint generated always as identity,
    question text not null,
    answer_id uuid not null default gen_random_uuid(),
    answer text not null,
    figures jsonb not null,
    -- What the answerer wants back with the next question.
    context jsonb,
    -- The account's own date, which the daily limit counts by.
    asked_on date not null,
    created_at timestamptz not null,
    primary key (user_id, id)
);
create index on chat_turns (user_id, position);
create index on chat_turns (user_id, asked_on);
