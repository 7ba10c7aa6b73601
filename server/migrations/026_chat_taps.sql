-- Up Migration
alter table chat_turns
    -- The questions that a refusal offers instead.
    add column suggestions text[] not null default '{}',
    -- The screen that an answer leads to.
    add column link jsonb;
