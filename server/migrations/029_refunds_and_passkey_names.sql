-- Up Migration
alter table purchases
    -- The part of a pack that a prorated refund took back.
    add refunded_credits integer not null default 0,
    -- Ordered and not yet paid for, as with cash on Google Play.
    add is_pending boolean not null default false;

alter table passkeys add name text not null default 'Passkey';

update passkeys set name = format('Passkey (%s)', number)
from (
    select credential_id, row_number() over (partition by user_id order by created_at) as number
    from passkeys
) numbered
where numbered.credential_id = passkeys.credential_id and number > 1;
