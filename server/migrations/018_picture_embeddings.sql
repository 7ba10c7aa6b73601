-- Up Migration
-- A picture's row is also its place in the indexing queue, which every worker takes from.
alter table comp_pictures
    -- Null once it is indexed or given up on.
    add column index_due_at timestamptz default '-infinity',
    add column index_attempts integer not null default 0,
    add column index_error text;

update comp_pictures
set index_attempts = attempts,
    index_error = reason,
    index_due_at = case when attempts < 5 then failed_at + interval '1 hour' * 4 ^ (attempts - 1) end
from picture_failures
where picture_id = id and not exists (select from picture_looks where picture_id = id);
drop table picture_failures;

-- An embedding stored under another name may come from other weights. It stays in use until it is made again.
update comp_pictures set index_due_at = null
from picture_looks
where picture_id = id and model like '%siglip-base-patch16-224%';
create index comp_pictures_to_index on comp_pictures (index_due_at, id desc) where index_due_at is not null;

alter table picture_looks rename to picture_embeddings;
alter table picture_embeddings rename vector to embedding;
alter table picture_embeddings rename signs to bits;
alter table picture_embeddings
    drop column model,
    drop column print,
    -- The 1-bit embedding. varbit_send puts a four-byte length before the bits.
    alter bits type bytea using substring(varbit_send(bits) from 5),
    alter bits set storage plain;
