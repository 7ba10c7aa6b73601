-- Up Migration
-- All that is left of a deleted account, so that its other phones can be told to erase it.
create table deleted_accounts (id_hash bytea primary key);

-- A trigger, so that it also covers an account that the operator deletes in SQL.
create function note_deleted_account() returns trigger language plpgsql as $$
begin
    insert into deleted_accounts values (sha256(old.id::text::bytea)) on conflict do nothing;
    return old;
end $$;

create trigger note_deleted_account before delete on users
    for each row execute function note_deleted_account();
